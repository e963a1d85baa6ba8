import { memoizeByIdentity, sortBy } from '../collections';
import { deltaE00 } from '../color/deltaE00';
import { normalizeHex } from '../color/hex';
import { convertHexToLab, getStoredLab } from '../color/lab';
import type { Records, Thread } from '../records';
import { DEFAULT_BRAND, findKnownBrand } from '../reference/brands';
import { normalizeText } from '../threadKey';
import { listBrandGroups } from './groups';
import { resolveThread, type ResolvedThread } from './identity';

interface Searchable {
  readonly brand: string;
  readonly code: string;
  readonly name: string | null;
}

export interface SearchResult {
  readonly threads: readonly Thread[];
  /** Set for a color search, whose threads are sorted by ΔE00 from it. */
  readonly targetHex?: string;
  /** Set for a text search that is not the exact code of any stored thread. */
  readonly missingThread?: ResolvedThread;
}

const getSearchText = memoizeByIdentity(({ brand, code, name }: Searchable) =>
  normalizeText(`${brand} ${code} ${name ?? ''}`),
);

/** Splits `text` into words, also between a recognized brand and its code, as in "dmc310". */
function splitWords(text: string): string[] {
  return text
    .replace(/[a-z]+(?=\d)/gi, (letters) => (findKnownBrand(letters) ? `${letters} ` : letters))
    .trim()
    .split(/\s+/);
}

/**
 * Returns a predicate that requires each word of `query` in the brand, code or name. Commas
 * separate alternatives, as in "310, 321".
 */
export function createTextMatcher(query: string): (item: Searchable) => boolean {
  const alternatives = normalizeText(query)
    .split(',')
    .filter((part) => part.trim() !== '')
    .map(splitWords);
  if (alternatives.length === 0) return () => true;
  return (item) => {
    const searchText = getSearchText(item);
    return alternatives.some((words) => words.every((word) => searchText.includes(word)));
  };
}

/** Reads `query` as an optional leading brand, stored or recognized, followed by a code. */
function resolveQuery(records: Records, query: string): ResolvedThread {
  const words = splitWords(query);
  for (let wordCount = words.length - 1; wordCount > 0; wordCount -= 1) {
    const prefix = normalizeText(words.slice(0, wordCount).join(' '));
    const brand =
      listBrandGroups(records.threads).find((group) => group.brandKey === prefix)?.brand ??
      findKnownBrand(prefix);
    if (brand) return resolveThread(records, brand, words.slice(wordCount).join(' '));
  }
  return resolveThread(records, DEFAULT_BRAND, query);
}

function searchByText(records: Records, threads: readonly Thread[], query: string): SearchResult {
  const resolved = resolveQuery(records, query);
  const exactCodes = [normalizeText(query), normalizeText(resolved.identity.code)];
  const isTextMatch = createTextMatcher(query);
  const exactMatches: Thread[] = [];
  const otherMatches: Thread[] = [];
  for (const thread of threads) {
    if (thread !== resolved.thread && !isTextMatch(thread)) continue;
    if (exactCodes.includes(normalizeText(thread.code))) exactMatches.push(thread);
    else otherMatches.push(thread);
  }
  return {
    threads: exactMatches.concat(otherMatches),
    missingThread: resolved.thread || exactMatches.length > 0 ? undefined : resolved,
  };
}

function searchByColor(threads: readonly Thread[], targetHex: string): SearchResult {
  const target = convertHexToLab(targetHex);
  return {
    threads: sortBy(threads, (thread) => deltaE00(target, getStoredLab(thread))),
    targetHex,
  };
}

/**
 * Searches `threads`, a subset of `records`. "310" is a code and "#310" a color. Six hex digits
 * without "#" are a color only if no text matches them.
 */
export function searchThreads(
  records: Records,
  threads: readonly Thread[],
  input: string,
): SearchResult {
  const query = input.trim();
  if (query === '') return { threads };
  const hex = normalizeHex(query);
  if (hex && query.startsWith('#')) return searchByColor(threads, hex);
  const textResult = searchByText(records, threads, query);
  const isBareHex = hex && query.length === 6 && textResult.threads.length === 0;
  return isBareHex ? searchByColor(threads, hex) : textResult;
}
