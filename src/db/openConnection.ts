import { openDatabaseAsync } from 'expo-sqlite';

import type { Connection } from './connection';

const DATABASE_FILE_NAME = 'skeinery.db';

export function openConnection(): Promise<Connection> {
  return openDatabaseAsync(DATABASE_FILE_NAME);
}
