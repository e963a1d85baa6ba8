import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { FLOATING_BUTTON_CLEARANCE } from '../FloatingButton';
import { FieldScrollView } from './FieldScrollView';

/** The scrolling body of a screen or sheet. `tabIndex` lets a hardware keyboard scroll it. */
export function ScrollBody({
  hasFloatingButton,
  children,
}: PropsWithChildren<{ readonly hasFloatingButton?: boolean }>): ReactNode {
  return (
    <FieldScrollView
      tabIndex={0}
      contentContainerStyle={[styles.content, hasFloatingButton && styles.buttonClearance]}
    >
      {children}
    </FieldScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  buttonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
