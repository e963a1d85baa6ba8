import { useNavigation } from '@react-navigation/native';

import { useStores } from '../context/StoresContext';
import type { Command } from '../domain/command';
import type { Refusal } from '../domain/refusal';
import { useStatusMessages, WRITE_FAILURE_MESSAGE } from './useStatusMessages';

interface DispatchOptions<Value> {
  /** The message that offers Undo. */
  readonly describeChange?: (value: Value) => string;
  /** Refusals that the caller presents itself. */
  readonly handledRefusals?: readonly Refusal['kind'][];
  /** Presents any other refusal or failure. Defaults to the snackbar. */
  readonly onError?: (message: string) => void;
}

/** `refusal` is null if the write failed. */
export type DispatchResult<Value> =
  | { readonly ok: true; readonly value: Value; readonly refusal?: undefined }
  | { readonly ok: false; readonly refusal: Refusal | null };

export type DispatchCommand = <Value>(
  command: Command<Value>,
  options?: DispatchOptions<Value>,
) => Promise<DispatchResult<Value>>;

/** Executes commands for a screen. A Free limit opens the Paywall. Never rejects. */
export function useDispatchCommand(): DispatchCommand {
  const navigation = useNavigation();
  const { recordsStore, viewStore } = useStores();
  const { showError } = useStatusMessages();

  return async (command, options = {}) => {
    const reportError = options.onError ?? showError;
    const result = await recordsStore
      .getState()
      .executeCommand(command, options.describeChange)
      .catch(() => null);
    if (!result) {
      reportError(WRITE_FAILURE_MESSAGE);
      return { ok: false, refusal: null };
    }
    if (result.ok) {
      viewStore.setState({ statusMessage: null });
    } else if (result.refusal.kind === 'freeLimit') {
      navigation.navigate('Paywall', { reason: result.refusal.message });
    } else if (!options.handledRefusals?.includes(result.refusal.kind)) {
      reportError(result.refusal.message);
    }
    return result;
  };
}
