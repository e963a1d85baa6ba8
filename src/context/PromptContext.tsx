import { createContext, use, useState, type PropsWithChildren, type ReactNode } from 'react';

import { PromptSheet, type Prompt } from '../components/sheets/PromptSheet';

/** Resolves with the chosen option's value, or null if dismissed. No other sheet may be open. */
export type ShowPrompt = <Value>(prompt: Prompt<Value>) => Promise<Value | null>;

interface OpenPrompt {
  readonly prompt: Prompt<unknown>;
  readonly onClose: (optionIndex: number | null) => void;
}

const PromptContext = createContext<ShowPrompt | null>(null);

export function PromptProvider({ children }: PropsWithChildren): ReactNode {
  const [openPrompt, setOpenPrompt] = useState<OpenPrompt | null>(null);

  const showPrompt: ShowPrompt = (prompt) =>
    new Promise((resolve) => {
      const onClose = (optionIndex: number | null): void => {
        resolve(optionIndex === null ? null : (prompt.options[optionIndex]?.value ?? null));
        // iOS drops a modal that is presented while another is being dismissed. Closing one task
        // later lets a follow-up prompt reuse the open modal.
        setTimeout(
          () => setOpenPrompt((current) => (current?.onClose === onClose ? null : current)),
          0,
        );
      };
      setOpenPrompt({ prompt, onClose });
    });

  return (
    <PromptContext value={showPrompt}>
      {children}
      {openPrompt && <PromptSheet {...openPrompt} />}
    </PromptContext>
  );
}

export function usePrompt(): ShowPrompt {
  const showPrompt = use(PromptContext);
  if (!showPrompt) throw new Error('usePrompt requires a PromptProvider');
  return showPrompt;
}
