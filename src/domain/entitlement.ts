export interface Entitlement {
  readonly isPro: boolean;
  readonly productId: string | null;
  /** ISO 8601. Null for Lifetime, and where the store reports no expiry. */
  readonly expiresAt: string | null;
}

export interface EntitlementCache extends Entitlement {
  readonly checkedAt: string;
}

/** `unconfirmed` is a cached Pro that has expired without a newer answer from the store. */
export type TierStatus = 'free' | 'pro' | 'unconfirmed';

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

export function getCachedTierStatus(cache: EntitlementCache | null, nowMs: number): TierStatus {
  if (!cache?.isPro) return 'free';
  const validUntilMs =
    cache.expiresAt === null
      ? Date.parse(cache.checkedAt) + CACHE_LIFETIME_MS
      : Date.parse(cache.expiresAt);
  return nowMs < validUntilMs ? 'pro' : 'unconfirmed';
}
