import { assertRowCount } from '../rows';
import { isSmallNumber } from '../threadCodes';

export interface QuantityToken {
  readonly kind: 'quantity';
  readonly text: string;
  readonly number: string;
  /** Null if only punctuation marks the quantity, as in "x2". */
  readonly unit: 'skeins' | 'stitches' | null;
  /** The code that it belongs to, if there is one on each side. */
  readonly target: 'previous' | 'next';
}

export type Token =
  | QuantityToken
  | { readonly kind: 'word'; readonly text: string }
  | { readonly kind: 'ambiguous'; readonly text: string; readonly reason: string };

// A comma is part of a number only where it could be a decimal comma of quarter skeins.
const NUMBER = String.raw`(?:(?:\d{1,2} ?)?[¼-¾⅐-⅞]|(?:\d{1,2} )?\d/\d|\d{1,2},(?:[27]5|[05]0?)|\d{0,9}\.?\d{1,9})(?!\d)`;
const STITCH_NUMBER = String.raw`\d{1,2}[,. ]\d{3}|\d{1,9}`;
const SKEINS = String.raw`(?:skeins?|sk)\b`;
const STITCHES = String.raw`(?:stitch(?:es)?|sts?|crosses)\b`;
const NUMBER_WITH_UNIT = `(?:${NUMBER} ?${SKEINS}|(?:${STITCH_NUMBER}) ?${STITCHES})`;
const MARK = '(?:[x×*:=(–—-] ?)?';
const END = String.raw`(?=$|[ ,;|(]|\.(?!\d))`;

/** The first alternative that matches wins. The last three are words. */
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`(?<separator>[,;|&]|and\b)`,
    // "- 400 stitches"
    String.raw`${MARK}(?<stitches>${STITCH_NUMBER}) ?${STITCHES}\.?\)?`,
    // "2 skeins of"
    String.raw`(?<skeinsOf>${NUMBER}) ?${SKEINS} of\b`,
    // "(2 skeins)"
    String.raw`${MARK}(?<skeins>${NUMBER}) ?${SKEINS}\.?\)?`,
    // "321 x 2", "2x321", "310 - 2"
    String.raw`(?<left>${NUMBER}|[a-z]\d{1,8})(?<operator>[x×*–-]| [x×*–—-] )(?!${NUMBER_WITH_UNIT})(?<right>${NUMBER}|[a-z]\w*)${END}`,
    // "2x"
    String.raw`(?<prefix>${NUMBER}) ?[x×](?=$|[ ,;|])(?! ${NUMBER_WITH_UNIT})`,
    // "x2", ":2"
    String.raw`(?:[x×*:=]|qty:?) ?(?<suffix>-?${NUMBER})${END}`,
    // "(½)"
    String.raw`\( ?[x×]?(?<bracketed>${NUMBER})[x×]? ?\)`,
    String.raw`\([^()]{1,60}\)`,
    String.raw`\w{1,12}(?=[x–-]${NUMBER_WITH_UNIT})`,
    '[^ ,;|:=×()]+',
  ].join('|'),
  'gi',
);

function createQuantity(
  text: string,
  number: string,
  target: QuantityToken['target'],
  unit: QuantityToken['unit'] = null,
): QuantityToken {
  return { kind: 'quantity', text, number, unit, target };
}

/** Tokenizes "321 x 2", "2x321" or "310 - 2", where only size tells the code from the quantity. */
function tokenizePair(left: string, operator: string, right: string): Token[] {
  const text = `${left}${operator}${right}`;
  const mark = operator.trim();
  const isProduct = /[x×*]/i.test(mark);
  const leftWord: Token = { kind: 'word', text: left };
  const rightWord: Token = { kind: 'word', text: right };
  if (!isProduct && /^[a-z]/i.test(right)) return [leftWord, rightWord];
  if (!isProduct && mark === operator) return [{ kind: 'word', text: `${left}-${right}` }];
  if (isSmallNumber(right) && !isSmallNumber(left)) {
    return [leftWord, createQuantity(`${mark} ${right}`, right, 'previous')];
  }
  if (isProduct && isSmallNumber(left) && !isSmallNumber(right)) {
    return [createQuantity(`${left} ${mark}`, left, 'next'), rightWord];
  }
  const reason = isProduct
    ? `Either side could be the code. Write the code first, like “${left} - ${right} skeins”.`
    : 'This could be a range or a count. List each code, or add “skeins” after a count.';
  return [{ kind: 'ambiguous', text, reason }];
}

function createTokens(text: string, groups: Partial<Record<string, string>>): Token[] {
  const { stitches, skeinsOf, skeins, left, operator, right, prefix, suffix, bracketed } = groups;
  if (stitches) return [createQuantity(text, stitches, 'previous', 'stitches')];
  if (skeinsOf) return [createQuantity(text, skeinsOf, 'next', 'skeins')];
  if (skeins) return [createQuantity(text, skeins, 'previous', 'skeins')];
  if (left && operator && right) return tokenizePair(left, operator, right);
  if (prefix) return [createQuantity(text, prefix, 'next')];
  if (suffix) return [createQuantity(text, suffix, 'previous')];
  if (bracketed) return [createQuantity(text, bracketed, 'previous')];
  const word = text.replace(/^["'“‘[(]{1,2}|["'”’\]).]{1,2}$/g, '');
  return /^[–—-]?$/.test(word) ? [] : [{ kind: 'word', text: word }];
}

/** Splits a line into segments at its separators, and each segment into tokens. */
export function tokenizeLine(line: string): Token[][] {
  const segments: Token[][] = [[]];
  let tokenCount = 0;
  for (const { 0: text, groups = {} } of line.replace(/\s+/g, ' ').matchAll(TOKEN_PATTERN)) {
    if (groups.separator) {
      segments.push([]);
    } else {
      tokenCount += 1;
      assertRowCount(tokenCount);
      segments.at(-1)?.push(...createTokens(text, groups));
    }
  }
  const mergedSegments: Token[][] = [];
  for (const tokens of segments.filter(({ length }) => length > 0)) {
    // In "310, 2 skeins" the quantity has a segment to itself.
    const isLoneQuantity = tokens.length === 1 && tokens[0]?.kind === 'quantity';
    const previousSegment = mergedSegments.at(-1);
    if (isLoneQuantity && previousSegment) previousSegment.push(...tokens);
    else mergedSegments.push(tokens);
  }
  return mergedSegments;
}
