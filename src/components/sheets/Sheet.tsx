import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Animated, Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { defineStyles } from '../../hooks/defineStyles';
import { CENTERED_COLUMN, MAX_TITLE_LINES, RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { RevealFieldContext } from '../layout/FieldScrollView';
import { Row } from '../layout/Flex';
import { DoubleTapBlocker } from '../DoubleTapBlocker';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  readonly title: string;
  readonly onClose: () => void;
  /** Stays visible under the body, above the keyboard. */
  readonly footer?: ReactNode;
  /** Fills the screen's height, which a virtualized list requires. */
  readonly isFullHeight?: boolean;
}

/** A modal bottom sheet. It is open for as long as it is mounted. */
export function Sheet({
  title,
  onClose,
  footer,
  isFullHeight,
  children,
}: PropsWithChildren<SheetProps>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { translateY, dragHandlers } = useSheetMotion(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[
            styles.container,
            {
              paddingTop: insets.top + SPACING.xxl,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              isFullHeight && styles.fullHeight,
              { paddingBottom: insets.bottom, transform: [{ translateY }] },
            ]}
          >
            <View {...dragHandlers} style={styles.titleBar}>
              <View style={styles.handle} />
              <Row isSpaceBetween>
                <AppText role="heading" variant="title" numberOfLines={MAX_TITLE_LINES}>
                  {title}
                </AppText>
                <IconButton
                  label="Close"
                  icon="close"
                  variant="plain"
                  tone="muted"
                  onPress={onClose}
                />
              </Row>
            </View>
            <RevealFieldContext value={null}>{children}</RevealFieldContext>
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
        <DoubleTapBlocker />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = defineStyles((palette) => ({
  scrim: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...CENTERED_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: palette.card,
  },
  fullHeight: { flex: 1 },
  titleBar: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: 2,
    backgroundColor: palette.rule,
  },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
}));
