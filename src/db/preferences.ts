import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import type { Connection } from './connection';

export async function readPreferences(connection: Connection): Promise<Preferences> {
  const row = await connection.getFirstAsync<{ json: string }>('SELECT json FROM preferences');
  return { ...DEFAULT_PREFERENCES, ...(JSON.parse(row?.json ?? '{}') as Partial<Preferences>) };
}

export async function writePreferences(
  connection: Connection,
  preferences: Preferences,
): Promise<void> {
  await connection.runAsync('REPLACE INTO preferences (id, json) VALUES (1, ?)', [
    JSON.stringify(preferences),
  ]);
}
