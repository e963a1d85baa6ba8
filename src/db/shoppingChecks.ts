import type { ShoppingCheck } from '../domain/records';
import { defineTable, type Table } from './table';

const table = defineTable<ShoppingCheck>('shoppingChecks', ['key', 'checked', 'updatedAt']);

export const shoppingChecksTable: Table<ShoppingCheck> = {
  ...table,
  async readAll(connection) {
    // SQLite returns booleans as 0 and 1.
    const rows = await table.readAll(connection);
    return rows.map((row) => ({ ...row, checked: Boolean(row.checked) }));
  },
};
