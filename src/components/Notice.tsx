import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { APPROXIMATION_NOTE } from '../domain/notices';
import { defineStyles } from '../hooks/defineStyles';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADII, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './layout/Flex';

interface NoticeProps {
  readonly text: string;
  readonly isError?: boolean;
  readonly icon?: IconName;
}

export function Notice({
  text,
  isError,
  icon = 'information-circle-outline',
  children,
}: PropsWithChildren<NoticeProps>): ReactNode {
  const styles = useStyles();
  useAnnouncement(isError ? text : undefined);
  return (
    <View role={isError ? 'alert' : undefined} style={styles.notice}>
      <Icon name={isError ? 'alert-circle' : icon} size={18} tone={isError ? 'danger' : 'accent'} />
      <Column gap="xs" shouldFill>
        <AppText variant="caption" tone={isError ? 'danger' : 'text'}>
          {text}
        </AppText>
        {children}
      </Column>
    </View>
  );
}

export function ApproximationNote(): ReactNode {
  return (
    <AppText variant="label" tone="muted" isCentered>
      {APPROXIMATION_NOTE}
    </AppText>
  );
}

const useStyles = defineStyles((palette) => ({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.md,
    backgroundColor: palette.fill,
  },
}));
