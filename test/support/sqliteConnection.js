import { readFileSync } from 'node:fs';

import initSqlJs from 'sql.js/dist/sql-wasm.js';

let sqlJsPromise;

function loadSqlJs() {
  sqlJsPromise ??= initSqlJs({
    wasmBinary: readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
  });
  return sqlJsPromise;
}

/** Accepts an array or variadic values, and binds booleans as 0 or 1 and undefined as NULL. */
function normalizeParameters(parameters) {
  return parameters
    .flat()
    .map((value) => (typeof value === 'boolean' ? Number(value) : (value ?? null)));
}

/**
 * Opens real SQLite, empty or from the database file `bytes`, behind the asynchronous API of
 * expo-sqlite. As there, nothing prevents two transactions from overlapping.
 */
export async function createSqliteConnection(bytes) {
  const { Database } = await loadSqlJs();
  const database = new Database(bytes && Uint8Array.from(bytes));

  function executeStatement(sql, parameters) {
    const statement = database.prepare(sql);
    try {
      statement.bind(normalizeParameters(parameters));
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  const connection = {
    async execAsync(sql) {
      database.exec(sql);
    },

    async runAsync(sql, ...parameters) {
      executeStatement(sql, parameters);
      const resultSql = 'SELECT last_insert_rowid() AS lastInsertRowId, changes() AS changes';
      return executeStatement(resultSql, [])[0];
    },

    async getFirstAsync(sql, ...parameters) {
      return executeStatement(sql, parameters)[0] ?? null;
    },

    async getAllAsync(sql, ...parameters) {
      return executeStatement(sql, parameters);
    },

    /** As in expo-sqlite, the error of a failed ROLLBACK replaces the original error. */
    async withTransactionAsync(task) {
      let isCommitted = false;
      try {
        await connection.execAsync('BEGIN');
        await task();
        await connection.execAsync('COMMIT');
        isCommitted = true;
      } finally {
        if (!isCommitted) await connection.execAsync('ROLLBACK');
      }
    },

    async serializeAsync() {
      return database.export();
    },

    async closeAsync() {
      database.close();
    },
  };
  return connection;
}
