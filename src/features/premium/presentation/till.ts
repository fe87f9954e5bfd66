import type { ResultAsync } from 'neverthrow';
import uuid from 'react-native-uuid';
import { createStore, type StoreApi } from 'zustand';

import type { StoreFailure } from '@/core/failure';
import { t } from '@/core/l10n';
import { explain, notify } from '@/core/notify';
import type { Billing, ProductId } from '@/core/services/billing';
import { perApp } from '@/core/services/per-app';
import { toIso } from '@contract/uk-time';

import { entitlementOf } from '../data/entitlement-store';
import { tipsOf } from '../data/tips-store';

export interface TillState {
  /** Empty until the store has answered. */
  prices: Partial<Record<ProductId, string>>;
  isBusy: boolean;
}

export interface Till {
  store: StoreApi<TillState>;
  loadPrices: () => void;
  buy: (id: ProductId) => Promise<void>;
  restore: () => Promise<void>;
  /** Checks the receipt quietly. An unreachable store changes nothing. */
  verify: () => Promise<void>;
}

export const tillOf = perApp((services): Till => {
  const { billing } = services;
  const store = createStore<TillState>(() => ({ prices: {}, isBusy: false }));
  let verdicts = 0;

  function setPremium(premium: boolean): void {
    verdicts += 1;
    const lastVerifiedAt = toIso(Date.now());
    void entitlementOf(services).update((held) => ({
      ...held,
      premium,
      lastVerifiedAt,
    }));
  }

  function deliver(id: ProductId): void {
    notify(t(id === 'premium' ? 'premium.unlocked' : 'premium.tipped'));
    if (id === 'premium') return setPremium(true);
    const tip = {
      id: uuid.v4(),
      size: id === 'tipSmall' ? 'small' : 'large',
      purchasedAt: toIso(Date.now()),
    } as const;
    void tipsOf(services).update((tips) => [...tips, tip]);
  }

  async function ask<Answer>(
    question: (billing: Billing) => ResultAsync<Answer, StoreFailure>,
    onAnswer: (answer: Answer) => void,
  ): Promise<void> {
    if (!billing) return notify(t('premium.noStore'));
    if (store.getState().isBusy) return;
    store.setState({ isBusy: true });
    await question(billing).match(onAnswer, (failure) => {
      const { title, advice } = explain(failure);
      notify(`${title}. ${advice}`);
    });
    store.setState({ isBusy: false });
  }

  return {
    store,
    loadPrices: () =>
      void billing?.getProducts().map((products) => {
        const prices = products.map(({ id, price }) => [id, price]);
        store.setState({ prices: Object.fromEntries(prices) });
      }),
    buy: (id) =>
      ask(
        (shop) => shop.purchase(id),
        (outcome) => {
          if (outcome === 'purchased') deliver(id);
          if (outcome === 'pending') notify(t('premium.pending'));
        },
      ),
    restore: () =>
      ask(
        (shop) => shop.restore(),
        (found) => {
          setPremium(found);
          notify(t(found ? 'premium.restored' : 'premium.nothingToRestore'));
        },
      ),
    async verify() {
      const before = verdicts;
      // A receipt that was read before a purchase must not undo it.
      await billing?.isEntitled().map((premium) => {
        if (verdicts === before) setPremium(premium);
      });
    },
  };
});
