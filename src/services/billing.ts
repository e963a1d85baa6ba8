import type { Entitlement } from '../domain/entitlement';

export const PLANS = ['monthly', 'yearly', 'lifetime'] as const;
export type Plan = (typeof PLANS)[number];

export const PRODUCT_IDS: Readonly<Record<Plan, string>> = {
  monthly: 'app.skeinery.pro.monthly',
  yearly: 'app.skeinery.pro.yearly',
  lifetime: 'app.skeinery.pro.lifetime',
};

export function findPlan(productId: string | null): Plan | undefined {
  return PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

export interface Product {
  readonly id: string;
  readonly plan: Plan;
  /** The store's localized price string for one billing period. */
  readonly priceText: string;
  readonly currency: string;
  /** Describes the free trial, such as "7 days free". Null unless the user is eligible. */
  readonly trialText: string | null;
}

export type PurchaseResult =
  | { readonly status: 'purchased'; readonly entitlement: Entitlement }
  | { readonly status: 'canceled' }
  | { readonly status: 'pending' }
  | { readonly status: 'refused'; readonly message: string };

/**
 * - `unreachable`: the store did not answer, and a retry may succeed.
 * - `unavailable`: this build or device has no billing.
 * - `refused`: the store answered with an error.
 * - `canceled`: the user dismissed the store's sign-in prompt.
 */
export type BillingErrorReason = 'unreachable' | 'unavailable' | 'refused' | 'canceled';

/** `message` is user-facing. */
export class BillingError extends Error {
  override readonly name = 'BillingError';
  readonly reason: BillingErrorReason;

  constructor(reason: BillingErrorReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

/** Every call rejects with a `BillingError` on failure. A failure never resolves as Free. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports changes outside a call, such as an approved pending purchase. Returns an unsubscribe function. */
  subscribeToEntitlement(listener: (entitlement: Entitlement) => void): () => void;
  openSubscriptionManagement(): Promise<void>;
}
