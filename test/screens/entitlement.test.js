import { createLocalBilling } from '../../dev/localBilling';
import { PRODUCT_IDS } from '../../src/services/billing';
import { changeAppState, findHeading, openTab } from './support/actions';
import { renderApp } from './support/renderApp';

const FREE = { ownedProductId: null };
const PRO = { ownedProductId: PRODUCT_IDS.lifetime };

async function openSettings(billingState) {
  const { billing } = await renderApp({ billing: createLocalBilling(billingState) });
  await openTab('Settings');
  await findHeading(billingState.ownedProductId ? 'You are on Pro' : 'You are on Free');
  return billing;
}

async function changeBillingInBackground(billing, billingState) {
  await changeAppState('background');
  billing.stateStore.setState(billingState);
  await changeAppState('active');
}

test('resuming picks up a purchase made elsewhere', async () => {
  await changeBillingInBackground(await openSettings(FREE), PRO);
  expect(await findHeading('You are on Pro')).toBeVisible();
});

test('resuming picks up a refund', async () => {
  await changeBillingInBackground(await openSettings(PRO), FREE);
  expect(await findHeading('You are on Free')).toBeVisible();
});

test('resuming while the store is unreachable keeps Pro', async () => {
  await changeBillingInBackground(await openSettings(PRO), { ...FREE, mode: 'unreachable' });
  expect(await findHeading('You are on Pro')).toBeVisible();
});
