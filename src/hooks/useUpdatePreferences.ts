import { useStores } from '../context/StoresContext';
import type { Preferences } from '../domain/preferences';
import { useStatusMessages, WRITE_FAILURE_MESSAGE } from './useStatusMessages';

export function useUpdatePreferences(): (patch: Partial<Preferences>) => void {
  const { preferencesStore } = useStores();
  const { runTask } = useStatusMessages();
  return (patch) => {
    void runTask({ failureText: WRITE_FAILURE_MESSAGE }, () =>
      preferencesStore.getState().updatePreferences(patch),
    );
  };
}
