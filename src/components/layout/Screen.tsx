import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '../../hooks/defineStyles';
import { CENTERED_COLUMN, SPACING } from '../../theme/metrics';
import { IconButton } from '../IconButton';
import { Snackbar } from './Snackbar';
import { TopBar } from './TopBar';

interface FrameProps {
  readonly title: string;
  /** Replaces the Back button. */
  readonly leading?: ReactNode;
  readonly actions?: ReactNode;
  /** The contents of the bottom action bar. */
  readonly footer?: ReactNode;
  /** Hides an Undo offer from before the screen opened, which could change the edited record. */
  readonly isEditor?: boolean;
}

/** The frame of every screen. It keeps its contents clear of the system bars and the keyboard. */
export function Screen({
  title,
  leading,
  actions,
  footer,
  isEditor = false,
  children,
}: PropsWithChildren<FrameProps>): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInset = { paddingBottom: isTab ? 0 : insets.bottom };
  const backButton = !isTab && (
    <IconButton label="Back" icon="chevron-back" onPress={navigation.goBack} />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which would otherwise leave a gap above it.
      keyboardVerticalOffset={-bottomInset.paddingBottom}
      style={styles.screen}
    >
      <TopBar
        title={title}
        titleVariant={isTab ? 'tabTitle' : 'title'}
        leading={leading ?? backButton}
        actions={actions}
      />
      <View style={[styles.body, sideInsets, !footer && bottomInset]}>
        <View style={styles.content}>{children}</View>
        <Snackbar shouldHideEarlierOffer={isEditor} />
      </View>
      {footer && (
        <View style={[styles.footer, sideInsets, bottomInset]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = defineStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  body: { flex: 1 },
  content: { ...CENTERED_COLUMN, flex: 1 },
  footer: { borderTopWidth: 1, borderTopColor: palette.rule, backgroundColor: palette.card },
  footerContent: {
    ...CENTERED_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
}));
