import { useIsFocused } from '@react-navigation/native';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { usePalette } from '../../context/PaletteContext';
import { useStores } from '../../context/StoresContext';
import { defineStyles } from '../../hooks/defineStyles';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useStatusMessages, WRITE_FAILURE_MESSAGE } from '../../hooks/useStatusMessages';
import { useViewState } from '../../hooks/useStoreState';
import { CENTERED_COLUMN, MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

interface MessageBarProps {
  readonly text: string;
  readonly isError?: boolean;
  readonly onDismiss: () => void;
}

function MessageBar({
  text,
  isError,
  onDismiss,
  children,
}: PropsWithChildren<MessageBarProps>): ReactNode {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.container}>
      <View role={isError ? 'alert' : 'status'} style={[styles.bar, isError && styles.errorBar]}>
        {isError && <Icon name="alert-circle" tone="inverse" />}
        <AppText
          variant="caption"
          tone="inverse"
          style={[styles.text, hasLargeText && styles.wideText]}
        >
          {text}
        </AppText>
        {children}
        <IconButton
          label="Dismiss"
          icon="close"
          variant="plain"
          tone="inverse"
          onPress={onDismiss}
        />
      </View>
    </View>
  );
}

/** Shows the status message, or else the Undo offer. It takes layout space, so it covers nothing. */
export function Snackbar({
  shouldHideEarlierOffer,
}: {
  readonly shouldHideEarlierOffer: boolean;
}): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const isFocused = useIsFocused();
  const { recordsStore } = useStores();
  const { runTask } = useStatusMessages();
  const [statusMessage, setStatusMessage] = useViewState('statusMessage');
  const undoOffer = useStore(recordsStore, (state) => state.undoOffer);
  const [hiddenOffer] = useState(shouldHideEarlierOffer ? undoOffer : null);

  if (!isFocused) return null;
  if (statusMessage) {
    return (
      <MessageBar
        text={statusMessage.text}
        isError={statusMessage.tone === 'error'}
        onDismiss={() => setStatusMessage(null)}
      >
        {statusMessage.tone === 'progress' && (
          <ActivityIndicator aria-label="Working" color={palette.inverse} />
        )}
      </MessageBar>
    );
  }
  if (!undoOffer || undoOffer === hiddenOffer) return null;

  const { undoLastChange, dismissUndoOffer } = recordsStore.getState();
  return (
    <MessageBar text={undoOffer.description} onDismiss={dismissUndoOffer}>
      <Touchable
        style={styles.undoButton}
        onPress={() => runTask({ failureText: WRITE_FAILURE_MESSAGE }, undoLastChange)}
      >
        <AppText variant="strong" tone="inverse">
          Undo
        </AppText>
      </Touchable>
    </MessageBar>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { ...CENTERED_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingLeft: SPACING.sm,
    borderRadius: RADII.sm,
    backgroundColor: palette.text,
    boxShadow: SHADOWS.medium,
  },
  errorBar: { backgroundColor: palette.danger },
  text: { flexGrow: 1, flexBasis: 0, padding: SPACING.sm },
  // Leaves room on its line for Dismiss, but not for Undo.
  wideText: { flexBasis: '75%' },
  undoButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
}));
