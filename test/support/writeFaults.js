/**
 * Makes the write statement number `failingIndex`, counted from 0, fail as on a full disk. With
 * `hasAutomaticRollback` the transaction is rolled back first, as SQLite may do for that error.
 * Returns a function that removes the fault and returns the SQL that failed, or null.
 */
export function injectWriteFault(
  connection,
  { failingIndex = 0, hasAutomaticRollback = false } = {},
) {
  const { execAsync, runAsync } = connection;
  let statementCount = 0;
  let failedSql = null;

  const wrapMethod =
    (method) =>
    async (sql, ...parameters) => {
      const shouldFail = statementCount === failingIndex;
      statementCount += 1;
      if (!shouldFail) return method(sql, ...parameters);
      failedSql = sql;
      if (hasAutomaticRollback && sql !== 'BEGIN') await execAsync('ROLLBACK');
      throw new Error('database or disk is full');
    };

  Object.assign(connection, { execAsync: wrapMethod(execAsync), runAsync: wrapMethod(runAsync) });
  return () => {
    Object.assign(connection, { execAsync, runAsync });
    return failedSql;
  };
}
