import { useNavigation } from '@react-navigation/native';

import type { StackRoutes } from '../navigation/routes';
import { useProGate } from './useProGate';

/** Returns a function that opens an empty Thread editor, or the Paywall at the Free limit. */
export function useAddThread(): (prefill?: StackRoutes['ThreadEditor']['prefill']) => void {
  const navigation = useNavigation();
  const checkAccess = useProGate();
  return (prefill) => {
    if (checkAccess('threads')) navigation.navigate('ThreadEditor', { prefill });
  };
}
