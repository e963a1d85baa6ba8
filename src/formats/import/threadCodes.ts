import { findKnownBrand } from '../../domain/reference/brands';
import { findReferenceColor, REFERENCE_TABLES } from '../../domain/reference/referenceColors';

/** Matches "310", "B5200", "002HL" and "150-3". */
const CODE_PATTERN = /^[a-z]{0,5}-?\d{1,8}(-?[a-z]{1,3}|-\d{1,5})?$/i;
/** DMC's codes 01 to 35 overlap with everyday skein counts. */
const MAX_SMALL_NUMBER = 35;

/** Splits a recognized brand off the start of `label`, and drops a "#" before the code. */
export function splitKnownBrand(label: string): { brand: string | undefined; code: string } {
  const [prefix = '', firstWord = ''] = /^([a-z]+)(?![a-z])[\s#:-]*(?=.)/i.exec(label) ?? [];
  const brand = firstWord === '' ? undefined : findKnownBrand(firstWord);
  return { brand, code: brand ? label.slice(prefix.length) : label.replace(/^#(?=\w+$)/, '') };
}

/** Tests whether any reference table has the code in `label`. */
function isReferenceCode(label: string): boolean {
  const { code } = splitKnownBrand(label);
  return REFERENCE_TABLES.some(({ brand }) => findReferenceColor(brand, code) !== undefined);
}

/** Tests whether `label` has the form of one thread code, with or without its brand. */
export function isCodeLike(label: string): boolean {
  return CODE_PATTERN.test(splitKnownBrand(label).code) || isReferenceCode(label);
}

/** Tests whether `text` is a number that is as likely to be a skein count as a code. */
export function isSmallNumber(text: string): boolean {
  return (
    /^[\d.,/ ¼-¾]+$/.test(text) &&
    !/\d{3}/.test(text) &&
    (parseInt(text, 10) || 0) <= MAX_SMALL_NUMBER
  );
}

/** Tests for a reference code that is too large to be a skein count. */
export function isCertainCode(label: string): boolean {
  return !isSmallNumber(label) && isReferenceCode(label);
}

export function mayContainCode(text: string): boolean {
  return /\d/.test(text) || text.split(' ').every(isReferenceCode);
}
