import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';

import { usePrompt } from '../context/PromptContext';

/**
 * Asks before a dirty screen closes by button, swipe or Android Back. Returns a function that
 * disables the guard, to be called after a successful save.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const showPrompt = usePrompt();
  const isDisabledRef = useRef(false);

  async function confirmRemoval(action: NavigationAction): Promise<void> {
    const shouldClose =
      isDisabledRef.current ||
      (await showPrompt({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        options: [{ label: 'Discard', value: true, variant: 'danger' }],
        dismissLabel: 'Keep editing',
      }));
    if (shouldClose) navigation.dispatch(action);
  }

  usePreventRemove(isDirty, ({ data }) => void confirmRemoval(data.action));
  return () => {
    isDisabledRef.current = true;
  };
}
