import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Bobbin } from '../../components/color/Bobbin';
import { ListRow, RowActions, RowCard } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import type { Requirement } from '../../domain/records';
import { formatThreadLabel } from '../../domain/threadKey';
import type { QuantityAction } from './QuantitySheet';

export interface RequirementRequest {
  readonly action: QuantityAction | 'substitute';
  readonly requirement: Requirement;
}

interface RequirementCardProps {
  readonly requirement: Requirement;
  readonly name: string | null;
  readonly shortfallSkeins: number;
  readonly canReserve: boolean;
  readonly canSubstitute: boolean;
  readonly onRequest: (request: RequirementRequest) => void;
}

export const RequirementCard = memo(function RequirementCard({
  requirement,
  name,
  shortfallSkeins,
  canReserve,
  canSubstitute,
  onRequest,
}: RequirementCardProps): ReactNode {
  const navigation = useNavigation();
  const { id, projectId, neededSkeins, reservedSkeins, consumedSkeins } = requirement;
  const threadLabel = formatThreadLabel(requirement);
  const buttons = [
    { action: 'reserve', label: 'Reserve', isVisible: canReserve },
    { action: 'consume', label: 'Mark consumed', isVisible: reservedSkeins > 0 },
    { action: 'release', label: 'Release', isVisible: reservedSkeins > 0 },
    { action: 'substitute', label: 'Substitute', isVisible: canSubstitute },
  ] as const;

  return (
    <RowCard label={threadLabel}>
      <ListRow
        title={threadLabel}
        badge={
          shortfallSkeins > 0 && (
            <Tag label={`Short ${shortfallSkeins}`} icon="alert-circle" tone="danger" />
          )
        }
        subtitle={[name, requirement.threadId === null && 'Not in stock']
          .filter(Boolean)
          .join(' · ')}
        leading={<Bobbin hex={requirement.hex} />}
        accessibilityHint="Edits this requirement"
        onPress={() => navigation.navigate('RequirementEditor', { projectId, requirementId: id })}
      >
        <AppText
          variant="label"
          tone="muted"
        >{`${neededSkeins} needed · ${reservedSkeins} reserved · ${consumedSkeins} consumed`}</AppText>
      </ListRow>
      <RowActions>
        {buttons
          .filter((button) => button.isVisible)
          .map(({ action, label }) => (
            <Button
              key={action}
              label={label}
              hint={threadLabel}
              variant="soft"
              isCompact
              onPress={() => onRequest({ action, requirement })}
            />
          ))}
      </RowActions>
    </RowCard>
  );
});
