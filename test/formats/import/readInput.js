import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readImportInput } from '../../../src/formats/import/readImportInput';

const DEFAULT_OPTIONS = { defaultBrand: 'DMC', purpose: 'stock' };

export const AS_PATTERN = { purpose: 'pattern' };

export function loadSample(name) {
  return readFileSync(path.join(__dirname, '../../fixtures/samples', name));
}

export function readText(text, options) {
  return readImportInput({ kind: 'text', text }, { ...DEFAULT_OPTIONS, ...options });
}

export function readFile(name, content, options) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return readImportInput({ kind: 'file', name, bytes }, { ...DEFAULT_OPTIONS, ...options });
}

export function listThreads({ rows }) {
  return rows.filter(({ kind }) => kind === 'thread');
}

export function listSkipped({ rows }) {
  return rows.filter(({ kind }) => kind === 'skipped');
}

/** Formats each thread row as "DMC 310", "DMC 310 x2" or "DMC 310 400 crosses". */
export function summarizeThreads(source) {
  return listThreads(source).map(({ brand, code, skeins, usage }) =>
    [brand, code, skeins !== null && `x${skeins}`, usage && `${usage.crossCount} crosses`]
      .filter(Boolean)
      .join(' '),
  );
}

export function matchSkippedRow(reason) {
  return expect.objectContaining({ kind: 'skipped', reason: expect.stringMatching(reason) });
}

export function matchInputError(message) {
  return { name: 'InputError', message: expect.stringMatching(message) };
}
