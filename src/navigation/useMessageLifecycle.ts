import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useStores } from '../context/StoresContext';

const INFO_DURATION_MS = 5000;

/** Announces each snackbar message once, whichever screens show it, and expires info messages. */
export function useMessageLifecycle(): { dismissError: () => void } {
  const { recordsStore, viewStore } = useStores();

  useEffect(
    () =>
      recordsStore.subscribe(({ undoOffer }) => {
        if (undoOffer) AccessibilityInfo.announceForAccessibility(undoOffer.description);
      }),
    [recordsStore],
  );

  useEffect(() => {
    let expiryTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = viewStore.subscribe(({ statusMessage }, previous) => {
      if (statusMessage === previous.statusMessage) return;
      clearTimeout(expiryTimer);
      if (statusMessage) AccessibilityInfo.announceForAccessibility(statusMessage.text);
      if (statusMessage?.tone === 'info') {
        expiryTimer = setTimeout(
          () => viewStore.setState({ statusMessage: null }),
          INFO_DURATION_MS,
        );
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(expiryTimer);
    };
  }, [viewStore]);

  return {
    dismissError: () => {
      if (viewStore.getState().statusMessage?.tone === 'error')
        viewStore.setState({ statusMessage: null });
    },
  };
}
