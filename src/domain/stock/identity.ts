import { listKeyRequirements, type Records, type Thread, type ThreadIdentity } from '../records';
import { findKnownBrand, listBrandSpellings } from '../reference/brands';
import { findReferenceColor, type ReferenceColor } from '../reference/referenceColors';
import { createIdentity, createThreadKey, pickIdentity } from '../threadKey';

/** Everything that the records and the reference tables know of an entered brand and code. */
export interface ResolvedThread {
  /** The stored spelling if there is one, else the canonical spelling. */
  readonly identity: ThreadIdentity;
  readonly thread: Thread | undefined;
  /** The color of the thread, or else of a requirement with the same key. */
  readonly storedHex: string | undefined;
  readonly reference: ReferenceColor | undefined;
}

/** Resolves equivalent spellings, such as "DMC 3" and "dmc 03". The exact key takes precedence. */
export function resolveThread(records: Records, brand: string, code: string): ResolvedThread {
  const reference = findReferenceColor(brand, code);
  const keys = [createThreadKey(brand, code)];
  for (const brandSpelling of listBrandSpellings(brand)) {
    for (const codeSpelling of reference?.codeSpellings ?? [code]) {
      keys.push(createThreadKey(brandSpelling, codeSpelling));
    }
  }
  const storedKey =
    keys.find((key) => records.threadsByKey.has(key)) ??
    keys.find((key) => records.requirementsByKey.has(key)) ??
    '';
  const thread = records.threadsByKey.get(storedKey);
  const storedRecord = thread ?? listKeyRequirements(records, storedKey)[0];
  const identity = storedRecord
    ? pickIdentity(storedRecord)
    : createIdentity(findKnownBrand(brand) ?? brand, reference?.code ?? code);
  return { identity, thread, storedHex: storedRecord?.hex, reference };
}

/** Returns the stored thread's name, or else the reference name. */
export function findThreadName(
  records: Records,
  { key, brand, code }: ThreadIdentity,
): string | null {
  return records.threadsByKey.get(key)?.name ?? findReferenceColor(brand, code)?.name ?? null;
}
