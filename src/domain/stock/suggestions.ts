import { sortBy } from '../collections';
import type { Records } from '../records';
import { findKnownBrand, KNOWN_BRANDS } from '../reference/brands';
import {
  findReferenceColor,
  listReferenceColors,
  type ReferenceColor,
} from '../reference/referenceColors';
import { normalizeText } from '../threadKey';
import { listBrandGroups } from './groups';
import { getCodeSortKey } from './order';
import { createTextMatcher } from './search';

const MAX_SUGGESTIONS = 8;

/**
 * Suggests brands that contain `text`: the user's own first, then recognized ones. Once `text` is
 * a complete brand, suggests the user's other brands.
 */
export function suggestBrands(records: Records, text: string): string[] {
  const ownBrands = listBrandGroups(records.threads).map((group) => group.brand);
  const unusedBrands = KNOWN_BRANDS.filter((brand) =>
    ownBrands.every((ownBrand) => findKnownBrand(ownBrand) !== brand),
  );
  const allBrands = [...ownBrands, ...unusedBrands];
  const brands = allBrands.includes(text)
    ? ownBrands.filter((brand) => brand !== text)
    : allBrands.filter((brand) => normalizeText(brand).includes(normalizeText(text)));
  return brands.slice(0, MAX_SUGGESTIONS);
}

/**
 * Suggests reference colors of `brand` for `text`: the exact code, then codes that start with it,
 * then other matches of the code or name, the shortest name first.
 */
export function suggestReferenceColors(brand: string, text: string): ReferenceColor[] {
  const query = normalizeText(text);
  if (query === '') return [];
  const knownBrand = findKnownBrand(brand);
  const matches = listReferenceColors()
    .filter((color) => brand.trim() === '' || color.brand === knownBrand)
    .filter(createTextMatcher(query));
  const prefixMatches = matches.filter((color) => normalizeText(color.code).startsWith(query));
  const rankedMatches = new Set([
    findReferenceColor(brand, text),
    ...sortBy(prefixMatches, getCodeSortKey),
    ...sortBy(matches, (color) => color.name.length),
  ]);
  return [...rankedMatches].filter((color) => color !== undefined).slice(0, MAX_SUGGESTIONS);
}
