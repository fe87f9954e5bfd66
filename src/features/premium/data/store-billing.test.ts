import { err, ok } from 'neverthrow';

import { nativeBilling } from '@modules/billing';

import { createStoreBilling } from './store-billing';

jest.mock('@modules/billing', () => ({
  nativeBilling: {
    getPrices: jest.fn(),
    purchase: jest.fn(),
    sync: jest.fn(),
    owns: jest.fn(),
  },
}));

const store = jest.mocked(nativeBilling);
const billing = createStoreBilling();
const unreachable = err({ kind: 'storeUnreachable' });

beforeEach(() => {
  jest.resetAllMocks();
  store.sync.mockResolvedValue();
  store.owns.mockResolvedValue(false);
  store.getPrices.mockResolvedValue({
    'uk.amberdue.app.tip.large': '£4.99',
    'uk.amberdue.app.premium': '£3.99',
  });
});

afterEach(() => delete process.env.EXPO_PUBLIC_BILLING);

test('lists what the store sells, in our order and at its prices', async () => {
  expect(await billing.getProducts()).toEqual(
    ok([
      { id: 'premium', price: '£3.99' },
      { id: 'tipLarge', price: '£4.99' },
    ]),
  );
});

test.each(['purchased', 'cancelled', 'pending'])(
  'passes on a purchase that is %s',
  async (outcome) => {
    store.purchase.mockResolvedValue(outcome);
    expect(await billing.purchase('tipSmall')).toEqual(ok(outcome));
    expect(store.purchase).toHaveBeenCalledWith('uk.amberdue.app.tip.small');
  },
);

test('a purchase that the store rejects is a failure', async () => {
  store.purchase.mockRejectedValue(new Error('offline'));
  expect(await billing.purchase('premium')).toEqual(unreachable);
});

test('an unlock on the device counts with the store out of reach', async () => {
  store.owns.mockImplementation(async (id) => id === 'uk.amberdue.app.premium');
  store.getPrices.mockRejectedValue(new Error('offline'));
  expect(await billing.isEntitled()).toEqual(ok(true));
});

test('a missing unlock counts only once the store has replied', async () => {
  expect(await billing.isEntitled()).toEqual(ok(false));

  store.getPrices.mockRejectedValue(new Error('offline'));
  expect(await billing.isEntitled()).toEqual(unreachable);

  store.getPrices.mockResolvedValue({});
  expect(await billing.isEntitled()).toEqual(unreachable);
});

test('only a restore syncs, and it reads the receipt afterwards', async () => {
  store.sync.mockImplementation(async () => {
    store.owns.mockResolvedValue(true);
  });
  expect(await billing.isEntitled()).toEqual(ok(false));
  expect(await billing.restore()).toEqual(ok(true));
});

test('a restore that cannot sync is a failure', async () => {
  store.sync.mockRejectedValue(new Error('offline'));
  expect(await billing.restore()).toEqual(unreachable);
});

test('a build can be set to have no store', () => {
  process.env.EXPO_PUBLIC_BILLING = 'none';
  expect(createStoreBilling()).toBeNull();
});
