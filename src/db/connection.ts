import type { SQLiteDatabase } from 'expo-sqlite';

/**
 * The subset of expo-sqlite that the app calls. Overlapping transactions on one connection are not
 * atomic, so every write must go through the store's write queue.
 */
export type Connection = Pick<
  SQLiteDatabase,
  'execAsync' | 'runAsync' | 'getFirstAsync' | 'withTransactionAsync'
>;
