import { sortBy } from '../../../domain/collections';
import { findKnownBrand } from '../../../domain/reference/brands';
import type { ColumnRole, ReadOptions } from '../importSource';
import { parseOwnership } from '../ownership';
import { isCertainCode, isCodeLike, isSmallNumber, mayContainCode } from '../threadCodes';
import { areStitchCounts, isCertainColor, isMostly } from './cellValues';
import type { DetectedRoles } from './inferRoles';

/** A role, or a meaning whose role depends on the purpose or on the column's values. */
type Meaning = ColumnRole | 'owned' | 'needed' | 'count' | 'color' | 'unknown';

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
  ['skeins', /^(numberof|noof|#of|#|total|est|full|whole)?skeins?(count)?$/],
  ['skeins', /^(quantity|qty|amount|bobbins|howmany|anzahl|menge|quantite|cantidad)$/],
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
const UNKNOWN_TITLE: TitleMatch = { meaning: 'unknown', rank: TITLE_PATTERNS.length };
const CHANNEL_MEANINGS: readonly Meaning[] = ['red', 'green', 'blue'];
const MAX_TITLE_LENGTH = 60;
/** Matches titles that have the form of a code, such as "2024" and "Box1". */
const NUMBERED_TITLE_PATTERN = /^(20\d\d|[a-z]+\d)$/i;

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

function isNonChannelTitle(cell: string): boolean {
  const meaning = matchTitle(cell)?.meaning;
  return meaning !== undefined && !CHANNEL_MEANINGS.includes(meaning);
}

/** Tests for two titles and no code. "DMC", "Red" and "#" do not count: they are also values. */
export function isCertainHeader(cells: readonly string[]): boolean {
  const titles = cells
    .filter(isNonChannelTitle)
    .filter((title) => splitTitle(title).some((word) => word !== '#' && !findKnownBrand(word)));
  return (
    titles.length >= 2 &&
    !cells.some((cell) => isCodeLike(cell) && !NUMBERED_TITLE_PATTERN.test(cell))
  );
}

/** Tests for a header whose titles are single-spaced, such as "Sym DMC Name Stitches". */
export function isHeaderLine(line: string): boolean {
  return isMostly(line.split(' '), isNonChannelTitle);
}

export function isPossibleHeader(cells: readonly string[]): boolean {
  if (isCertainHeader(cells)) return true;
  const titles = cells.filter((cell) => cell !== '');
  return titles.length >= 2 && titles.some(isNonChannelTitle) && !titles.some(mayContainCode);
}

function resolveMeaning(meaning: Meaning, values: readonly string[], isStock: boolean): ColumnRole {
  switch (meaning) {
    case 'unknown':
      return isMostly(values, isCertainCode) ? 'code' : 'ignore';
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
      return isMostly(values, mayContainCode) ? 'code' : 'name';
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
): DetectedRoles {
  const columns = titles.map((title, index) => {
    const { meaning, rank } = matchTitle(title) ?? UNKNOWN_TITLE;
    const values = columnValues[index] ?? [];
    const titleBrand = findTitleBrand(title);
    return {
      title,
      rank,
      role: resolveMeaning(meaning, values, purpose === 'stock'),
      isOtherBrand: titleBrand !== undefined && titleBrand !== findKnownBrand(defaultBrand),
      mayHoldStitches: meaning === 'unknown' && areStitchCounts(values),
    };
  });
  const rankedColumns = sortBy(
    sortBy(columns, ({ isOtherBrand }) => Number(isOtherBrand)),
    ({ rank }) => rank,
  );
  // Columns that repeat the best title keep their role: the sheet has blocks side by side.
  const roles = columns.map(({ title, role }) =>
    rankedColumns.find((column) => column.role === role)?.title === title ? role : 'ignore',
  );
  const lacksAmount =
    purpose === 'pattern' && !roles.includes('skeins') && !roles.includes('stitches');
  const hasUnusedCounts = columns.some(
    (column, index) => column.mayHoldStitches && roles[index] === 'ignore',
  );
  return { roles, isAmountAmbiguous: lacksAmount && hasUnusedCounts };
}
