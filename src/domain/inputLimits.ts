import { InputError } from './parsing';

export const MAX_SKEINS = 9999;
export const MAX_IMPORT_ROWS = 100_000;
const MAX_FILE_MEGABYTES = 64;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

/** Maximum lengths of text fields, in UTF-16 code units. */
export const MAX_TEXT_LENGTHS = { brand: 80, code: 80, name: 200, dyeLot: 80, notes: 10_000 };

const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/u;

/** Returns false if `text` has a NUL or a lone surrogate, which SQLite does not return unchanged. */
export function isStorableText(text: string | null): boolean {
  return text === null || !UNSTORABLE_CHARACTER_PATTERN.test(text);
}

/** Throws an `InputError` if `byteCount` exceeds `MAX_FILE_BYTES`. */
export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new InputError(`This file is over ${MAX_FILE_MEGABYTES} MB, the most Skeinery can open.`);
  }
}
