import type { Connection } from '../db/connection';

/** Runs `task` with the connection after every earlier task has settled. */
export type EnqueueWrite = <Result>(
  task: (connection: Connection) => Promise<Result>,
) => Promise<Result>;

export function createWriteQueue(connection: Connection): EnqueueWrite {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(() => task(connection));
    tail = result.catch(() => undefined);
    return result;
  };
}
