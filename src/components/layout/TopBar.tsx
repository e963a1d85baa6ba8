import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '../../hooks/defineStyles';
import { CENTERED_COLUMN, MAX_TITLE_LINES, MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';

/** At a font scale of 1. The actions wrap below a title that would be narrower. */
const MIN_TITLE_WIDTH = 116;
/** A longer title wraps, and is set smaller to leave room for the screen's content. */
const MAX_FULL_SIZE_TITLE_LENGTH = 30;

interface TopBarProps {
  readonly title: string;
  readonly titleVariant: 'tabTitle' | 'title';
  readonly leading: ReactNode;
  readonly actions: ReactNode;
}

export function TopBar({ title, titleVariant, leading, actions }: TopBarProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // A title with no leading button is one word, which cannot wrap.
  const flexBasis = leading ? MIN_TOUCH_SIZE + MIN_TITLE_WIDTH * fontScale : 'auto';

  return (
    <View style={[styles.bar, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.content}>
        <View style={[styles.group, styles.titleGroup, { flexBasis }]}>
          {leading}
          <AppText
            role="heading"
            variant={title.length > MAX_FULL_SIZE_TITLE_LENGTH ? 'strong' : titleVariant}
            numberOfLines={MAX_TITLE_LINES}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        <View style={styles.group}>{actions}</View>
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: { borderBottomWidth: 1, borderBottomColor: palette.rule, backgroundColor: palette.card },
  content: {
    ...CENTERED_COLUMN,
    minHeight: 56,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  group: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', columnGap: 2 },
  titleGroup: { flexGrow: 1 },

  title: { paddingHorizontal: SPACING.xs },
}));
