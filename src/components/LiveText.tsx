import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText, type AppTextProps } from './AppText';

/** Announces each change of `text`. On a phone, `Text` ignores `aria-live`. */
export function LiveText({
  text,
  ...textProps
}: Omit<AppTextProps, 'children'> & { readonly text: string }): ReactNode {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== previousTextRef.current) AccessibilityInfo.announceForAccessibility(text);
    previousTextRef.current = text;
  }, [text]);

  return (
    <AppText aria-live="polite" {...textProps}>
      {text}
    </AppText>
  );
}
