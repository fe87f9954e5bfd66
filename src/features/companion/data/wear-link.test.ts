import { setImmediate as settle } from 'node:timers/promises';

import { AppState } from 'react-native';

import { dataLayer } from '@modules/wear-link';

import { createWearPhoneLink, createWearWatchLink } from './wear-link';

function mockEvents() {
  return jest
    .requireActual('../../../../test/support/native-events')
    .nativeEvents();
}
jest.mock('react-native', () => ({ AppState: mockEvents() }));
jest.mock('@modules/wear-link', () => ({
  dataLayer: { ...mockEvents(), read: jest.fn(), write: jest.fn() },
}));

const onPhone = createWearWatchLink();
const onWatch = createWearPhoneLink();
let items, heard;

beforeEach(() => {
  items = {};
  heard = jest.fn();
  AppState.reset();
  dataLayer.reset();
  dataLayer.read.mockImplementation(async (path) => items[path] ?? []);
  dataLayer.write.mockImplementation(async (path, value) => {
    items[path] = [value];
    dataLayer.emit('onChange', { path });
  });
});

test('the watch hears the stored snapshot and each later one', async () => {
  await onPhone.publishSnapshot('one');
  onWatch.onSnapshot(heard);
  await onWatch.reportFirstUse('2025-03-01T08:00:00Z');
  await onPhone.publishSnapshot('two');
  await settle();
  expect(heard.mock.calls).toEqual([['one'], ['two']]);
});

test("the watch takes the newest of two phones' snapshots", async () => {
  items['/snapshot'] = ['old phone', 'new phone'];
  onWatch.onSnapshot(heard);
  await settle();
  expect(heard.mock.calls).toEqual([['new phone']]);
});

test('the phone hears of a first use', async () => {
  onPhone.onFirstUse(heard);
  await onWatch.reportFirstUse('2025-03-01T08:00:00Z');
  await settle();
  expect(heard.mock.calls).toEqual([['2025-03-01T08:00:00Z']]);
});

test('a return to the foreground catches up with every watch', async () => {
  onPhone.onFirstUse(heard);
  items['/first-use'] = ['round watch', 'square watch'];
  AppState.emit('change', 'active');
  await settle();
  expect(heard.mock.calls).toEqual([['round watch'], ['square watch']]);
});

test('a stopped listener hears nothing, even from a read under way', async () => {
  await onPhone.publishSnapshot('one');
  onWatch.onSnapshot(heard)();
  await onPhone.publishSnapshot('two');
  await settle();
  expect(heard).not.toHaveBeenCalled();
});

test('a phone with no Wear OS services hears nothing', async () => {
  dataLayer.read.mockRejectedValue(new Error('API unavailable'));
  onPhone.onFirstUse(heard);
  await settle();
  expect(heard).not.toHaveBeenCalled();
});
