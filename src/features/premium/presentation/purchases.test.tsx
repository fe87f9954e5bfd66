import { fireEvent, screen } from '@testing-library/react-native';
import { okAsync, ResultAsync } from 'neverthrow';

import { MINUTE } from '@contract/uk-time';

import { createFakeServices } from '../../../../test/support/fake-services';
import {
  advanceTime,
  flushPendingWork,
  getRowLabels,
  renderApp,
} from '../../../../test/support/render-app';
import { resolveAfter } from '../../../../test/support/resolve-after';

/** The receipt check returns false after a minute, and a restore succeeds. */
function createServicesWithSlowStore() {
  const billing = {
    getProducts: () => okAsync([]),
    isEntitled: () => ResultAsync.fromSafePromise(resolveAfter(MINUTE, false)),
    restore: () => okAsync(true),
  };
  return { ...createFakeServices(), billing };
}

test('the receipt check does not delay the board', async () => {
  await renderApp(createServicesWithSlowStore());

  expect(getRowLabels()).toHaveLength(2);
});

describe('a restored purchase', () => {
  beforeEach(async () => {
    await renderApp(createServicesWithSlowStore(), { path: '/settings' });
    fireEvent.press(screen.getByText('Restore purchases'));
    await flushPendingWork();
  });

  test('unlocks premium', () => {
    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
  });

  test('is not undone by an earlier receipt check', async () => {
    await advanceTime(MINUTE);

    expect(screen.getByText('Unlocked')).toBeOnTheScreen();
  });
});
