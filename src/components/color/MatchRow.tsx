import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatDistance, getBandLabel } from '../../domain/color/bands';
import type { ColorMatch } from '../../domain/color/nearest';
import type { Thread } from '../../domain/records';
import { formatThreadLabel } from '../../domain/threadKey';
import { defineStyles } from '../../hooks/defineStyles';
import { RADII } from '../../theme/metrics';
import { AppText } from '../AppText';
import { TrailingFigure } from '../Figures';
import { Row } from '../layout/Flex';
import { ListRow } from '../ListRow';
import type { PressHandler } from '../Touchable';
import { ColorPair } from './ColorPair';

/** The window width, divided by the font scale, that leaves room for the rank. */
const MIN_SCALED_WIDTH_FOR_RANK = 350;

interface MatchRowProps {
  readonly targetHex: string;
  readonly match: ColorMatch<Pick<Thread, 'brand' | 'code' | 'name' | 'hex'>>;
  readonly rank: number;
  /** Follows the band label, such as "2 available". */
  readonly detail?: string;
  readonly warning?: string;
  readonly onPress: PressHandler;
}

export function MatchRow({
  targetHex,
  match: { item, distance },
  rank,
  detail,
  warning,
  onPress,
}: MatchRowProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const title = formatThreadLabel(item);
  const band = getBandLabel(distance);
  const distanceText = formatDistance(distance);
  return (
    <ListRow
      aria-label={[title, item.name, `ΔE00 ${distanceText}`, band, detail, warning]
        .filter(Boolean)
        .join(', ')}
      title={title}
      subtitle={item.name}
      leading={
        <Row>
          {width / fontScale >= MIN_SCALED_WIDTH_FOR_RANK && (
            <View style={styles.rank}>
              <AppText variant="tag" tone="muted">
                {rank}
              </AppText>
            </View>
          )}
          <ColorPair targetHex={targetHex} hex={item.hex} />
        </Row>
      }
      trailing={<TrailingFigure text={distanceText} label="ΔE00" />}
      onPress={onPress}
    >
      <AppText variant="label" tone="muted">
        <AppText variant="tag" tone="accent">
          {band}
        </AppText>
        {detail && ` · ${detail}`}
      </AppText>
      {warning && (
        <AppText variant="tag" tone="warning">
          {warning}
        </AppText>
      )}
    </ListRow>
  );
}

const useStyles = defineStyles((palette) => ({
  rank: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    backgroundColor: palette.fill,
  },
}));
