import type { ImportRow } from '../../domain/import/importRow';
import { findKnownBrand } from '../../domain/reference/brands';
import { NOT_OWNED_REASON, parseOwnership } from './ownership';
import { createLineOrigin, createSkippedRow } from './rows';

const UNCHECKED_BOX_PATTERN = /^\s*([-*] )?(☐|\[ ?\]) /;
/** Matches "Need:" at the start of a line, and "Need" alone on a line or in a row of cells. */
const HEADING_PATTERN = /^\s*([a-z][a-z '’]{2,30}\d{0,2})(:|[,;\t]*$)/i;

/** Returns the locations of lines with an unchecked box, or under a heading such as "To buy". */
function findUnownedLocations(text: string): Set<string> {
  const locations = new Set<string>();
  let isSectionOwned = true;
  for (const [index, line] of text.split('\n').entries()) {
    const [, heading, terminator] = HEADING_PATTERN.exec(line) ?? [];
    if (heading && !findKnownBrand(heading)) {
      // Any other label ends the section. A bare word does not, because it may be a code.
      isSectionOwned = parseOwnership(heading.trim()) ?? (terminator === ':' || isSectionOwned);
    }
    if (!isSectionOwned || UNCHECKED_BOX_PATTERN.test(line)) {
      locations.add(createLineOrigin(index + 1, line).location);
    }
  }
  return locations;
}

/** Skips the rows that `text`, their source, marks as not owned by a checkbox or a heading. */
export function skipUnownedRows(rows: readonly ImportRow[], text: string): ImportRow[] {
  const unownedLocations = findUnownedLocations(text);
  return rows.map((row) =>
    row.kind === 'thread' && unownedLocations.has(row.location)
      ? createSkippedRow({ location: row.location, sourceText: row.sourceText }, NOT_OWNED_REASON)
      : row,
  );
}
