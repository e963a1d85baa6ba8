import type { EntitlementCache } from '../domain/entitlement';
import type { Connection } from './connection';

export async function readEntitlementCache(
  connection: Connection,
): Promise<EntitlementCache | null> {
  const row = await connection.getFirstAsync<Omit<EntitlementCache, 'isPro'> & { isPro: number }>(
    'SELECT isPro, productId, expiresAt, checkedAt FROM entitlementCache',
  );
  return row && { ...row, isPro: row.isPro === 1 };
}

export async function writeEntitlementCache(
  connection: Connection,
  cache: EntitlementCache,
): Promise<void> {
  await connection.runAsync(
    'REPLACE INTO entitlementCache (id, isPro, productId, expiresAt, checkedAt) VALUES (1, ?, ?, ?, ?)',
    [cache.isPro, cache.productId, cache.expiresAt, cache.checkedAt],
  );
}
