import { PLANS, PRODUCT_IDS } from '../src/services/billing';
import { STORE_MODES, type LocalBillingState } from './localBilling';
import type { SampleOptions } from './sampleData';

export interface LaunchOptions {
  readonly billingState: Partial<LocalBillingState>;
  readonly isPhotoAccessDenied: boolean;
  readonly isPanelVisible: boolean;
  readonly sample: SampleOptions | null;
}

function parseProductId(value: string): string | null {
  if (value === '0') return null;
  return PRODUCT_IDS[PLANS.find((plan) => plan === value) ?? 'lifetime'];
}

/** Parses the query parameters that docs/development.md lists. */
export function parseLaunchOptions(queryString: string): LaunchOptions {
  const parameters = new URLSearchParams(queryString);
  const getNumber = (name: string): number | undefined =>
    parameters.has(name) ? Number(parameters.get(name)) : undefined;
  const pro = parameters.get('pro');
  const threadCount = getNumber('sample');

  return {
    billingState: {
      mode: STORE_MODES.find((mode) => mode === parameters.get('store')) ?? 'normal',
      hasTrial: parameters.get('trial') !== '0',
      ...(pro !== null && { ownedProductId: parseProductId(pro) }),
    },
    isPhotoAccessDenied: parameters.get('photos') === 'denied',
    isPanelVisible: parameters.get('panel') !== '0',
    sample: threadCount
      ? { threadCount, projectCount: getNumber('projects'), seed: getNumber('seed') }
      : null,
  };
}
