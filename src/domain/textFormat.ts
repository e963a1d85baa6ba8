const MAX_LISTED_NAMES = 3;

/** Formats a number that has at most two decimals, with thousands separators. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

/** Formats `count` with `noun`, which must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats `names` as "A", "A and B", "A, B and C" or "A, B, C and 2 more". */
export function formatNameList(names: readonly string[]): string {
  const parts = names.slice(0, MAX_LISTED_NAMES);
  if (names.length > parts.length) parts.push(`${names.length - parts.length} more`);
  const lastPart = parts.pop() ?? '';
  return parts.length === 0 ? lastPart : `${parts.join(', ')} and ${lastPart}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
