import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Records } from '../../domain/records';
import { computeSubstituteSavings } from '../../domain/shopping/savings';

const TIME_SLICE_MS = 4;
/** Lets the change that triggered the computation paint first. */
const START_DELAY_MS = 60;

/** Computes the savings in time slices while the screen is focused. Null until the first result. */
export function useSubstituteSavings(records: Records): number | null {
  const isFocused = useIsFocused();
  const [savedSkeins, setSavedSkeins] = useState<number | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    const computation = computeSubstituteSavings(records);
    let timer: ReturnType<typeof setTimeout>;

    function runSlice(): void {
      const deadline = performance.now() + TIME_SLICE_MS;
      let step = computation.next();
      while (!step.done && performance.now() < deadline) step = computation.next();
      if (step.done) setSavedSkeins(step.value);
      else timer = setTimeout(runSlice, 0);
    }

    timer = setTimeout(runSlice, START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [records, isFocused]);

  return savedSkeins;
}
