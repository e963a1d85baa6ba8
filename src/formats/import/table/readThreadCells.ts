import type { ImportRow } from '../../../domain/import/importRow';
import { acceptValue, rejectValue, type Parsed } from '../../../domain/parsing';
import { parseSkeins } from '../../../domain/quantity';
import { findKnownBrand } from '../../../domain/reference/brands';
import { parseStitchCount } from '../../../domain/skeinEstimate';
import type { ColumnRole, ReadOptions } from '../importSource';
import { NOT_OWNED_REASON, parseOwnership } from '../ownership';
import { createUsage, parseStrandCount } from '../patternSettings';
import {
  createSkippedRow,
  createThreadRow,
  NO_CODE_REASON,
  quoteText,
  shortenText,
  UNSTATED_AMOUNT,
  UNUSED_REASON,
  type Amount,
  type RowOrigin,
} from '../rows';
import { isCodeLike, splitKnownBrand } from '../threadCodes';
import { parseChannels, parseCodeCell, parseColor, removeUnit } from './cellValues';

/** One thread's cells. A role is absent if the table has no values for it. */
export type ThreadCells = Partial<Record<ColumnRole, string>>;

export interface CellContext {
  readonly purpose: ReadOptions['purpose'];
  readonly defaultBrand: string;
  readonly commonStrandCount: number | null;
  /** True for Skeinery's own export, whose brands and codes are taken as written. */
  readonly isVerbatim: boolean;
}

interface Identity {
  readonly brand: string;
  readonly code: string;
  readonly name: string;
}

function readSkeins(cell: string): Parsed<Amount> {
  const skeins = parseSkeins(shortenText(removeUnit(cell)));
  return skeins.ok ? acceptValue({ skeins: skeins.value, usage: null }) : skeins;
}

function readStockAmount({ status, skeins }: ThreadCells): Parsed<Amount> {
  if (status) {
    const isOwned = /^\d+$/.test(status) ? Number(status) > 0 : parseOwnership(status);
    if (isOwned === null) return rejectValue(`${quoteText(status)} does not say if you own it.`);
    if (!isOwned) return rejectValue(NOT_OWNED_REASON);
  }
  if (skeins) {
    const isOwned = parseOwnership(skeins);
    if (isOwned === null) return readSkeins(skeins);
    return isOwned ? acceptValue(UNSTATED_AMOUNT) : rejectValue(NOT_OWNED_REASON);
  }
  // A checklist of a brand's whole range leaves the threads that are not owned blank.
  if (skeins === '' && !status) return rejectValue('Its count is blank, so you may not own it.');
  if (status === '') return rejectValue('It is not marked as owned.');
  return acceptValue(UNSTATED_AMOUNT);
}

function readPatternAmount(cells: ThreadCells, commonStrandCount: number | null): Parsed<Amount> {
  const { skeins, stitches, strands } = cells;
  if (skeins === undefined && stitches === undefined) return acceptValue(UNSTATED_AMOUNT);
  const amount = skeins ? readSkeins(skeins) : rejectValue('It has no skeins or stitches.');
  if (amount.ok && amount.value.skeins !== 0) return amount;
  if (!stitches) return amount.ok ? rejectValue(UNUSED_REASON) : amount;

  const stitchCount = parseStitchCount(shortenText(removeUnit(stitches).replace(/[.,]00?$/, '')));
  if (!stitchCount.ok) return stitchCount;
  if (stitchCount.value === 0) return rejectValue(UNUSED_REASON);
  const usage = createUsage(stitchCount.value, parseStrandCount(strands), commonStrandCount);
  return acceptValue({ skeins: null, usage });
}

function readIdentity(cells: ThreadCells, context: CellContext): Identity {
  const { brand: brandCell = '', code: codeCell = '', name = '' } = cells;
  if (context.isVerbatim) return { brand: brandCell || context.defaultBrand, code: codeCell, name };
  const label = splitKnownBrand(codeCell.normalize('NFKC'));
  const knownBrand = findKnownBrand(brandCell.normalize('NFKC').replace(/[.®]$/, ''));
  const brand = knownBrand ?? (brandCell || label.brand || context.defaultBrand);
  const parsedCell = parseCodeCell(label.code, brand);
  return { brand, code: parsedCell.code, name: name || parsedCell.name };
}

export function readThreadCells(
  cells: ThreadCells,
  origin: RowOrigin,
  context: CellContext,
): ImportRow {
  const { brand, code, name } = readIdentity(cells, context);
  const { red = '', green = '', blue = '', dyeLot, notes } = cells;
  const hex = parseColor(cells.hex ?? '') ?? parseChannels(red, green, blue);
  if (code === '') return createSkippedRow(origin, NO_CODE_REASON);
  // A row that states its own brand or color may have any code. Otherwise it may be a subheading.
  if (!cells.brand && hex === null && findKnownBrand(brand) && !isCodeLike(code)) {
    return createSkippedRow(origin, `${quoteText(code)} is not a thread code.`);
  }
  const amount =
    context.purpose === 'stock'
      ? readStockAmount(cells)
      : readPatternAmount(cells, context.commonStrandCount);
  if (!amount.ok) return createSkippedRow(origin, amount.message);
  return createThreadRow(origin, { brand, code, name, hex, dyeLot, notes, ...amount.value });
}
