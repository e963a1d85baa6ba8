import type { Connection } from './connection';

type ColumnValue = string | number | boolean | null;

export interface Table<Row> {
  readAll(connection: Connection): Promise<Row[]>;
  insertRows(connection: Connection, rows: readonly Row[]): Promise<void>;
  deleteRows(connection: Connection, rows: readonly Row[]): Promise<void>;
}

/** Batching is about ten times faster than one statement per row. */
const ROWS_PER_STATEMENT = 500;

function* splitIntoBatches<Row>(rows: readonly Row[]): Generator<readonly Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
  }
}

function repeatWithCommas(text: string, count: number): string {
  return Array<string>(count).fill(text).join(',');
}

/** Defines a table whose `columns` are named like the fields of `Row`. The first is the primary key. */
export function defineTable<Row extends Record<keyof Row, ColumnValue>>(
  tableName: string,
  columns: readonly [keyof Row & string, ...(keyof Row & string)[]],
): Table<Row> {
  const [primaryKey] = columns;
  const rowPlaceholders = `(${repeatWithCommas('?', columns.length)})`;
  const jsonFields = columns.map((column) => `'${column}', ${column}`).join(', ');

  return {
    async readAll(connection) {
      // One JSON value crosses the native boundary much faster than one value per cell.
      const result = await connection.getFirstAsync<{ json: string }>(
        `SELECT json_group_array(json_object(${jsonFields})) AS json FROM ${tableName}`,
      );
      if (!result) throw new Error(`Aggregate query on table ${tableName} returned no row`);
      return JSON.parse(result.json) as Row[];
    },

    async insertRows(connection, rows) {
      for (const batch of splitIntoBatches(rows)) {
        await connection.runAsync(
          `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES ${repeatWithCommas(rowPlaceholders, batch.length)}`,
          batch.flatMap((row) => columns.map((column) => row[column])),
        );
      }
    },

    async deleteRows(connection, rows) {
      for (const batch of splitIntoBatches(rows)) {
        await connection.runAsync(
          `DELETE FROM ${tableName} WHERE ${primaryKey} IN (${repeatWithCommas('?', batch.length)})`,
          batch.map((row) => row[primaryKey]),
        );
      }
    },
  };
}
