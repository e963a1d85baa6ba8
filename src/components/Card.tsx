import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../hooks/defineStyles';
import { RADII, SHADOWS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './layout/Flex';

export interface SectionTitleProps {
  readonly title: string;
  readonly icon?: IconName;
  readonly detail?: string;
}

export function SectionTitle({ title, icon, detail }: SectionTitleProps): ReactNode {
  const styles = useStyles();
  return (
    <Row shouldWrap>
      <Row style={styles.heading}>
        {icon && <Icon name={icon} size={18} tone="accent" />}
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
      </Row>
      {detail && (
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      )}
    </Row>
  );
}

export function Card({
  title,
  children,
  ...titleProps
}: PropsWithChildren<Partial<SectionTitleProps>>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {title && <SectionTitle title={title} {...titleProps} />}
      {children}
    </View>
  );
}

export function NotesCard({ notes }: { readonly notes: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.notes]}>
      <AppText variant="tag" tone="accent">
        Notes
      </AppText>
      <AppText selectable>{notes}</AppText>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  heading: { flexShrink: 1 },
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.lg,
    backgroundColor: palette.card,
    boxShadow: SHADOWS.low,
  },
  notes: { gap: SPACING.xs, borderLeftWidth: 3, borderLeftColor: palette.accent },
}));
