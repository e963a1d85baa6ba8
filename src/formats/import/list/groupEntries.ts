import { findKnownBrand } from '../../../domain/reference/brands';
import { findReferenceColor } from '../../../domain/reference/referenceColors';
import { quoteText } from '../rows';
import { isCodeLike, isSmallNumber, splitKnownBrand } from '../threadCodes';
import type { QuantityToken, Token } from './tokenizeLine';

/** One code of a list, with the tokens around it that describe it. */
export interface ListEntry {
  readonly brand: string;
  /** Empty if the tokens hold no code. */
  readonly code: string;
  readonly tokens: Token[];
  readonly nameWords: string[];
  readonly quantities: QuantityToken[];
  problem: string | null;
}

const MAX_KEY_PREFIX_TOKENS = 2;

export function isInReferenceName({ brand, code }: ListEntry, word: string): boolean {
  const name = findReferenceColor(brand, code)?.name ?? '';
  return name.toLowerCase().split(' ').includes(word.toLowerCase());
}

function isPrefixQuantity(token: Token | undefined): boolean {
  return token?.kind === 'quantity' && token.target === 'next';
}

function isPlainWord(token: Token | undefined): boolean {
  return token?.kind === 'word' && !isCodeLike(token.text) && !findKnownBrand(token.text);
}

/** "White" and "Ecru" are codes, except within a name such as "Winter White". */
function isNameWord(
  word: string,
  brand: string,
  entry: ListEntry | undefined,
  nextToken?: Token,
): boolean {
  // A word with a space was in parentheses, like the equivalent in "310 (Anchor 403)".
  if (!isCodeLike(word) || word.includes(' ')) return true;
  if (/\d/.test(word)) return false;
  if (!findKnownBrand(brand)) return true;
  if (entry === undefined || entry.tokens.at(-1)?.kind !== 'word') return false;
  return entry.nameWords.length > 0 || isInReferenceName(entry, word) || isPlainWord(nextToken);
}

/** In "310 Black 12" and "Page 2", the number after the words may not be a code. */
function isUnmarkedNumber(word: string, entry: ListEntry, endsFirstEntry: boolean): boolean {
  if (entry.nameWords.length === 0 || entry.tokens.at(-1)?.kind === 'quantity') return false;
  if (entry.code === '') return true;
  return /^\d+$/.test(word) && (isSmallNumber(word) || endsFirstEntry);
}

/** In "4 2 DMC 321", the small numbers before the brand may be a symbol, strands or a count. */
function rejectKeyPrefix(entries: readonly ListEntry[], tokenCount: number): void {
  if (entries.length !== tokenCount || !entries.every(({ code }) => isSmallNumber(code))) return;
  for (const entry of entries) {
    entry.problem = `${quoteText(entry.code)} could be a symbol, a count or a code. Put a comma after a code, or an x after a count.`;
  }
}

/** Groups the tokens of one segment by code. Also returns the brand in effect after them. */
export function groupEntries(
  tokens: readonly Token[],
  initialBrand: string,
): { entries: ListEntry[]; brand: string } {
  const entries: ListEntry[] = [];
  const pendingQuantities: QuantityToken[] = [];
  let brand = initialBrand;
  let entry: ListEntry | undefined;

  function addEntry(code: string, problem: string | null = null): ListEntry {
    const quantities = pendingQuantities.splice(0);
    const newEntry = { brand, code, tokens: [...quantities], nameWords: [], quantities, problem };
    entries.push(newEntry);
    return newEntry;
  }

  // In "310 2x 321 3x" the last quantity shows that each one follows its code.
  const hasTrailingQuantity = tokens[0]?.kind === 'word' && isPrefixQuantity(tokens.at(-1));

  for (const [index, token] of tokens.entries()) {
    const nextToken = tokens[index + 1];
    const namedBrand = findKnownBrand(token.text);
    if (namedBrand) {
      brand = namedBrand;
      if (entry?.code && nextToken === undefined && entry.brand !== brand) {
        entry.problem = `Write the brand before the code, like “${brand} ${entry.code}”.`;
      }
      if (nextToken && index <= MAX_KEY_PREFIX_TOKENS) rejectKeyPrefix(entries, index);
      entry = undefined;
      continue;
    }
    if (token.kind === 'quantity') {
      if (entry === undefined || (token.target === 'next' && !hasTrailingQuantity)) {
        pendingQuantities.push(token);
        entry = undefined;
        continue;
      }
      entry.quantities.push(token);
    } else if (token.kind === 'ambiguous') {
      entry = addEntry('', token.reason);
    } else if (isNameWord(token.text, brand, entry, nextToken)) {
      entry ??= addEntry('');
      entry.nameWords.push(token.text);
    } else if (entry && isUnmarkedNumber(token.text, entry, !nextToken && entries.length === 1)) {
      entry.problem ??= `${quoteText(token.text)} comes after words, so it may not be a code. Put a comma before a code, or an x before a count.`;
    } else {
      const label = splitKnownBrand(token.text);
      brand = label.brand ?? brand;
      entry = addEntry(label.code);
    }
    entry.tokens.push(token);
  }
  if (pendingQuantities.length > 0) addEntry('');
  return { entries, brand };
}
