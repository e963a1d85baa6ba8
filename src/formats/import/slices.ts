import type { ReadOptions } from './importSource';

// React Native's AbortSignal has no throwIfAborted().
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw Object.assign(new Error('options.signal was aborted.'), { name: 'AbortError' });
  }
}

/**
 * Calls `processSlice` on consecutive index ranges that cover `0..length`. Between ranges it
 * yields to the event loop, so that the screen can draw progress and receive Cancel.
 */
export async function processInSlices(
  { length, sliceLength }: { length: number; sliceLength: number },
  { signal, onProgress }: ReadOptions,
  processSlice: (startIndex: number, endIndex: number) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < length; startIndex += sliceLength) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    assertNotAborted(signal);
    const endIndex = Math.min(startIndex + sliceLength, length);
    processSlice(startIndex, endIndex);
    onProgress?.(endIndex / length);
  }
  assertNotAborted(signal);
}
