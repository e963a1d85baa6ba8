import type { Records } from '../records';
import { findKnownBrand, KNOWN_BRANDS } from '../reference/brands';
import {
  findReferenceColor,
  listReferenceColors,
  type ReferenceColor,
} from '../reference/referenceColors';
import { normalizeText } from '../threadKey';
import { listBrandGroups } from './groups';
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

/** Suggests reference colors of `brand` whose code or name matches `text`, an exact code first. */
export function suggestReferenceColors(brand: string, text: string): ReferenceColor[] {
  if (text.trim() === '') return [];
  const exactMatch = findReferenceColor(brand, text);
  const knownBrand = findKnownBrand(brand);
  const isTextMatch = createTextMatcher(text);
  const otherMatches = listReferenceColors().filter(
    (color) =>
      color !== exactMatch &&
      (brand.trim() === '' || color.brand === knownBrand) &&
      isTextMatch(color),
  );
  return (exactMatch ? [exactMatch, ...otherMatches] : otherMatches).slice(0, MAX_SUGGESTIONS);
}
