import { useStores } from '../context/StoresContext';
import { InputError } from '../domain/parsing';
import { BillingError } from '../services/billing';
import type { StatusMessage } from '../store/viewStore';

export const WRITE_FAILURE_MESSAGE =
  'That couldn’t be saved, so nothing changed. Check that your phone has free storage, and try again.';

export const FILE_FAILURE_MESSAGE = 'That file couldn’t be opened. Try choosing it again.';
export const EXPORT_FAILURE_MESSAGE =
  'The file couldn’t be exported. Check that your phone has free storage, and try again.';

interface TaskMessages {
  readonly progressText?: string;
  /** Shown unless the error has a user-facing message of its own. */
  readonly failureText: string;
}

interface StatusMessages {
  readonly showInfo: (text: string) => void;
  readonly showError: (text: string) => void;
  /** Runs `task` and reports its progress and failure. Resolves null if it failed. */
  readonly runTask: <Result>(
    messages: TaskMessages,
    task: () => Result | Promise<Result>,
  ) => Promise<Result | null>;
}

export function getUserMessage(error: unknown, fallbackText: string): string {
  return error instanceof InputError || error instanceof BillingError
    ? error.message
    : fallbackText;
}

function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

export function useStatusMessages(): StatusMessages {
  const { viewStore } = useStores();
  const setMessage = (statusMessage: StatusMessage | null): void =>
    viewStore.setState({ statusMessage });
  const showError = (text: string): void => setMessage({ text, tone: 'error' });

  return {
    showInfo: (text) => setMessage({ text, tone: 'info' }),
    showError,
    runTask: async ({ progressText, failureText }, task) => {
      const progressMessage: StatusMessage | null = progressText
        ? { text: progressText, tone: 'progress' }
        : null;
      setMessage(progressMessage);
      if (progressMessage) await waitForPaint();
      const result = await Promise.resolve()
        .then(task)
        .catch((error: unknown) => {
          showError(getUserMessage(error, failureText));
          return null;
        });
      if (viewStore.getState().statusMessage === progressMessage) setMessage(null);
      return result;
    },
  };
}
