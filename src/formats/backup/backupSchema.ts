import * as z from 'zod/mini';

import { normalizeHex } from '../../domain/color/hex';
import { isStorableText, MAX_SKEINS, MAX_TEXT_LENGTHS } from '../../domain/inputLimits';
import { InputError } from '../../domain/parsing';
import { isSkeinQuantity, SKEIN_STEP } from '../../domain/quantity';
import { PROJECT_STATUSES } from '../../domain/records';
import { formatNumber } from '../../domain/textFormat';
import { BACKUP_FORMAT_VERSION } from './formatVersion';

const MAX_ID_LENGTH = 128;
/** Exceeds the longest brand and code after normalization and escaping. */
const MAX_KEY_LENGTH = 1000;

function findTextProblem(text: string, maxLength: number, isRequired: boolean): string | null {
  if (text.length > maxLength) return `expected at most ${formatNumber(maxLength)} characters`;
  if (!isStorableText(text)) return 'contains a character that cannot be saved';
  return isRequired && text.trim() === '' ? 'expected text that is not blank' : null;
}

/** Applies all text rules in one check, because zod's cost per check dominates reading time. */
function createTextSchema(maxLength: number, isRequired: boolean): z.ZodMiniString<string> {
  return z.string('expected text in quotes').check(({ value, issues }) => {
    const message = findTextProblem(value, maxLength, isRequired);
    if (message !== null) issues.push({ code: 'custom', input: value, message });
  });
}

function createRequiredTextSchema(maxLength: number): z.ZodMiniString<string> {
  return createTextSchema(maxLength, true);
}

function createOptionalTextSchema(maxLength: number): z.ZodMiniType<string | null> {
  return z.pipe(
    z.nullish(createTextSchema(maxLength, false)),
    z.transform((text) => (text?.trim() ? text : null)),
  );
}

function createSkeinsSchema(minSkeins: number): z.ZodMiniNumber<number> {
  const range = `from ${minSkeins} to ${formatNumber(MAX_SKEINS)}`;
  const message = `expected a number ${range}, in steps of ${SKEIN_STEP}`;
  return z.number(message).check(({ value, issues }) => {
    const isValid = value >= minSkeins && isSkeinQuantity(value);
    if (!isValid) issues.push({ code: 'custom', input: value, message });
  });
}

const HEX_MESSAGE = 'expected a color like #AA3355';
const hexSchema = z.pipe(
  z.pipe(z.string(HEX_MESSAGE), z.transform(normalizeHex)),
  z.string(HEX_MESSAGE),
);
const idSchema = createRequiredTextSchema(MAX_ID_LENGTH);
const brandSchema = createRequiredTextSchema(MAX_TEXT_LENGTHS.brand);
const codeSchema = createRequiredTextSchema(MAX_TEXT_LENGTHS.code);
const notesSchema = createOptionalTextSchema(MAX_TEXT_LENGTHS.notes);
const timestampSchema = z.iso.datetime({
  offset: true,
  error: 'expected a date and time like 2026-03-14T09:30:00Z',
});
const listSchema = z.array(z.unknown(), 'expected a list');
const RECORD_MESSAGE = 'expected a record in braces';

/** Leaves list items unchecked. They are parsed one by one, so that reading stops at an error. */
export const envelopeSchema = z.object({
  formatVersion: z.literal(BACKUP_FORMAT_VERSION, `expected the number ${BACKUP_FORMAT_VERSION}`),
  exportedAt: timestampSchema,
  threads: listSchema,
  projects: listSchema,
  requirements: listSchema,
  shoppingChecks: listSchema,
});

export const threadSchema = z.object(
  {
    id: idSchema,
    brand: brandSchema,
    code: codeSchema,
    name: createOptionalTextSchema(MAX_TEXT_LENGTHS.name),
    hex: hexSchema,
    ownedSkeins: createSkeinsSchema(0),
    dyeLot: createOptionalTextSchema(MAX_TEXT_LENGTHS.dyeLot),
    notes: notesSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  },
  RECORD_MESSAGE,
);

export const projectSchema = z.object(
  {
    id: idSchema,
    name: createRequiredTextSchema(MAX_TEXT_LENGTHS.name),
    status: z.enum(PROJECT_STATUSES, `expected one of ${PROJECT_STATUSES.join(', ')}`),
    notes: notesSchema,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  },
  RECORD_MESSAGE,
);

export const requirementSchema = z.object(
  {
    id: idSchema,
    projectId: idSchema,
    threadId: createOptionalTextSchema(MAX_ID_LENGTH),
    brand: brandSchema,
    code: codeSchema,
    hex: hexSchema,
    neededSkeins: createSkeinsSchema(SKEIN_STEP),
    reservedSkeins: createSkeinsSchema(0),
    consumedSkeins: createSkeinsSchema(0),
    updatedAt: timestampSchema,
  },
  RECORD_MESSAGE,
);

export const shoppingCheckSchema = z.object(
  {
    key: createRequiredTextSchema(MAX_KEY_LENGTH).check(
      z.includes('|', 'expected a brand and code like dmc|310'),
    ),
    checked: z.boolean('expected true or false'),
    updatedAt: timestampSchema,
  },
  RECORD_MESSAGE,
);

/** The location of a value in a backup, such as `['threads', 3, 'hex']`. */
export type FieldPath = readonly PropertyKey[];

export function createFieldError(path: FieldPath, message: string): InputError {
  return new InputError(`${z.core.toDotPath(path)}: ${message}`);
}

/** Parses `input`, which is located at `path`. Throws an `InputError` for its first issue. */
export function parseValue<Value>(
  schema: z.ZodMiniType<Value>,
  input: unknown,
  path: FieldPath,
): Value {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw issue ? createFieldError([...path, ...issue.path], issue.message) : result.error;
}
