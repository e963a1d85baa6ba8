import { parseHex } from './color/hex';
import { isStorableText, MAX_TEXT_LENGTHS } from './inputLimits';
import { acceptValue, rejectValue, type Parsed } from './parsing';
import { parsePositiveSkeins, parseSkeins } from './quantity';
import {
  PROJECT_STATUSES,
  type Project,
  type ProjectStatus,
  type Requirement,
  type Thread,
} from './records';
import { formatNumber } from './textFormat';

/** One parser for each typed field of `Input`. */
export type FieldParsers<Input> = {
  readonly [Name in keyof Input]: (text: string) => Parsed<Input[Name]>;
};

export type ThreadInput = Pick<
  Thread,
  'brand' | 'code' | 'name' | 'hex' | 'ownedSkeins' | 'dyeLot' | 'notes'
>;
export type ProjectInput = Pick<Project, 'name' | 'status' | 'notes'>;
export type RequirementInput = Pick<Requirement, 'brand' | 'code' | 'hex' | 'neededSkeins'>;

type TextFieldName = keyof typeof MAX_TEXT_LENGTHS;

function parseOptionalText(input: string, fieldName: TextFieldName): Parsed<string | null> {
  const text = input.trim();
  const maxLength = MAX_TEXT_LENGTHS[fieldName];
  if (text.length > maxLength)
    return rejectValue(`Use at most ${formatNumber(maxLength)} characters.`);
  if (!isStorableText(text)) return rejectValue('This has a character that can’t be saved.');
  return acceptValue(text === '' ? null : text);
}

function parseRequiredText(input: string, fieldName: TextFieldName): Parsed<string> {
  const parsed = parseOptionalText(input, fieldName);
  if (!parsed.ok) return parsed;
  return parsed.value === null ? rejectValue(`Enter a ${fieldName}.`) : acceptValue(parsed.value);
}

function parseProjectStatus(text: string): Parsed<ProjectStatus> {
  const status = PROJECT_STATUSES.find((candidate) => candidate === text);
  return status ? acceptValue(status) : rejectValue('Choose a status.');
}

export const THREAD_FIELDS: FieldParsers<ThreadInput> = {
  brand: (text) => parseRequiredText(text, 'brand'),
  code: (text) => parseRequiredText(text, 'code'),
  name: (text) => parseOptionalText(text, 'name'),
  hex: parseHex,
  ownedSkeins: parseSkeins,
  dyeLot: (text) => parseOptionalText(text, 'dyeLot'),
  notes: (text) => parseOptionalText(text, 'notes'),
};

export const PROJECT_FIELDS: FieldParsers<ProjectInput> = {
  name: (text) => parseRequiredText(text, 'name'),
  status: parseProjectStatus,
  notes: THREAD_FIELDS.notes,
};

export const REQUIREMENT_FIELDS: FieldParsers<RequirementInput> = {
  brand: THREAD_FIELDS.brand,
  code: THREAD_FIELDS.code,
  hex: parseHex,
  neededSkeins: parsePositiveSkeins,
};
