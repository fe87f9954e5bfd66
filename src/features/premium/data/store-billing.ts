import { ResultAsync } from 'neverthrow';

import type { StoreFailure } from '@/core/failure';
import type { Billing, Product, ProductId } from '@/core/services/billing';
import { nativeBilling } from '@modules/billing';

/** The same in both stores. On Android, `.tip.` marks a consumable. */
const STORE_IDS: Record<ProductId, string> = {
  premium: 'uk.amberdue.app.premium',
  tipSmall: 'uk.amberdue.app.tip.small',
  tipLarge: 'uk.amberdue.app.tip.large',
};

function fromStore<T>(answer: Promise<T>): ResultAsync<T, StoreFailure> {
  return ResultAsync.fromPromise(answer, () => ({ kind: 'storeUnreachable' }));
}

async function listProducts(): Promise<Product[]> {
  const prices = await nativeBilling.getPrices(Object.values(STORE_IDS));
  const products = (Object.keys(STORE_IDS) as ProductId[]).flatMap((id) => {
    const price = prices[STORE_IDS[id]];
    return price ? [{ id, price }] : [];
  });
  if (products.length === 0) throw new Error('The store lists no products.');
  return products;
}

async function ownsPremium(): Promise<boolean> {
  if (await nativeBilling.owns(STORE_IDS.premium)) return true;
  // That answer came from a record on the device, which may be empty only
  // because the store is out of reach. A "no" counts once the store replies.
  await listProducts();
  return false;
}

/** The platform's own store, or null in a build that is set to sell nothing. */
export function createStoreBilling(): Billing | null {
  if (process.env.EXPO_PUBLIC_BILLING === 'none') return null;
  return {
    getProducts: () => fromStore(listProducts()),
    purchase: (id) => fromStore(nativeBilling.purchase(STORE_IDS[id])),
    restore: () => fromStore(nativeBilling.sync().then(ownsPremium)),
    isEntitled: () => fromStore(ownsPremium()),
  };
}
