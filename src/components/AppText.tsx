import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { defineStyles } from '../hooks/defineStyles';
import type { Tone } from '../theme/palettes';
import { TEXT_STYLES, type TextVariant } from '../theme/typography';

export interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly tone?: Tone;
  readonly isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text
      {...textProps}
      style={[
        styles.base,
        TEXT_STYLES[variant],
        styles[tone],
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  base: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  text: { color: palette.text },
  muted: { color: palette.muted },
  primary: { color: palette.primary },
  accent: { color: palette.accent },
  danger: { color: palette.danger },
  success: { color: palette.success },
  warning: { color: palette.warning },
  inverse: { color: palette.inverse },
}));
