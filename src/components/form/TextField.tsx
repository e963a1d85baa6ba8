import {
  use,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { usePalette } from '../../context/PaletteContext';
import { defineStyles } from '../../hooks/defineStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { RADII, SPACING } from '../../theme/metrics';
import { TEXT_STYLES } from '../../theme/typography';
import { AppText } from '../AppText';
import { RevealFieldContext } from '../layout/FieldScrollView';

export interface TextFieldProps extends TextInputProps {
  readonly label: string;
  readonly isRequired?: boolean;
  readonly error?: string;
  /** If false, an error does not scroll the field into view. */
  readonly isFirstError?: boolean;
  readonly hint?: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
  readonly ref?: Ref<TextInput>;
}

/** A labeled input with its error or hint. `children`, such as suggestions, follow the input. */
export function TextField({
  label,
  isRequired,
  error,
  isFirstError = true,
  hint,
  leading,
  trailing,
  children,
  style,
  ...inputProps
}: PropsWithChildren<TextFieldProps>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const revealField = use(RevealFieldContext);
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const firstError = isFirstError ? error : undefined;

  useAnnouncement(firstError);
  useEffect(() => {
    if (firstError) revealField?.(containerRef.current);
  }, [firstError, revealField]);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    revealField?.(hasFocus ? containerRef.current : null);
  }

  return (
    <View
      ref={containerRef}
      collapsable={false}
      style={styles.container}
      onLayout={() => isFocused && revealField?.(containerRef.current)}
    >
      <AppText aria-hidden variant="chip" tone="muted">
        {label}
        {isRequired && (
          <AppText variant="chip" tone="danger">
            {' '}
            *
          </AppText>
        )}
      </AppText>
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={palette.muted}
          keyboardAppearance={palette.isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          style={[
            TEXT_STYLES.input,
            styles.input,
            inputProps.multiline && styles.multilineInput,
            style,
          ]}
        />
        {trailing}
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="caption" tone="danger">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="label" tone="muted">
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { gap: SPACING.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: RADII.md,
    borderWidth: 1.5,
    borderColor: palette.rule,
    backgroundColor: palette.page,
  },
  focusedBox: { borderColor: palette.primary },
  invalidBox: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACING.md,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 96,
    maxHeight: 160,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
}));
