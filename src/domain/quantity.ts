import { MAX_SKEINS } from './inputLimits';
import { acceptValue, rejectValue, type Parsed } from './parsing';
import { formatCount, formatNumber } from './textFormat';

/** Multiples of 0.25 are exact in binary floating point, so quantities sum without error. */
export const SKEIN_STEP = 0.25;

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*([1-9]\d*)$/;
const FRACTION_GLYPH_PATTERN = /[¼-¾⅐-⅞]/;
/** Matches "1,000" and "1.250", where the separator may mark thousands or decimals. */
const AMBIGUOUS_SEPARATOR_PATTERN = /^[1-9][.,]\d{3}$/;

function parseNumber(text: string): number | null {
  if (DECIMAL_PATTERN.test(text)) return Number(text.replace(',', '.'));
  const expandedText = text.replace(
    FRACTION_GLYPH_PATTERN,
    (glyph) => ` ${glyph.normalize('NFKC')}`,
  );
  const match = FRACTION_PATTERN.exec(expandedText.trim());
  if (!match) return null;
  const [, whole = '0', numerator, denominator] = match;
  return Number(whole) + Number(numerator) / Number(denominator);
}

export function isSkeinQuantity(value: number): boolean {
  return value >= 0 && value <= MAX_SKEINS && Number.isInteger(value / SKEIN_STEP);
}

/** Parses "1.5", "1,5", "1 1/2" or "1½". Never rounds. */
export function parseSkeins(input: string): Parsed<number> {
  const text = input.trim();
  if (text === '') return rejectValue('Enter a number of skeins, like 2 or 1.5.');
  if (AMBIGUOUS_SEPARATOR_PATTERN.test(text)) {
    const decimal = Number(text.replace(',', '.'));
    return rejectValue(
      `“${text}” could mean ${decimal} or ${text.replace(/\D/, '')}. Write one of those.`,
    );
  }
  if (/^[-−]\s*[\d.,]/.test(text)) return rejectValue(`“${text}” is below zero.`);
  const value = parseNumber(text);
  if (value === null) return rejectValue(`“${text}” is not a number of skeins. Try 2, 1.5 or 1½.`);
  if (value > MAX_SKEINS) {
    return rejectValue(`“${text}” is over the limit of ${formatNumber(MAX_SKEINS)} skeins.`);
  }
  if (!isSkeinQuantity(value)) {
    return rejectValue(`“${text}” is not in quarter skeins. Use steps of 0.25.`);
  }
  return acceptValue(value);
}

export function parsePositiveSkeins(input: string): Parsed<number> {
  const parsed = parseSkeins(input);
  return parsed.ok && parsed.value === 0 ? rejectValue('Enter at least 0.25 skeins.') : parsed;
}

export function formatSkeins(skeins: number): string {
  return formatCount(skeins, 'skein');
}
