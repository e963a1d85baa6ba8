import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, NotesCard } from '../../components/Card';
import { NearestOwnedList } from '../../components/color/NearestOwnedList';
import { Swatch } from '../../components/color/Swatch';
import { FigureRow } from '../../components/Figures';
import { Stepper } from '../../components/form/Stepper';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ApproximationNote } from '../../components/Notice';
import { Tag } from '../../components/Tag';
import { getColorFamily } from '../../domain/color/family';
import { MAX_SKEINS } from '../../domain/inputLimits';
import { formatSkeins, SKEIN_STEP } from '../../domain/quantity';
import { adjustOwnedSkeins } from '../../domain/stock/commands';
import { getAvailableSkeins, getReservedSkeins } from '../../domain/stock/counts';
import { capitalizeText } from '../../domain/textFormat';
import { formatThreadLabel } from '../../domain/threadKey';
import { useCloseWhenDeleted } from '../../hooks/useCloseWhenDeleted';
import { useRecords } from '../../hooks/useStoreState';
import type { ScreenProps } from '../../navigation/routes';
import { RADII } from '../../theme/metrics';
import { ThreadProjectsCard } from './ThreadProjectsCard';
import { useThreadCommand } from './useThreadCommand';

const NEAREST_COUNT = 5;
const OWNED_RANGE = { min: 0, max: MAX_SKEINS, step: SKEIN_STEP };

export function ThreadDetailScreen({ navigation, route }: ScreenProps<'ThreadDetail'>): ReactNode {
  const { threadId } = route.params;
  const records = useRecords();
  const dispatchThreadCommand = useThreadCommand();
  const thread = records.threads.get(threadId);
  useCloseWhenDeleted(thread);
  if (!thread) return null;

  const label = formatThreadLabel(thread);
  const stepOwnedSkeins = (delta: number): void => {
    void dispatchThreadCommand(
      (choices) => adjustOwnedSkeins(threadId, delta, choices),
      (ownedSkeins) => `You now own ${formatSkeins(ownedSkeins)} of ${label}`,
    );
  };

  return (
    <Screen
      title={label}
      actions={
        <IconButton
          label="Edit thread"
          icon="create-outline"
          onPress={() => navigation.navigate('ThreadEditor', { threadId })}
        />
      }
    >
      <ScrollBody>
        <Swatch hex={thread.hex} style={styles.hero} />
        {thread.name && <AppText variant="heading">{thread.name}</AppText>}
        <Row shouldWrap>
          <Tag label={thread.hex} tone="primary" />
          <Tag label={capitalizeText(getColorFamily(thread))} />
          {thread.dyeLot && <Tag label={`Dye lot ${thread.dyeLot}`} />}
        </Row>
        <Card>
          <FigureRow
            figures={[
              { label: 'Owned', value: thread.ownedSkeins },
              { label: 'Reserved', value: getReservedSkeins(records, thread.key), tone: 'accent' },
              {
                label: 'Available',
                value: getAvailableSkeins(records, thread.key),
                tone: 'primary',
              },
            ]}
          />
          <Stepper
            label="Skeins owned"
            value={thread.ownedSkeins}
            range={OWNED_RANGE}
            onStep={stepOwnedSkeins}
          />
        </Card>
        {thread.notes && <NotesCard notes={thread.notes} />}
        <ThreadProjectsCard records={records} threadKey={thread.key} />
        <Card title="Nearest colors you own" icon="color-filter-outline">
          <NearestOwnedList
            targetHex={thread.hex}
            limit={NEAREST_COUNT}
            excludedThreadId={threadId}
          />
        </Card>
        <ApproximationNote />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { height: 160, borderRadius: RADII.lg } });
