import type { ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceTile, ChoiceTileGroup } from '../../components/ChoiceTile';
import { ColorStripes } from '../../components/color/ColorStripes';
import { CheckboxRow } from '../../components/form/CheckboxRow';
import { usePalette } from '../../context/PaletteContext';
import { PALETTE_NAMES, type PaletteName } from '../../domain/preferences';
import { defineStyles } from '../../hooks/defineStyles';
import { usePreference } from '../../hooks/useStoreState';
import { useUpdatePreferences } from '../../hooks/useUpdatePreferences';
import { PALETTES } from '../../theme/palettes';

export function PaletteCard(): ReactNode {
  const styles = useStyles();
  const currentPalette = usePalette();
  const isSystemDark = useColorScheme() === 'dark';
  const followsSystemDarkMode = usePreference('followsSystemDarkMode');
  const updatePreferences = useUpdatePreferences();

  // Choosing a light palette during dark mode turns following off, so that the choice is visible.
  function choosePalette(paletteName: PaletteName): void {
    const isOverridden = isSystemDark && !PALETTES[paletteName].isDark;
    updatePreferences({
      paletteName,
      followsSystemDarkMode: followsSystemDarkMode && !isOverridden,
    });
  }

  return (
    <Card title="Palette" icon="color-palette-outline">
      <ChoiceTileGroup label="Palette">
        {PALETTE_NAMES.map((name) => {
          const { page, primary, accent } = PALETTES[name];
          const colors = [page, primary, accent].map((hex) => ({ hex }));
          return (
            <ChoiceTile
              key={name}
              label={name}
              isSelected={PALETTES[name] === currentPalette}
              onPress={() => choosePalette(name)}
            >
              <ColorStripes colors={colors} style={styles.sample} />
              <AppText variant="chip">{name}</AppText>
            </ChoiceTile>
          );
        })}
      </ChoiceTileGroup>
      <CheckboxRow
        label="Follow dark mode"
        hint="Use Dusk while your phone is dark"
        isChecked={followsSystemDarkMode}
        onChange={(isChecked) => updatePreferences({ followsSystemDarkMode: isChecked })}
      />
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  sample: {
    width: 42,
    height: 42,
    borderRadius: 21,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: palette.hairline,
  },
}));
