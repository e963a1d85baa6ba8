import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';

const TYPING_DEBOUNCE_MS = 120;

/** Returns `text` once it has stopped changing. Clearing it takes effect at once. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const scheduleUpdate = debounce(setDebouncedText, TYPING_DEBOUNCE_MS);
    scheduleUpdate(text);
    return scheduleUpdate.cancel;
  }, [text]);
  if (text === '' && debouncedText !== '') setDebouncedText('');
  return debouncedText;
}
