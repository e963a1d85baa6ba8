import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../hooks/defineStyles';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  readonly icon: IconName;
  readonly title: string;
  readonly hint: string;
}

export function EmptyState({
  icon,
  title,
  hint,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.disc}>
        <Icon name={icon} size={56} tone="primary" />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText tone="muted" isCentered>
        {hint}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 320,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  disc: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: 56,
    backgroundColor: palette.fill,
  },
  actions: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: SPACING.lg },
}));
