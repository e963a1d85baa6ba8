import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout/Flex';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { RecordCount } from '../../components/RecordCount';
import { useStores } from '../../context/StoresContext';
import type { Entitlement } from '../../domain/entitlement';
import { FREE_LIMITS, LIMITED_KINDS } from '../../domain/freeLimits';
import { capitalizeText } from '../../domain/textFormat';
import { formatCalendarDay } from '../../formats/dates';
import { useStoreAccount } from '../../hooks/useStoreAccount';
import { useRecords } from '../../hooks/useStoreState';
import { findPlan, PRODUCT_IDS } from '../../services/billing';
import { SettingsRow } from './SettingsRow';

function describeEntitlement({ productId, expiresAt }: Entitlement): string {
  const plan = findPlan(productId);
  const planText = plan ? `${capitalizeText(plan)} plan` : 'Active';
  return expiresAt ? `${planText}, through ${formatCalendarDay(expiresAt)}` : planText;
}

function FreeUsage(): ReactNode {
  const records = useRecords();
  return LIMITED_KINDS.map((kind) => (
    <Column key={kind} gap="xs">
      <RecordCount kind={kind} count={records[kind].size} />
      <ProgressBar
        label={`Free ${kind} used`}
        percent={(100 * records[kind].size) / FREE_LIMITS[kind]}
      />
    </Column>
  ));
}

export function TierCard(): ReactNode {
  const navigation = useNavigation();
  const { tierStatus, cache, refusalMessage } = useStore(useStores().entitlementStore);
  const { restorePurchases, manageSubscription } = useStoreAccount();
  const isPro = tierStatus === 'pro';
  const openPaywall = (): void => navigation.navigate('Paywall', {});

  return (
    <Card
      title={isPro ? 'You are on Pro' : 'You are on Free'}
      icon={isPro ? 'ribbon' : 'ribbon-outline'}
    >
      {tierStatus === 'unconfirmed' && (
        <Notice
          icon="cloud-offline-outline"
          text="Connect to confirm your purchase. Your records stay viewable and editable."
        />
      )}
      {refusalMessage && <Notice text={`Your plan couldn’t be checked. ${refusalMessage}`} />}
      {isPro && cache && <AppText tone="muted">{describeEntitlement(cache)}</AppText>}
      {!isPro && <FreeUsage />}
      {!isPro && <Button label="Upgrade to Pro" onPress={openPaywall} />}
      {isPro && cache?.productId !== PRODUCT_IDS.lifetime && (
        <SettingsRow label="See plans" icon="pricetags-outline" onPress={openPaywall} />
      )}
      <SettingsRow label="Manage subscription" icon="card-outline" onPress={manageSubscription} />
      <SettingsRow label="Restore purchases" icon="refresh" onPress={restorePurchases} />
    </Card>
  );
}
