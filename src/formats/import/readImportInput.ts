import { assertFileSize } from '../../domain/inputLimits';
import { InputError } from '../../domain/parsing';
import { decodeUtf8 } from '../decodeUtf8';
import { skipUnownedRows } from './checklist';
import { assertSupportedFile } from './fileTypes';
import type { ImportInput, ImportSource, ReadOptions } from './importSource';
import { readList } from './list/readList';
import { readOxs } from './oxs/readOxs';
import { assertNotAborted } from './slices';
import { detectTable } from './table/detectTable';
import { readTable } from './table/readTable';

const XML_START_PATTERN = /^\s*<(\?xml|!--|!doctype|chart|html)/i;

async function readText(text: string, options: ReadOptions): Promise<ImportSource> {
  if (XML_START_PATTERN.test(text)) return readOxs(text, options);
  const normalizedText = text.replace(/^\uFEFF/, '').replace(/\r\n?/g, '\n');
  const table = detectTable(normalizedText, options);
  const source = await (table ? readTable(table, options) : readList(normalizedText, options));
  if (options.purpose === 'pattern') return source;
  return { ...source, rows: skipUnownedRows(source.rows, normalizedText) };
}

/**
 * Reads a list, a table or an OXS pattern. Rejects with an `InputError` if the whole input is
 * unusable, and with an error named "AbortError" once `options.signal` is aborted.
 */
export async function readImportInput(
  input: ImportInput,
  options: ReadOptions,
): Promise<ImportSource> {
  assertNotAborted(options.signal);
  if (input.kind === 'text') {
    assertFileSize(input.text.length);
    return readText(input.text, options);
  }
  assertFileSize(input.bytes.length);
  assertSupportedFile(input.name, input.bytes);
  const text = decodeUtf8(input.bytes);
  if (!/\S/.test(text)) throw new InputError(`“${input.name}” is empty.`);
  const readSource = /\.oxs$/i.test(input.name) ? readOxs : readText;
  const source = await readSource(text, options);
  return { ...source, title: source.title ?? (input.name.replace(/\.[^.]*$/, '') || null) };
}
