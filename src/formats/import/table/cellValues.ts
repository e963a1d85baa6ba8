import { convertRgbToHex, normalizeHex } from '../../../domain/color/hex';
import { findReferenceColor } from '../../../domain/reference/referenceColors';
import { parseStitchCount } from '../../../domain/skeinEstimate';
import { isSmallNumber } from '../threadCodes';

/** The share of a column's values that must pass a test, which leaves room for stray rows. */
const MAJORITY_SHARE = 0.6;

export function isMostly(values: readonly string[], test: (value: string) => boolean): boolean {
  return values.length > 0 && values.filter(test).length >= values.length * MAJORITY_SHARE;
}

export function isChannel(cell: string): boolean {
  return /^\d{1,3}(\.0+)?$/.test(cell) && Number(cell) <= 255;
}

export function parseChannels(red: string, green: string, blue: string): string | null {
  if (![red, green, blue].every(isChannel)) return null;
  return convertRgbToHex([Number(red), Number(green), Number(blue)]);
}

/**
 * Parses "#AA3355", "aa3355", "#A35" or "(170, 51, 85)". Three digits without "#" are rejected,
 * because a spreadsheet turns "000123" into "123".
 */
export function parseColor(cell: string): string | null {
  const [, red, green = '', blue = ''] =
    /^(?:rgb)?\(?(\d{1,3})[,; ]+(\d{1,3})[,; ]+(\d{1,3})\)?$/i.exec(cell) ?? [];
  if (red !== undefined) return parseChannels(red, green, blue);
  return cell.length === 3 ? null : normalizeHex(cell.replace(/^0x(?=.{6}$)/i, ''));
}

/** Tests for a color that cannot also be a code, as "#310" and "565656" can. */
export function isCertainColor(cell: string): boolean {
  return parseColor(cell) !== null && !/^(#\d{3}|[a-f]?\d+)$/i.test(cell);
}

/** Drops the mark or unit from "x2", "2 skeins" and "400 sts". */
export function removeUnit(cell: string): string {
  return cell.replace(/^[x×] ?(?=\d)|(?<=[\d¼-¾]) ?([x×]|skeins?|stitch(es)?|sts?\.?)$/i, '');
}

export function areStitchCounts(values: readonly string[]): boolean {
  const numbers = values.map(removeUnit);
  return (
    isMostly(numbers, (number) => parseStitchCount(number).ok) && !numbers.every(isSmallNumber)
  );
}

/** Undoes number formatting ("310.0", "3,865"), and splits a name off a code ("310 Black"). */
export function parseCodeCell(cell: string, brand: string): { code: string; name: string } {
  const code = cell.replace(/^(\d+)[.,]00?$/, '$1').replace(/^(\d)[.,\s'’](\d{3})$/, '$1$2');
  const [, firstWord = '', name = ''] = /^(\S+) (?:[–-] )?(\D+)$/.exec(code) ?? [];
  return name && findReferenceColor(brand, firstWord)
    ? { code: firstWord, name }
    : { code, name: '' };
}
