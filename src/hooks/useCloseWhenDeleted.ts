import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes the screen once `record` no longer exists, for example after Undo. */
export function useCloseWhenDeleted(record: object | undefined): void {
  const navigation = useNavigation();
  const shouldClose = useIsFocused() && !record;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);
}
