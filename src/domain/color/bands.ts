const BOUNDED_BANDS = [
  { upperBound: 1, label: 'indistinguishable' },
  { upperBound: 2, label: 'very close' },
  { upperBound: 5, label: 'close' },
  { upperBound: 10, label: 'noticeable' },
] as const;
const UNBOUNDED_BAND = { upperBound: Infinity, label: 'different' } as const;

type Band = (typeof BOUNDED_BANDS)[number] | typeof UNBOUNDED_BAND;

function findBand(distance: number): Band {
  return BOUNDED_BANDS.find((band) => distance < band.upperBound) ?? UNBOUNDED_BAND;
}

export function getBandLabel(distance: number): Band['label'] {
  return findBand(distance).label;
}

/** Formats `distance` with two decimals, never rounding up into the next band. */
export function formatDistance(distance: number): string {
  return Math.min(distance, findBand(distance).upperBound - 0.01).toFixed(2);
}
