import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Bobbin } from '../../components/color/Bobbin';
import { ColorPair } from '../../components/color/ColorPair';
import { Swatch } from '../../components/color/Swatch';
import { TrailingFigure } from '../../components/Figures';
import { ListRow, RowActions, RowCard } from '../../components/ListRow';
import type { ImportEntry } from '../../domain/import/importPlan';
import { formatThreadLabel } from '../../domain/threadKey';
import { RADII } from '../../theme/metrics';

interface EntryCardProps {
  readonly entry: ImportEntry;
  readonly description: string | undefined;
  readonly onChooseColor: (key: string, hex: string) => void;
  readonly onOpenPicker: (entry: ImportEntry) => void;
}

function EntrySwatch({
  entry: { hex, colorConflict },
}: {
  readonly entry: ImportEntry;
}): ReactNode {
  if (colorConflict)
    return <ColorPair targetHex={colorConflict.inputHex} hex={colorConflict.referenceHex} />;
  return hex ? <Bobbin hex={hex} /> : <Swatch hex={null} style={styles.emptySwatch} />;
}

export function EntryCard({
  entry,
  description,
  onChooseColor,
  onOpenPicker,
}: EntryCardProps): ReactNode {
  const { key, hex, skeins, colorConflict } = entry;
  const label = formatThreadLabel(entry);
  const detail =
    hex === null
      ? 'No color is known for this code. It is saved only if you pick one.'
      : description;
  const unit = skeins === 1 ? 'skein' : 'skeins';
  const colorOptions = colorConflict
    ? [
        { optionLabel: 'Your color', optionHex: colorConflict.inputHex },
        { optionLabel: 'Reference color', optionHex: colorConflict.referenceHex },
      ]
    : [];

  return (
    <RowCard label={label}>
      <ListRow
        title={label}
        subtitle={entry.name}
        leading={<EntrySwatch entry={entry} />}
        trailing={
          <TrailingFigure text={String(skeins)} label={entry.isEstimate ? 'estimated' : unit} />
        }
      >
        {detail && (
          <AppText variant="label" tone="muted">
            {detail}
          </AppText>
        )}
      </ListRow>
      <RowActions>
        {hex === null && (
          <Button
            label="Pick a color"
            hint={label}
            icon="color-palette-outline"
            variant="soft"
            isCompact
            onPress={() => onOpenPicker(entry)}
          />
        )}
        {colorOptions.map(({ optionLabel, optionHex }) => (
          <Chip
            key={optionLabel}
            role="radio"
            label={optionLabel}
            hex={optionHex}
            isSelected={hex === optionHex}
            onPress={() => onChooseColor(key, optionHex)}
          />
        ))}
      </RowActions>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  emptySwatch: { width: 42, height: 42, borderRadius: RADII.sm },
});
