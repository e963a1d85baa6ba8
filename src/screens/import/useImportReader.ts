import { useEffect, useState } from 'react';

import type { ImportInput, ImportSource, ReadOptions } from '../../formats/import/importSource';
import { readImportInput } from '../../formats/import/readImportInput';
import { FILE_FAILURE_MESSAGE, getUserMessage } from '../../hooks/useStatusMessages';

export interface ReadRequest {
  readonly input: ImportInput;
  readonly options: ReadOptions;
}

interface ReadOutcome {
  readonly request: ReadRequest;
  readonly source?: ImportSource;
  readonly error?: string;
}

export interface ReadState {
  /** While `isReading`, the result of the previous request. */
  readonly source: ImportSource | undefined;
  readonly error: string | undefined;
  readonly isReading: boolean;
  readonly progressFraction: number;
}

/** Reads `request`, which must be memoized. A new request, or null, cancels the current read. */
export function useImportReader(request: ReadRequest | null): ReadState {
  const [outcome, setOutcome] = useState<ReadOutcome | null>(null);
  const [progress, setProgress] = useState<{ request: ReadRequest; fraction: number } | null>(null);

  useEffect(() => {
    if (!request) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number): void => setProgress({ request, fraction });
    void readImportInput(request.input, { ...request.options, signal, onProgress })
      .then(
        (source) => ({ source }),
        (error: unknown) => ({ error: getUserMessage(error, FILE_FAILURE_MESSAGE) }),
      )
      .then((result) => {
        if (!signal.aborted) setOutcome({ request, ...result });
      });
    return () => controller.abort();
  }, [request]);

  if (!request && outcome) setOutcome(null);
  const isReading = request !== null && outcome?.request !== request;
  return {
    source: outcome?.source,
    error: isReading ? undefined : outcome?.error,
    isReading,
    progressFraction: progress?.request === request ? progress.fraction : 0,
  };
}
