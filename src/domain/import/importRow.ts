import type { StitchUsage } from '../skeinEstimate';

interface RowOrigin {
  /** User-facing location in the input, such as "Line 4". */
  readonly location: string;
  /** The input text that produced the row, shortened for display. */
  readonly sourceText: string;
}

/** A thread as the input states it. Its fields satisfy the limits in `inputLimits.ts`. */
export interface ThreadRow extends RowOrigin {
  readonly kind: 'thread';
  readonly brand: string;
  readonly code: string;
  readonly name: string | null;
  /** The input's own color as "#RRGGBB". Readers never fill it from a reference table. */
  readonly hex: string | null;
  /** Null if the input states no skeins. Without `usage`, null counts as one skein. */
  readonly skeins: number | null;
  readonly usage: StitchUsage | null;
  readonly dyeLot: string | null;
  readonly notes: string | null;
}

/** Input that yields no thread. `reason` is user-facing. */
export interface SkippedRow extends RowOrigin {
  readonly kind: 'skipped';
  readonly reason: string;
}

export type ImportRow = ThreadRow | SkippedRow;
