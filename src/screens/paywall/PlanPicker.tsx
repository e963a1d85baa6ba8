import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceTile, ChoiceTileGroup } from '../../components/ChoiceTile';
import { Notice } from '../../components/Notice';
import { usePalette } from '../../context/PaletteContext';
import { capitalizeText } from '../../domain/textFormat';
import type { Plan, Product } from '../../services/billing';
import type { ProductsState } from './useProducts';

const BILLING_PERIODS: Record<Plan, string> = {
  monthly: 'per month',
  yearly: 'per year',
  lifetime: 'once',
};

/** States what `product` charges, and when. */
export function describeCharge({ plan, priceText, trialText }: Product): string {
  const price = `${priceText} ${BILLING_PERIODS[plan]}`;
  if (plan === 'lifetime') return `${price}. It never renews.`;
  return `${trialText ? `${trialText}, then ` : ''}${price}. Renews until you cancel.`;
}

interface PlanPickerProps {
  readonly productsState: ProductsState;
  readonly selectedPlan: Plan | undefined;
  readonly onSelect: (plan: Plan) => void;
  readonly onRetry: () => void;
}

export function PlanPicker({
  productsState,
  selectedPlan,
  onSelect,
  onRetry,
}: PlanPickerProps): ReactNode {
  const palette = usePalette();
  if (productsState.status === 'loading') {
    return (
      <Card>
        <ActivityIndicator aria-label="Loading prices" color={palette.primary} />
        <AppText tone="muted" isCentered>
          Getting prices from the store…
        </AppText>
      </Card>
    );
  }
  if (productsState.status === 'failed') {
    return (
      <>
        <Notice text={productsState.message} isError />
        <Button label="Try again" icon="refresh" variant="soft" onPress={onRetry} />
      </>
    );
  }
  return (
    <ChoiceTileGroup label="Plans">
      {productsState.products.map((product) => (
        <ChoiceTile
          key={product.id}
          label={`${capitalizeText(product.plan)}, ${describeCharge(product)}`}
          isSelected={product.plan === selectedPlan}
          onPress={() => onSelect(product.plan)}
        >
          <AppText variant="chip" tone="muted">
            {capitalizeText(product.plan)}
          </AppText>
          <AppText variant="figure">{product.priceText}</AppText>
          <AppText variant="label" tone="muted">
            {BILLING_PERIODS[product.plan]}
          </AppText>
          {product.trialText ? (
            <AppText variant="tag" tone="success">
              {product.trialText}
            </AppText>
          ) : null}
        </ChoiceTile>
      ))}
    </ChoiceTileGroup>
  );
}
