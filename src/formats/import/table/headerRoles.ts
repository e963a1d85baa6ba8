import { sortBy } from '../../../domain/collections';
import { findKnownBrand } from '../../../domain/reference/brands';
import type { ColumnRole, ReadOptions } from '../importSource';
import { isCodeLike, isSmallNumber } from '../threadCodes';
import { isCertainColor, isMostly, parseOwnership } from './cellValues';

/** A role, or a meaning whose role depends on the purpose or on the column's values. */
type Meaning = ColumnRole | 'owned' | 'needed' | 'count' | 'color';

interface TitleMatch {
  readonly meaning: Meaning;
  /** Of two columns with one role, the lower rank wins. */
  readonly rank: number;
}

/** Patterns for a title's lowercase letters, without its brand, in order of rank. */
const TITLE_PATTERNS: readonly (readonly [Meaning, RegExp])[] = [
  ['code', /^(floss|thread|color|shade)(code|number|num|no|nr|id|#)$|^codes?$/],
  ['code', /^(number|num|no|nr|ref|reference|nummer|farbnummer|numero|codigo)$/],
  ['name', /^(floss|thread|color|shade)?(name|description)$|^(nom|nombre)$/],
  ['hex', /^(color|rgb|html)?(hex|rgb)(rgb)?(color)?(code|value)?$/],
  ['color', /^(floss|thread|shade)s?$|^(floss|thread)?colors?$|^(farbe|couleur)$/],
  ['code', /^(id|item|sku|#)$/],
  ['brand', /^(floss|thread)?(brand|manufacturer|maker)(name)?$|^(marke|marque|marca)$/],
  ['owned', /^(skeins|quantity|qty)?(owned|own|i?have|onhand|instock|stock|inventory)(skeins)?$/],
  ['needed', /^(skeins|quantity|qty)?(needed|need|required)(skeins)?$/],
  ['skeins', /^(numberof|noof|#of|#|total|est)?skeins?(count)?$/],
  ['skeins', /^(quantity|qty|amount|howmany|anzahl|menge|quantite|cantidad)$/],
  ['stitches', /^(numberof|noof|#of|#|total|full)?(stitch(es)?|sts|crosses)(count)?$/],
  ['count', /^count$/],
  ['strands', /^strands?$/],
  ['red', /^(r|red)$/],
  ['green', /^(g|green)$/],
  ['blue', /^(b|blue)$/],
  ['status', /^(stock)?status$/],
  ['dyeLot', /^(dye)?lot(number|no|#)?$/],
  ['notes', /^(notes?|comments?|remarks?)$/],
];

/** "DMC" and "DMC No." rank after "Code", and before a bare "No." that may number the rows. */
const BRAND_TITLE_RANK = 0.5;
const CHANNEL_MEANINGS: readonly Meaning[] = ['red', 'green', 'blue'];
const MAX_TITLE_LENGTH = 60;

function splitTitle(title: string): string[] {
  const words = title.normalize('NFD').replace(/([a-z])([A-Z])/g, '$1 $2');
  return (
    words
      .toLowerCase()
      .replace('colour', 'color')
      .match(/[a-z\d]+|#/g) ?? []
  );
}

/** Returns the brand that a title such as "DMC Number" names. */
export function findTitleBrand(title: string): string | undefined {
  return splitTitle(title).map(findKnownBrand).find(Boolean);
}

function matchTitle(title: string): TitleMatch | undefined {
  if (title.length > MAX_TITLE_LENGTH) return undefined;
  const words = splitTitle(title.replace(/\(.*\)/, ''));
  const letters = words.filter((word) => !findKnownBrand(word)).join('');
  const rank = TITLE_PATTERNS.findIndex(([, pattern]) => pattern.test(letters));
  const meaning = TITLE_PATTERNS[rank]?.[0];
  if (findTitleBrand(title) && (letters === '' || meaning === 'code')) {
    return { meaning: 'code', rank: BRAND_TITLE_RANK };
  }
  return meaning && { meaning, rank };
}

export function countKnownTitles(cells: readonly string[]): number {
  return cells.filter((cell) => matchTitle(cell) !== undefined).length;
}

/** Tests for two titles that no data row holds. "DMC" and "Red" are also values. */
export function isCertainHeader(cells: readonly string[]): boolean {
  const titles = cells.filter((cell) => {
    const meaning = matchTitle(cell)?.meaning;
    return meaning && !CHANNEL_MEANINGS.includes(meaning) && !findKnownBrand(cell) && cell !== '#';
  });
  return titles.length >= 2;
}

export function isPossibleHeader(cells: readonly string[]): boolean {
  if (isCertainHeader(cells)) return true;
  const titles = cells.filter((cell) => cell !== '');
  return titles.length >= 2 && countKnownTitles(titles) > 0 && !titles.some(isCodeLike);
}

function resolveMeaning(meaning: Meaning, values: readonly string[], isStock: boolean): ColumnRole {
  switch (meaning) {
    case 'owned':
      if (!isStock) return 'ignore';
      return values.every((value) => parseOwnership(value) !== null) ? 'status' : 'skeins';
    case 'needed':
      return isStock ? 'ignore' : 'skeins';
    case 'count':
      if (!isStock) return 'stitches';
      return isMostly(values, isSmallNumber) ? 'skeins' : 'ignore';
    case 'code':
    case 'color':
      if (isMostly(values, isCertainColor)) return 'hex';
      if (meaning === 'code') return 'code';
      return isMostly(values, (value) => /\d/.test(value) || isCodeLike(value)) ? 'code' : 'name';
    case 'status':
      return isStock ? meaning : 'ignore';
    case 'stitches':
    case 'strands':
      return isStock ? 'ignore' : meaning;
    default:
      return meaning;
  }
}

/** `columnValues` holds a sample of each column's non-empty cells. */
export function assignHeaderRoles(
  titles: readonly string[],
  columnValues: readonly (readonly string[])[],
  { purpose, defaultBrand }: ReadOptions,
): ColumnRole[] {
  const columns = titles.map((title, index) => {
    const { meaning, rank } = matchTitle(title) ?? { meaning: 'ignore', rank: 0 };
    const role = resolveMeaning(meaning, columnValues[index] ?? [], purpose === 'stock');
    const titleBrand = findTitleBrand(title);
    const isOtherBrand = titleBrand !== undefined && titleBrand !== findKnownBrand(defaultBrand);
    return { title, role, rank, isOtherBrand };
  });
  const rankedColumns = sortBy(
    sortBy(columns, ({ isOtherBrand }) => Number(isOtherBrand)),
    ({ rank }) => rank,
  );
  // Columns that repeat the best title keep their role: the sheet has blocks side by side.
  return columns.map(({ title, role }) =>
    rankedColumns.find((column) => column.role === role)?.title === title ? role : 'ignore',
  );
}
