import { InputError } from '../../domain/parsing';
import { decodeUtf8 } from '../decodeUtf8';

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const OPENING_BRACE = 0x7b;
const CLOSING_BRACE = 0x7d;
/** The bytes of the UTF-8 BOM and of JSON whitespace. */
const PADDING_BYTES = new Set([0xef, 0xbb, 0xbf, 0x20, 0x09, 0x0a, 0x0d]);

export const BACKUP_ADVICE = 'Choose a file that Skeinery made with Export JSON.';

/**
 * Returns whether `bytes` start a JSON object that never closes. Scans bytes rather than text,
 * because a truncated file can end inside a multi-byte character.
 */
function isUnclosedObject(bytes: Uint8Array): boolean {
  if (bytes[0] !== OPENING_BRACE) return false;
  let depth = 0;
  let isInString = false;
  for (let index = 0; index < bytes.length; index += 1) {
    const byte = bytes[index];
    if (byte === BACKSLASH) index += 1;
    else if (byte === QUOTE) isInString = !isInString;
    else if (byte === OPENING_BRACE && !isInString) depth += 1;
    else if (byte === CLOSING_BRACE && !isInString) depth -= 1;
  }
  return depth > 0;
}

/** Parses `bytes` as UTF-8 JSON. Throws an `InputError` that names the cause of a failure. */
export function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(decodeUtf8(bytes));
  } catch (cause) {
    const startIndex = bytes.findIndex((byte) => !PADDING_BYTES.has(byte));
    if (startIndex === -1) throw new InputError(`This file is empty. ${BACKUP_ADVICE}`);
    if (isUnclosedObject(bytes.subarray(startIndex))) {
      throw new InputError(
        'This file is incomplete. It may have been cut short while copying, so copy or export it again.',
        { cause },
      );
    }
    if (cause instanceof InputError) throw cause;
    throw new InputError(`This file is not valid JSON. ${BACKUP_ADVICE}`, { cause });
  }
}
