import type { ImportRow } from '../../../domain/import/importRow';
import { findKnownBrand } from '../../../domain/reference/brands';
import type { ImportSource, ReadOptions } from '../importSource';
import { readHeading } from '../patternSettings';
import {
  assertRowCount,
  createLineOrigin,
  createSkippedRow,
  NOTE_REASON,
  shortenText,
} from '../rows';
import { processInSlices } from '../slices';
import { isCertainCode, isCodeLike } from '../threadCodes';
import { groupEntries } from './groupEntries';
import { readListEntry } from './readListEntry';
import { tokenizeLine } from './tokenizeLine';

const LINES_PER_SLICE = 1000;
const BULLET_PATTERN = /^(([-*•–·]|\d{1,3}[.)])\s+)?(([☐☑✓✔]|\[[ x]?\])\s+)?/i;
/** Matches a marked whole number without a unit, as in "310: 1,250" and "310 (12)". */
const UNITLESS_COUNT_PATTERN = /\b(\w+) ?[:=(] ?(\d{1,2}[,.]\d{3}|\d+)(?= ?(\)|[,;] |$))/gm;
const INVISIBLE_PATTERN = /[\u200B-\u200F\u2060]/g;
/** Matches a comment, a total, or a line that describes the pattern, such as "Aida, 14 count". */
const NOTE_PATTERN =
  /^(#(?![a-z]?\d)|\/\/|(total|size|fabric|strands|date)\b)|^\D*\d{1,2}[ -]?(count|ct|strands?|colou?rs)\b/i;
/** Matches the label in "Box 2: 310, 321". */
const LABEL_PATTERN = /^[^\d:,;]{2,60}\d{0,2}:/;

/** Returns the start of `line` that lists no thread: all of it, a label, or nothing. */
function findNote(line: string, brand: string): string {
  if (NOTE_PATTERN.test(line)) return line;
  const label = LABEL_PATTERN.exec(line)?.[0] ?? '';
  const firstWord = label.split(/[\s:]+/).find((word) => !findKnownBrand(word));
  // Under an unknown brand, "Onyx: 2" is a code with its count.
  return firstWord && !isCodeLike(firstWord) && findKnownBrand(brand) ? label : '';
}

function findLabelBrand(label: string): string | undefined {
  return label
    .split(/[\s:]+/)
    .map(findKnownBrand)
    .find(Boolean);
}

/** Keeps the colon in "DMC: 310" from marking a quantity. */
function removeBrandColons(line: string): string {
  return line.replace(/\b([a-z]{3,12}) ?:/gi, (text, word: string) =>
    findKnownBrand(word) ? `${word} ` : text,
  );
}

/** If any count in a pattern's list is too large for skeins, labels all of them as stitches. */
function addStitchUnits(text: string): string {
  const hasLargeCount = [...text.matchAll(UNITLESS_COUNT_PATTERN)].some(
    ([, code = '', count = '']) => isCertainCode(code) && count.length >= 3,
  );
  if (!hasLargeCount) return text;
  return text.replace(UNITLESS_COUNT_PATTERN, (entry, code: string) =>
    isCodeLike(code) ? `${entry} stitches` : entry,
  );
}

/** Reads codes that are separated by commas, semicolons, spaces or lines. */
export async function readList(text: string, options: ReadOptions): Promise<ImportSource> {
  const listText = options.purpose === 'pattern' ? addStitchUnits(text) : text;
  const lines = listText.replace(INVISIBLE_PATTERN, '').split('\n');
  const rows: ImportRow[] = [];
  const headingLines: string[] = [];
  let brand = options.defaultBrand;
  let hasCodes = false;

  function readLine(line: string, lineNumber: number): void {
    if (line === '') return;
    const note = findNote(line, brand);
    const previousRowCount = rows.length;
    if (note !== '') {
      rows.push(createSkippedRow(createLineOrigin(lineNumber, note), NOTE_REASON));
    }
    if (note.endsWith(':')) brand = findLabelBrand(note) ?? brand;
    for (const tokens of tokenizeLine(removeBrandColons(line.slice(note.length)))) {
      const segment = groupEntries(tokens, brand);
      const context = {
        lineNumber,
        purpose: options.purpose,
        isAlone: segment.entries.length === 1,
      };
      for (const entry of segment.entries) rows.push(...readListEntry(entry, context));
      brand = segment.brand;
      hasCodes ||= segment.entries.some(({ code }) => code !== '');
    }
    assertRowCount(rows.length);
    if (!hasCodes && rows[previousRowCount]?.kind === 'skipped')
      headingLines.push(shortenText(line));
  }

  await processInSlices(
    { length: lines.length, sliceLength: LINES_PER_SLICE },
    options,
    (start, end) => {
      lines.slice(start, end).forEach((line, offset) => {
        readLine(line.trim().replace(BULLET_PATTERN, ''), start + offset + 1);
      });
    },
  );
  return { rows, columns: null, ...readHeading(headingLines) };
}
