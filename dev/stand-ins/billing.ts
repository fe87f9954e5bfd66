import { err, ok, ResultAsync } from 'neverthrow';

import type { StoreFailure } from '@/core/failure';
import type { Billing, Product } from '@/core/services/billing';

import { readSwitches, setSwitches, type Switches } from '../switches/switches';

const PRODUCTS: Product[] = [
  { id: 'premium', price: '£4.99' },
  { id: 'tipSmall', price: '£0.99' },
  { id: 'tipLarge', price: '£2.99' },
];

const OUTCOMES = {
  Succeeds: 'purchased',
  Cancels: 'cancelled',
  'Stays pending': 'pending',
} as const;

const UNREACHABLE: StoreFailure = { kind: 'storeUnreachable' };

function reachStore(): ResultAsync<Switches, StoreFailure> {
  return ResultAsync.fromSafePromise(readSwitches()).andThen((all) =>
    all.receipt === 'Unreachable' ? err(UNREACHABLE) : ok(all),
  );
}

const isEntitled: Billing['isEntitled'] = () =>
  reachStore().map(({ receipt }) => receipt === 'Premium');

/** A store that does what the dev switches say. */
export const standInBilling: Billing = {
  getProducts: () => reachStore().map(() => PRODUCTS),
  purchase: (id) =>
    reachStore().andThen(({ purchase }) => {
      if (purchase === 'Fails') return err(UNREACHABLE);
      if (purchase === 'Succeeds' && id === 'premium') {
        void setSwitches({ receipt: 'Premium' });
      }
      return ok(OUTCOMES[purchase]);
    }),
  restore: isEntitled,
  isEntitled,
};
