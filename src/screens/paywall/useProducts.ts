import { useEffect, useState } from 'react';

import { useStores } from '../../context/StoresContext';
import { getUserMessage } from '../../hooks/useStatusMessages';
import { STORE_FAILURE_MESSAGE } from '../../hooks/useStoreAccount';
import type { Product } from '../../services/billing';
import { applyBillingTimeout } from '../../store/billingTimeout';

const PRODUCTS_TIMEOUT_MS = 12_000;

export type ProductsState =
  | { readonly status: 'loading' }
  | { readonly status: 'loaded'; readonly products: readonly Product[] }
  | { readonly status: 'failed'; readonly message: string };

export function useProducts(): { productsState: ProductsState; reloadProducts: () => void } {
  const { billing } = useStores().services;
  const [productsState, setProductsState] = useState<ProductsState>({ status: 'loading' });
  const isLoading = productsState.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    applyBillingTimeout(billing.getProducts(), PRODUCTS_TIMEOUT_MS).then(
      (products) => setProductsState({ status: 'loaded', products }),
      (error: unknown) =>
        setProductsState({
          status: 'failed',
          message: getUserMessage(error, STORE_FAILURE_MESSAGE),
        }),
    );
  }, [billing, isLoading]);

  return { productsState, reloadProducts: () => setProductsState({ status: 'loading' }) };
}
