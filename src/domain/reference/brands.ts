import { normalizeText } from '../threadKey';

export const DEFAULT_BRAND = 'DMC';

/** Brands that Skeinery recognizes in input, each with its alternative spellings. */
const BRAND_ALIASES: Readonly<Record<string, readonly string[]>> = {
  DMC: [],
  Anchor: ['ANC'],
  Cosmo: [],
  CXC: [],
  Kreinik: [],
  Madeira: [],
  Olympus: [],
  Presencia: [],
  Sulky: [],
  Sullivans: [],
  Valdani: [],
};

export const KNOWN_BRANDS: readonly string[] = Object.keys(BRAND_ALIASES);

const BRANDS_BY_SPELLING = new Map(
  Object.entries(BRAND_ALIASES).flatMap(([brand, aliases]) =>
    [brand, ...aliases].map((spelling) => [normalizeText(spelling), brand] as const),
  ),
);

/** Returns the canonical name of a recognized brand, such as "Anchor" for "anc". */
export function findKnownBrand(text: string): string | undefined {
  return BRANDS_BY_SPELLING.get(normalizeText(text));
}

/** Returns every spelling of `text`'s brand, the canonical one first. */
export function listBrandSpellings(text: string): readonly string[] {
  const brand = findKnownBrand(text);
  return brand === undefined ? [text] : [brand, ...(BRAND_ALIASES[brand] ?? [])];
}
