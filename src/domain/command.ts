import { Draft } from './draft';
import type { Records, Requirement, Thread } from './records';

/** The inputs that would otherwise make a command impure. */
export interface CommandContext {
  /** ISO 8601. */
  readonly now: string;
  readonly isPro: boolean;
  readonly createId: () => string;
}

export class CommandDraft extends Draft {
  readonly context: CommandContext;

  constructor(base: Records, context: CommandContext) {
    super(base);
    this.context = context;
  }

  /** Applies `patch` and sets `updatedAt`, unless `patch` changes nothing. */
  patchThread(thread: Thread, patch: Partial<Thread>): void {
    if (isNoOpPatch(thread, patch)) return;
    this.putThread({ ...thread, ...patch, updatedAt: this.context.now });
  }

  /** Applies `patch` and sets `updatedAt`, unless `patch` changes nothing. */
  patchRequirement(requirement: Requirement, patch: Partial<Requirement>): void {
    if (isNoOpPatch(requirement, patch)) return;
    this.putRequirement({ ...requirement, ...patch, updatedAt: this.context.now });
  }
}

/** Writes to `draft`, or throws a `RefusalError`. Only `runCommand` calls a command. */
export type Command<Value = void> = (draft: CommandDraft) => Value;

export function isNoOpPatch<Value extends object>(value: Value, patch: Partial<Value>): boolean {
  return (Object.keys(patch) as (keyof Value)[]).every((name) => patch[name] === value[name]);
}
