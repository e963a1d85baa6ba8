import { sumBy } from '../../../domain/collections';
import { normalizeHex } from '../../../domain/color/hex';
import { findKnownBrand } from '../../../domain/reference/brands';
import { DEFAULT_ESTIMATE_SETTINGS } from '../../../domain/skeinEstimate';
import { parseStrandCount } from '../patternSettings';
import { splitKnownBrand } from '../threadCodes';
import type { PaletteItem } from './parseChart';
import type { Attributes } from './stitchTally';

export interface PaletteThread {
  readonly brand: string;
  /** Empty if the file names none. */
  readonly code: string;
  readonly name: string;
  readonly hex: string | null;
  /** This thread's fraction of the entry's strands: 1 unless the entry is a blend. */
  readonly share: number;
}

const BLEND_MARK = '[+]';

/** Splits a `number` attribute into brand and code at its last run of spaces. */
function splitNumber(number: string, defaultBrand: string): { brand: string; code: string } {
  const words = number.trim().split(/\s+/);
  const lastWord = words.pop() ?? '';
  const label = splitKnownBrand(findKnownBrand(lastWord) ? '' : lastWord);
  const brand = words.join(' ') || (label.brand ?? defaultBrand);
  return { brand: findKnownBrand(brand) ?? brand, code: label.code };
}

function listParts({ attributes, blends }: PaletteItem): readonly Attributes[] {
  if (blends.length > 0) return blends;
  const { number = '', name = '', color, blendcolor } = attributes;
  if (!number.includes(BLEND_MARK)) return [attributes];
  const numbers = (name.includes(BLEND_MARK) ? name : number).split(BLEND_MARK);
  return numbers.map((partNumber, index) => ({
    number: partNumber,
    color: [color, blendcolor][index],
  }));
}

/** Returns the strands in the needle for an entry's crosses, over all the parts of a blend. */
export function countStrands({ attributes, blends }: PaletteItem): number {
  const partCounts = blends.map((blend) => parseStrandCount(blend.strands) ?? 0);
  if (partCounts.length > 0 && !partCounts.includes(0)) return sumBy(partCounts, (count) => count);
  return parseStrandCount(attributes.strands) ?? DEFAULT_ESTIMATE_SETTINGS.strandCount;
}

export function listPaletteThreads(item: PaletteItem, defaultBrand: string): PaletteThread[] {
  const parts = listParts(item);
  const getWeight = (part: Attributes): number => parseStrandCount(part.strands) ?? 1;
  const totalWeight = sumBy(parts, getWeight);
  return parts.map((part) => ({
    ...splitNumber(part.number ?? '', defaultBrand),
    name: part.name?.trim() ?? '',
    hex: normalizeHex(part.color ?? ''),
    share: getWeight(part) / totalWeight,
  }));
}
