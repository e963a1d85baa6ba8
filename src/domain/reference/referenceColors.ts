import { memoizeByIdentity } from '../collections';
import { createStoredColor, type StoredColor } from '../color/lab';
import type { ThreadIdentity } from '../records';
import { createIdentity, createThreadKey } from '../threadKey';
import { findKnownBrand } from './brands';
import dmcTable from './dmc.json';

interface ReferenceTable {
  readonly brand: string;
  readonly credit: string;
  readonly codeAliases: Readonly<Record<string, readonly string[]>>;
  /** Each entry is "code #RRGGBB name", in the order of the maker's color card. */
  readonly colors: readonly string[];
}

export interface ReferenceColor extends ThreadIdentity, StoredColor {
  readonly name: string;
  /** Every spelling of `code`, the canonical one first. */
  readonly codeSpellings: readonly string[];
}

export const REFERENCE_TABLES: readonly ReferenceTable[] = [dmcTable];

const MAX_PADDED_CODE_LENGTH = 4;

function listZeroPaddedCodes(code: string): string[] {
  if (!/^\d+$/.test(code)) return [];
  const digits = String(Number(code));
  return Array.from({ length: MAX_PADDED_CODE_LENGTH }, (_, index) =>
    digits.padStart(index + 1, '0'),
  );
}

function parseTableEntry(table: ReferenceTable, entry: string): ReferenceColor {
  const [code = '', hex = '', ...nameWords] = entry.split(' ');
  const spellings = [code, ...listZeroPaddedCodes(code), ...(table.codeAliases[code] ?? [])];
  return {
    ...createIdentity(table.brand, code),
    ...createStoredColor(hex),
    name: nameWords.join(' '),
    codeSpellings: [...new Set(spellings)],
  };
}

// Parsed on first use, which keeps the tables out of launch time.
const parseTables = memoizeByIdentity((tables: readonly ReferenceTable[]) => {
  const colors = tables.flatMap((table) =>
    table.colors.map((entry) => parseTableEntry(table, entry)),
  );
  const colorsByKey = new Map(
    colors.flatMap((color) =>
      color.codeSpellings.map((code) => [createThreadKey(color.brand, code), color] as const),
    ),
  );
  return { colors, colorsByKey };
});

export function listReferenceColors(): readonly ReferenceColor[] {
  return parseTables(REFERENCE_TABLES).colors;
}

/** Finds a reference color under any spelling of `brand` and `code`. */
export function findReferenceColor(brand: string, code: string): ReferenceColor | undefined {
  const knownBrand = findKnownBrand(brand);
  if (knownBrand === undefined) return undefined;
  return parseTables(REFERENCE_TABLES).colorsByKey.get(createThreadKey(knownBrand, code));
}
