import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { CheckMark } from '../../components/CheckMark';
import { Bobbin } from '../../components/color/Bobbin';
import { ColorPair } from '../../components/color/ColorPair';
import { ColorTile } from '../../components/color/ColorTile';
import { TrailingFigure } from '../../components/Figures';
import { ListRow } from '../../components/ListRow';
import { formatDistance, getBandLabel } from '../../domain/color/bands';
import { deltaE00 } from '../../domain/color/deltaE00';
import { convertHexToLab, getStoredLab } from '../../domain/color/lab';
import type { Thread } from '../../domain/records';
import { formatThreadLabel } from '../../domain/threadKey';

interface StockItemProps {
  readonly thread: Thread;
  readonly reservedSkeins: number;
  readonly targetHex: string | undefined;
  readonly isTile: boolean;
  /** Undefined outside selection mode. */
  readonly isSelected: boolean | undefined;
  readonly onToggle: (threadId: string) => void;
}

function describeDistance(targetHex: string, thread: Thread): string {
  const distance = deltaE00(convertHexToLab(targetHex), getStoredLab(thread));
  return `ΔE00 ${formatDistance(distance)}, ${getBandLabel(distance)}`;
}

export const StockItem = memo(function StockItem({
  thread,
  reservedSkeins,
  targetHex,
  isTile,
  isSelected,
  onToggle,
}: StockItemProps): ReactNode {
  const navigation = useNavigation();
  const { ownedSkeins } = thread;
  const availableSkeins = ownedSkeins - reservedSkeins;
  const isSelecting = isSelected !== undefined;
  const distanceText = targetHex && describeDistance(targetHex, thread);
  const counts = `owned ${ownedSkeins}, reserved ${reservedSkeins}, available ${availableSkeins}`;
  const touchableProps = {
    'aria-label': [formatThreadLabel(thread), thread.name, counts, distanceText]
      .filter(Boolean)
      .join(', '),
    onPress: () =>
      isSelecting
        ? onToggle(thread.id)
        : navigation.navigate('ThreadDetail', { threadId: thread.id }),
    onLongPress: () => onToggle(thread.id),
  };

  if (isTile) {
    return (
      <ColorTile
        {...touchableProps}
        hex={thread.hex}
        code={thread.code}
        caption={thread.brand}
        ownedSkeins={ownedSkeins}
        isSelected={isSelected}
      />
    );
  }
  return (
    <ListRow
      {...touchableProps}
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      isCard
      title={formatThreadLabel(thread)}
      subtitle={thread.name}
      leading={
        targetHex ? (
          <ColorPair targetHex={targetHex} hex={thread.hex} />
        ) : (
          <Bobbin hex={thread.hex} />
        )
      }
      trailing={
        isSelecting ? (
          <CheckMark isChecked={isSelected} />
        ) : (
          <TrailingFigure
            text={String(availableSkeins)}
            label="available"
            tone={availableSkeins === 0 ? 'danger' : 'primary'}
          />
        )
      }
    >
      <AppText
        variant="label"
        tone="muted"
      >{`${ownedSkeins} owned · ${reservedSkeins} reserved`}</AppText>
      {distanceText && (
        <AppText variant="tag" tone="accent">
          {distanceText}
        </AppText>
      )}
    </ListRow>
  );
});
