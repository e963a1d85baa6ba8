import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Notice } from '../../components/Notice';
import { useStores } from '../../context/StoresContext';
import { useStatusMessages } from '../../hooks/useStatusMessages';
import { STORE_FAILURE_MESSAGE, useStoreAccount } from '../../hooks/useStoreAccount';
import { useTierStatus } from '../../hooks/useStoreState';
import type { ScreenProps } from '../../navigation/routes';
import type { Plan, Product } from '../../services/billing';
import { describeCharge, PlanPicker } from './PlanPicker';
import { ProBenefitsCard } from './ProBenefitsCard';
import { useProducts } from './useProducts';

const RENEWAL_TERMS =
  'Payment goes to your store account. A subscription renews automatically unless you cancel it, in Manage subscription, at least 24 hours before its period or trial ends. Buying Lifetime does not end a subscription.';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactNode {
  const { entitlementStore } = useStores();
  const tierStatus = useTierStatus();
  const { productsState, reloadProducts } = useProducts();
  const { restorePurchases, manageSubscription } = useStoreAccount();
  const { runTask, showError, showInfo } = useStatusMessages();
  const [plan, setPlan] = useState<Plan>(tierStatus === 'pro' ? 'lifetime' : 'yearly');
  const [purchaseStatus, setPurchaseStatus] = useState<'idle' | 'purchasing' | 'pending'>('idle');

  // Closes once the user gains a product, whether by purchase, restore or a later approval.
  const ownedProduct = useStore(
    entitlementStore,
    (state) => state.tierStatus === 'pro' && (state.cache?.productId ?? 'unknown'),
  );
  const [initialOwnedProduct] = useState(ownedProduct);
  const shouldClose =
    useIsFocused() && ownedProduct !== false && ownedProduct !== initialOwnedProduct;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  const products = productsState.status === 'loaded' ? productsState.products : [];
  const product = products.find((candidate) => candidate.plan === plan) ?? products[0];

  async function buyProduct({ id }: Product): Promise<void> {
    setPurchaseStatus('purchasing');
    const result = await runTask(
      { progressText: 'Waiting for the store…', failureText: STORE_FAILURE_MESSAGE },
      () => entitlementStore.getState().purchaseProduct(id),
    );
    setPurchaseStatus(result?.status === 'pending' ? 'pending' : 'idle');
    if (result?.status === 'refused') showError(result.message);
    if (result?.status === 'purchased') showInfo('Pro is on. Thank you!');
  }

  return (
    <Screen
      title="Skeinery Pro"
      isEditor
      leading={<IconButton label="Close" icon="close" onPress={navigation.goBack} />}
      footer={
        product && (
          <Column gap="sm" shouldFill>
            <AppText variant="caption" isCentered>
              {describeCharge(product)}
            </AppText>
            <Button
              label={product.plan === 'lifetime' ? 'Buy Lifetime' : 'Subscribe'}
              isDisabled={purchaseStatus === 'purchasing' || product.id === ownedProduct}
              onPress={() => buyProduct(product)}
            />
          </Column>
        )
      }
    >
      <ScrollBody>
        {route.params.reason && <Notice icon="lock-closed" text={route.params.reason} />}
        {tierStatus === 'unconfirmed' && (
          <Notice
            icon="cloud-offline-outline"
            text="Connect to confirm your purchase. Pro comes back once the store answers."
          />
        )}
        {purchaseStatus === 'pending' && (
          <Notice
            icon="time-outline"
            text="Your purchase is pending. Pro turns on as soon as it is approved."
          />
        )}
        <ProBenefitsCard />
        <PlanPicker
          productsState={productsState}
          selectedPlan={product?.plan}
          onSelect={setPlan}
          onRetry={reloadProducts}
        />
        <AppText variant="label" tone="muted" isCentered>
          {RENEWAL_TERMS}
        </AppText>
        <Row shouldWrap>
          <Button
            label="Restore purchases"
            variant="soft"
            isCompact
            shouldGrow
            onPress={restorePurchases}
          />
          <Button
            label="Manage subscription"
            variant="soft"
            isCompact
            shouldGrow
            onPress={manageSubscription}
          />
          <Button
            label="Privacy"
            variant="plain"
            isCompact
            shouldGrow
            onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
          />
          <Button
            label="Terms"
            variant="plain"
            isCompact
            shouldGrow
            onPress={() => navigation.navigate('Legal', { document: 'terms' })}
          />
        </Row>
      </ScrollBody>
    </Screen>
  );
}
