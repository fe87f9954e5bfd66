import type { ResultAsync } from 'neverthrow';

import type { StoreFailure } from '../failure';

export type ProductId = 'premium' | 'tipSmall' | 'tipLarge';

export interface Product {
  id: ProductId;
  /** As the store words it, in the buyer's currency. */
  price: string;
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending';

/** The app store's till. */
export interface Billing {
  getProducts(): ResultAsync<Product[], StoreFailure>;
  purchase(id: ProductId): ResultAsync<PurchaseOutcome, StoreFailure>;
  /** Syncs with the store, which may ask to sign in, then as `isEntitled`. */
  restore(): ResultAsync<boolean, StoreFailure>;
  /** Whether the receipt holds an unlock that has not been refunded. */
  isEntitled(): ResultAsync<boolean, StoreFailure>;
}
