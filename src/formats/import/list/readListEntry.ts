import type { ImportRow } from '../../../domain/import/importRow';
import { acceptValue, rejectValue, type Parsed } from '../../../domain/parsing';
import { parseSkeins } from '../../../domain/quantity';
import { findKnownBrand } from '../../../domain/reference/brands';
import { findReferenceColor } from '../../../domain/reference/referenceColors';
import { parseStitchCount } from '../../../domain/skeinEstimate';
import type { ReadOptions } from '../importSource';
import { NOT_OWNED_REASON, parseOwnership } from '../ownership';
import { createUsage } from '../patternSettings';
import {
  createLineOrigin,
  createSkippedRow,
  createThreadRow,
  quoteText,
  UNSTATED_AMOUNT,
  UNUSED_REASON,
  type Amount,
} from '../rows';
import { isSmallNumber } from '../threadCodes';
import { isInReferenceName, type ListEntry } from './groupEntries';
import type { QuantityToken } from './tokenizeLine';

interface EntryContext {
  readonly lineNumber: number;
  readonly purpose: ReadOptions['purpose'];
  /** Whether the entry has its segment to itself, which makes its words a name. */
  readonly isAlone: boolean;
}

function readSkeins({ number, unit, text }: QuantityToken): Parsed<number> {
  const [whole, fraction] = number.split(',');
  if (unit === null && fraction !== undefined && whole !== '0' && !text.startsWith('(')) {
    return rejectValue(
      `“${number}” could be ${whole}.${fraction} skeins, or two separate numbers. Write ${whole}.${fraction}, or put a space after the comma.`,
    );
  }
  if (unit === null && /^\d{3,}$/.test(number)) {
    return rejectValue(
      `“${number}” could be a code or a count. For a count, write “${number} skeins”.`,
    );
  }
  return parseSkeins(number);
}

function readStitches({ number }: QuantityToken): Parsed<number> {
  return number.includes(' ')
    ? rejectValue(`“${number}” could be one number or two. Remove the space, or put a dash in it.`)
    : parseStitchCount(number);
}

function readAmount({ quantities }: ListEntry, purpose: ReadOptions['purpose']): Parsed<Amount> {
  const [quantity] = quantities;
  if (quantity === undefined) return acceptValue(UNSTATED_AMOUNT);
  if (quantities.length > 1) return rejectValue('It has more than one count. Keep one.');
  const isStitches = quantity.unit === 'stitches';
  if (isStitches && purpose === 'stock')
    return rejectValue('Stock is counted in skeins, not stitches.');
  const count = isStitches ? readStitches(quantity) : readSkeins(quantity);
  if (!count.ok) return count;
  if (count.value === 0 && purpose === 'pattern') return rejectValue(UNUSED_REASON);
  return acceptValue(
    isStitches
      ? { skeins: null, usage: createUsage(count.value) }
      : { skeins: count.value, usage: null },
  );
}

function findProblem(entry: ListEntry): string | null {
  const { brand, code, nameWords } = entry;
  const strayNumber = nameWords.find((word) => /[\d¼-¾]/.test(word));
  if (code === '' && nameWords.length > 0 && (findKnownBrand(brand) || strayNumber)) {
    return 'This does not start with a thread code.';
  }
  if (entry.problem !== null) return entry.problem;
  if (strayNumber) return `${quoteText(strayNumber)} is not a code, or a count like x2.`;
  if (nameWords.some((word) => /^skeins?$/i.test(word))) {
    return 'Write the count in digits, like x2 or x0.5.';
  }
  if (/^\d+-\d+$/.test(code) && findKnownBrand(brand)) {
    return 'This could be a range or a count. List each code, or write a count like x2.';
  }
  const hasOtherName =
    nameWords.length > 0 && !nameWords.some((word) => isInReferenceName(entry, word));
  if (hasOtherName && isSmallNumber(code) && findReferenceColor(brand, code)) {
    return `“${code}” could be a code or a count. For ${brand} ${code}, write the code alone.`;
  }
  return null;
}

export function readListEntry(entry: ListEntry, context: EntryContext): ImportRow[] {
  const { brand, code, tokens } = entry;
  const origin = createLineOrigin(context.lineNumber, tokens.map(({ text }) => text).join(' '));
  const problem = findProblem(entry);
  if (problem !== null) return [createSkippedRow(origin, problem)];
  const amount = readAmount(entry, context.purpose);
  if (!amount.ok) return [createSkippedRow(origin, amount.message)];

  const words = entry.nameWords.join(' ');
  if (context.purpose === 'stock' && parseOwnership(words) === false) {
    return [createSkippedRow(origin, NOT_OWNED_REASON)];
  }
  // Hand dyers, whose brands are not in the known list, use words as codes.
  if (code === '') return [createThreadRow(origin, { brand, code: words, ...amount.value })];
  if (context.isAlone || words === '') {
    const name = parseOwnership(words) === null ? words : null;
    return [createThreadRow(origin, { brand, code, name, ...amount.value })];
  }
  return [
    createThreadRow(origin, { brand, code, ...amount.value }),
    createSkippedRow(
      createLineOrigin(context.lineNumber, words),
      'This looks like a name or a note. If it is a code, put a comma before it.',
    ),
  ];
}
