/** The result of parsing user input. `message` is user-facing. */
export type Parsed<Value> = { ok: true; value: Value } | { ok: false; message: string };

export function acceptValue<Value>(value: Value): Parsed<Value> {
  return { ok: true, value };
}

export function rejectValue(message: string): Parsed<never> {
  return { ok: false, message };
}

/** Rejects a whole input, such as a file. `message` is user-facing and names the cause. */
export class InputError extends Error {
  override readonly name = 'InputError';
}
