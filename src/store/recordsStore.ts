import { createStore, type StoreApi } from 'zustand/vanilla';

import { commitChanges } from '../db/records';
import type { Command, CommandContext } from '../domain/command';
import { applyChanges, isEmptyChangeSet, reverseChanges, type ChangeSet } from '../domain/draft';
import type { Records } from '../domain/records';
import { runCommand, type CommandResult } from '../domain/runCommand';
import type { EnqueueWrite } from './writeQueue';

export interface UndoOffer {
  /** User-facing description of the change. */
  readonly description: string;
  readonly changes: ChangeSet;
}

export interface RecordsState {
  readonly records: Records;
  /** The last change, until the next one. */
  readonly undoOffer: UndoOffer | null;
  /**
   * The only write path: runs `command`, commits its changes, then publishes them. Offers Undo if
   * `describeChange` is given. Rejects, with nothing changed, if the commit fails.
   */
  executeCommand<Value>(
    command: Command<Value>,
    describeChange?: (value: Value) => string,
  ): Promise<CommandResult<Value>>;
  /** Returns what `command` would do, without committing it. */
  previewCommand<Value>(
    command: Command<Value>,
    overrides?: Partial<CommandContext>,
  ): CommandResult<Value>;
  undoLastChange(): Promise<void>;
  dismissUndoOffer(): void;
}

export function createRecordsStore(
  initialRecords: Records,
  enqueueWrite: EnqueueWrite,
  createContext: () => CommandContext,
): StoreApi<RecordsState> {
  return createStore<RecordsState>((set, get) => ({
    records: initialRecords,
    undoOffer: null,

    executeCommand(command, describeChange) {
      return enqueueWrite(async (connection) => {
        const result = runCommand(get().records, command, createContext());
        if (!result.ok || isEmptyChangeSet(result.changes)) return result;
        const { records, changes, value } = result;
        const undoOffer = describeChange ? { description: describeChange(value), changes } : null;
        await commitChanges(connection, changes);
        set({ records, undoOffer });
        return result;
      });
    },

    previewCommand(command, overrides) {
      return runCommand(get().records, command, { ...createContext(), ...overrides });
    },

    undoLastChange() {
      const { undoOffer, records } = get();
      return enqueueWrite(async (connection) => {
        // A second tap, or a change queued ahead of this one, has superseded the offer.
        if (!undoOffer || records !== get().records) return;
        const changes = reverseChanges(undoOffer.changes);
        await commitChanges(connection, changes);
        set({ records: applyChanges(records, changes), undoOffer: null });
      });
    },

    dismissUndoOffer: () => set({ undoOffer: null }),
  }));
}
