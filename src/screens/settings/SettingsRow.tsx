import type { ReactNode } from 'react';

import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import type { PressHandler } from '../../components/Touchable';
import { defineStyles } from '../../hooks/defineStyles';
import { SPACING } from '../../theme/metrics';

interface SettingsRowProps {
  readonly label: string;
  readonly icon: IconName;
  readonly onPress: PressHandler;
  readonly hint?: string;
  readonly isLocked?: boolean;
  readonly isDestructive?: boolean;
}

export function SettingsRow({
  label,
  icon,
  onPress,
  hint,
  isLocked,
  isDestructive,
}: SettingsRowProps): ReactNode {
  const styles = useStyles();
  const tone = isDestructive ? 'danger' : undefined;
  return (
    <ListRow
      aria-label={label}
      accessibilityHint={isLocked ? 'Needs Pro' : hint}
      title={label}
      titleTone={tone}
      subtitle={hint}
      leading={<IconTile name={icon} tone={tone} />}
      trailing={
        isLocked ? (
          <Tag label="Pro" icon="lock-closed" tone="accent" />
        ) : (
          <Icon name="chevron-forward" size={18} tone="muted" />
        )
      }
      style={styles.row}
      onPress={onPress}
    />
  );
}

const useStyles = defineStyles((palette) => ({
  row: { minHeight: 52, paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: palette.fill },
}));
