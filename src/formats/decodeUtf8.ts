import { InputError } from '../domain/parsing';

/** Decodes `bytes` and drops a leading BOM. Throws an `InputError` if they are not valid UTF-8. */
export function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new InputError(
      'This file is not UTF-8 text. Save it as UTF-8 (“CSV UTF-8” in Excel) and try again.',
      { cause },
    );
  }
}
