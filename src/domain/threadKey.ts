import type { ThreadIdentity } from './records';

export function normalizeText(text: string): string {
  return text.trim().normalize('NFC').toLowerCase();
}

function encodeKeyPart(text: string): string {
  return normalizeText(text).replace(/[\\|]/g, '\\$&');
}

/** Returns the uniqueness key of a thread. Escaping keeps ("A|B", "C") apart from ("A", "B|C"). */
export function createThreadKey(brand: string, code: string): string {
  return `${encodeKeyPart(brand)}|${encodeKeyPart(code)}`;
}

export function createIdentity(brand: string, code: string): ThreadIdentity {
  return { key: createThreadKey(brand, code), brand: brand.trim(), code: code.trim() };
}

export function pickIdentity({ key, brand, code }: ThreadIdentity): ThreadIdentity {
  return { key, brand, code };
}

export function formatThreadLabel({ brand, code }: { brand: string; code: string }): string {
  return `${brand} ${code}`;
}
