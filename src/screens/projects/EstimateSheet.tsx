import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EstimateControls } from '../../components/form/EstimateControls';
import { TextField } from '../../components/form/TextField';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { LiveText } from '../../components/LiveText';
import { Sheet } from '../../components/sheets/Sheet';
import { formatSkeins } from '../../domain/quantity';
import {
  DEFAULT_ESTIMATE_SETTINGS,
  estimateSkeins,
  parseStitchCount,
} from '../../domain/skeinEstimate';

interface EstimateSheetProps {
  readonly onApply: (skeins: number) => void;
  readonly onClose: () => void;
}

export function EstimateSheet({ onApply, onClose }: EstimateSheetProps): ReactNode {
  const [stitchText, setStitchText] = useState('');
  const [settings, setSettings] = useState(DEFAULT_ESTIMATE_SETTINGS);
  const parsed = parseStitchCount(stitchText);
  const skeins = parsed.ok
    ? estimateSkeins({ crossCount: parsed.value, fixedStrandCrossCount: 0 }, settings)
    : null;

  function applyEstimate(): void {
    if (skeins !== null) onApply(skeins);
    onClose();
  }

  return (
    <Sheet
      title="Estimate from stitches"
      onClose={onClose}
      footer={
        <>
          <LiveText
            variant="strong"
            tone={skeins === null ? 'muted' : 'text'}
            isCentered
            text={
              skeins === null
                ? 'Enter the stitches in this color'
                : `Estimate: ${formatSkeins(skeins)}`
            }
          />
          <Button label="Use this estimate" isDisabled={skeins === null} onPress={applyEstimate} />
        </>
      }
    >
      <ScrollBody>
        <TextField
          label="Full cross stitches"
          inputMode="numeric"
          value={stitchText}
          error={parsed.ok || stitchText === '' ? undefined : parsed.message}
          onChangeText={setStitchText}
        />
        <EstimateControls
          settings={settings}
          onChange={(patch) => setSettings({ ...settings, ...patch })}
        />
      </ScrollBody>
    </Sheet>
  );
}
