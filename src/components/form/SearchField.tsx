import { use, useRef, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { usePalette } from '../../context/PaletteContext';
import { defineStyles } from '../../hooks/defineStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/metrics';
import { TEXT_STYLES } from '../../theme/typography';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { RevealFieldContext } from '../layout/FieldScrollView';

interface SearchFieldProps {
  readonly value: string;
  readonly placeholder: string;
  readonly onChangeText: (text: string) => void;
}

export function SearchField({ value, placeholder, onChangeText }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const revealField = use(RevealFieldContext);
  const boxRef = useRef<View>(null);
  return (
    <View ref={boxRef} style={styles.box}>
      <Icon name="search" size={18} tone="muted" />
      <TextInput
        aria-label="Search"
        value={value}
        placeholder={placeholder}
        placeholderTextColor={palette.muted}
        keyboardAppearance={palette.isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeText}
        onFocus={() => revealField?.(boxRef.current)}
        onBlur={() => revealField?.(null)}
        style={[TEXT_STYLES.input, styles.input]}
      />
      {value !== '' && (
        <IconButton
          label="Clear"
          icon="close-circle"
          variant="plain"
          tone="muted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: palette.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
