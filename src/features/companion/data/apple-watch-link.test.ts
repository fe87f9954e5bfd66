import { AppState } from 'react-native';
import {
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import { createAppleWatchLink } from './apple-watch-link';

function mockEvents() {
  return jest
    .requireActual('../../../../test/support/native-events')
    .nativeEvents();
}
jest.mock('react-native', () => ({ AppState: mockEvents() }));
jest.mock('react-native-watch-connectivity', () => ({
  updateApplicationContext: jest.fn(),
  watchEvents: mockEvents(),
}));

let canSend, context, link;

/** As the library does it: the watch's context replaces the phone's. */
function hearFromWatch(received) {
  context = received;
  watchEvents.emit('application-context', received);
}

beforeEach(() => {
  jest.useFakeTimers();
  AppState.reset();
  watchEvents.reset();
  canSend = true;
  context = null;
  updateApplicationContext.mockImplementation((sent) => {
    if (canSend) context = sent;
    else watchEvents.emit('application-context-error', { context: sent });
  });
  link = createAppleWatchLink();
});

test('sends nothing until there is a snapshot', async () => {
  watchEvents.emit('reachability', true);
  expect(context).toBeNull();
  await link.publishSnapshot('one');
  expect(context).toEqual({ snapshot: 'one' });
});

test('the newest snapshot arrives after a late activation', async () => {
  canSend = false;
  await link.publishSnapshot('one');
  await link.publishSnapshot('two');
  canSend = true;
  jest.runAllTimers();
  expect(context).toEqual({ snapshot: 'two' });
});

test.each([
  ['the watch app is installed', () => watchEvents.emit('installed', true)],
  ['the watch app opens', () => watchEvents.emit('reachability', true)],
  ['the phone app returns', () => AppState.emit('change', 'active')],
])('with no watch it gives up, until %s', async (_, happen) => {
  canSend = false;
  await link.publishSnapshot('one');
  jest.advanceTimersByTime(60_000);
  expect(jest.getTimerCount()).toBe(0);

  canSend = true;
  happen();
  expect(context).toEqual({ snapshot: 'one' });
});

test("the watch's answer does not cost the snapshot", async () => {
  await link.publishSnapshot('one');
  hearFromWatch({ firstUsedAt: '2025-03-01T08:00:00Z' });
  expect(context).toEqual({ snapshot: 'one' });
});

test('reports a first use from before and after subscribing', () => {
  const heard = jest.fn();
  hearFromWatch({ firstUsedAt: 'before' });
  const stop = link.onFirstUse(heard);
  hearFromWatch({ firstUsedAt: 7 });
  hearFromWatch({ firstUsedAt: 'after' });
  stop();
  hearFromWatch({ firstUsedAt: 'too late' });
  expect(heard.mock.calls).toEqual([['before'], ['after']]);
});
