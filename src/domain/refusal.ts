type RefusalDetails =
  | { readonly kind: 'duplicateThread'; readonly threadId: string }
  | { readonly kind: 'ownedBelowReserved'; readonly excessSkeins: number }
  | {
      readonly kind:
        | 'freeLimit'
        | 'invalidQuantity'
        | 'missingRecord'
        | 'projectFinished'
        | 'renameNeedsChoice'
        | 'threadConsumed'
        | 'threadReserved';
    };

/** Why a command made no change. `message` is user-facing. */
export type Refusal = RefusalDetails & { readonly message: string };

/** Aborts a command. `runCommand` catches it and returns `refusal`. */
export class RefusalError extends Error {
  override readonly name = 'RefusalError';
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusal.message);
    this.refusal = refusal;
  }
}

export function refuseQuantity(message: string): never {
  throw new RefusalError({ kind: 'invalidQuantity', message });
}

/** Returns the record with `id`, or refuses if an earlier command deleted it. */
export function requireRecord<Value>(map: ReadonlyMap<string, Value>, id: string): Value {
  const record = map.get(id);
  if (record !== undefined) return record;
  throw new RefusalError({ kind: 'missingRecord', message: 'That has already been deleted.' });
}
