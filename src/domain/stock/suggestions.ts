import type { Records, ThreadIdentity } from '../records';
import { KNOWN_BRANDS } from '../reference/brands';
import { listReferenceColors } from '../reference/referenceColors';
import { normalizeText } from '../threadKey';
import { getBrandKey, listBrandGroups } from './groups';
import { resolveThread } from './identity';
import { createTextMatcher } from './search';

export interface ThreadSuggestion extends ThreadIdentity {
  readonly name: string | null;
  readonly hex: string;
}

const MAX_SUGGESTIONS = 8;

/** Suggests brands that contain `text`: the user's own first, then recognized ones. */
export function suggestBrands(records: Records, text: string): string[] {
  const query = normalizeText(text);
  const groups = listBrandGroups(records.threads);
  const unusedBrands = KNOWN_BRANDS.filter((brand) =>
    groups.every((group) => group.brandKey !== normalizeText(brand)),
  );
  return [...groups.map((group) => group.brand), ...unusedBrands]
    .filter((brand) => brand !== text && normalizeText(brand).includes(query))
    .slice(0, MAX_SUGGESTIONS);
}

/** Suggests reference colors of `brand` whose code or name matches `text`, an exact code first. */
export function suggestReferenceColors(
  records: Records,
  brand: string,
  text: string,
): ThreadSuggestion[] {
  if (text.trim() === '') return [];
  const { identity, reference } = resolveThread(records, brand, text);
  const brandKey = getBrandKey(identity);
  const isTextMatch = createTextMatcher(text);
  const otherMatches = listReferenceColors().filter(
    (color) =>
      color !== reference &&
      (brandKey === '' || getBrandKey(color) === brandKey) &&
      isTextMatch(color),
  );
  return (reference ? [reference, ...otherMatches] : otherMatches).slice(0, MAX_SUGGESTIONS);
}
