import { useNavigation } from '@react-navigation/native';

import { useProGate } from './useProGate';

/** Returns a function that opens an empty Project editor, or the Paywall at the Free limit. */
export function useAddProject(): () => void {
  const navigation = useNavigation();
  const checkAccess = useProGate();
  return () => {
    if (checkAccess('projects')) navigation.navigate('ProjectEditor', {});
  };
}
