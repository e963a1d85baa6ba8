import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '../src/components/AppText';
import { Chip } from '../src/components/Chip';
import { ChipGroup, ChoiceChips } from '../src/components/form/ChoiceChips';
import { Touchable } from '../src/components/Touchable';
import { PaletteContext } from '../src/context/PaletteContext';
import { PRODUCT_IDS } from '../src/services/billing';
import { SPACING } from '../src/theme/metrics';
import { PALETTES } from '../src/theme/palettes';
import type { DevEnvironment } from './devEnvironment';
import { STORE_MODES } from './localBilling';

const SAMPLE_THREAD_COUNTS = [40, 500, 5000];

interface DevPanelProps {
  readonly environment: DevEnvironment;
  readonly onRelaunch: () => void;
}

function DevControls({
  environment: { billing, optionsStore },
  onRelaunch,
}: DevPanelProps): ReactNode {
  const { mode, hasTrial, ownedProductId, pendingProductId } = useStore(billing.stateStore);
  const { isPhotoAccessDenied } = useStore(optionsStore);

  function relaunchWithSample(threadCount: number): void {
    optionsStore.setState({ sample: { threadCount } });
    onRelaunch();
  }

  return (
    <>
      <ChipGroup label="Switches">
        <Chip
          role="checkbox"
          label="Owns Pro"
          isSelected={ownedProductId !== null}
          onPress={() => billing.setOwnedProduct(ownedProductId ? null : PRODUCT_IDS.lifetime)}
        />
        <Chip
          role="checkbox"
          label="Trial"
          isSelected={hasTrial}
          onPress={() => billing.stateStore.setState({ hasTrial: !hasTrial })}
        />
        <Chip
          role="checkbox"
          label="Deny photos"
          isSelected={isPhotoAccessDenied}
          onPress={() => optionsStore.setState({ isPhotoAccessDenied: !isPhotoAccessDenied })}
        />
        {pendingProductId && (
          <Chip
            label="Approve purchase"
            onPress={() => billing.setOwnedProduct(pendingProductId)}
          />
        )}
      </ChipGroup>
      <ChoiceChips
        label="Store"
        options={STORE_MODES}
        value={mode}
        getOptionLabel={String}
        onChange={(nextMode) => billing.stateStore.setState({ mode: nextMode })}
      />
      <ChipGroup label="Fill an empty database">
        {SAMPLE_THREAD_COUNTS.map((count) => (
          <Chip key={count} label={`${count} threads`} onPress={() => relaunchWithSample(count)} />
        ))}
      </ChipGroup>
    </>
  );
}

/** Sits under the app, so it covers no content. */
export function DevPanel(props: DevPanelProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const { isPanelVisible } = useStore(props.environment.optionsStore);
  if (!isPanelVisible) return null;
  return (
    <PaletteContext value={PALETTES.Dusk}>
      <SafeAreaView edges={['bottom']} style={styles.panel}>
        <Touchable
          aria-expanded={isExpanded}
          style={styles.toggle}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <AppText variant="tag" tone="muted" isCentered>
            Dev controls
          </AppText>
        </Touchable>
        {isExpanded && <DevControls {...props} />}
      </SafeAreaView>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: SPACING.lg, backgroundColor: PALETTES.Dusk.page },
  toggle: { padding: SPACING.xs },
});
