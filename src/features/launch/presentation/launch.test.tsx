import { fireEvent, screen } from '@testing-library/react-native';
import { err, ok } from 'neverthrow';

import { SECOND } from '@contract/uk-time';

import { southOf } from '../../../../dev/stand-ins/south-of';
import { createFakeServices } from '../../../../test/support/fake-services';
import {
  advanceTime,
  flushPendingWork,
  renderApp,
} from '../../../../test/support/render-app';
import { resolveAfter } from '../../../../test/support/resolve-after';

function createServicesWithSlowFix() {
  const services = createFakeServices();
  services.locator.currentFix = () =>
    resolveAfter(5 * SECOND, ok(southOf('SLO', 100)));
  return services;
}

async function waitForFix() {
  await advanceTime(5 * SECOND);
  await flushPendingWork();
}

describe('with a recent position and a slow fix', () => {
  beforeEach(async () => {
    const services = createServicesWithSlowFix();
    services.locator.lastKnown = async () => southOf('RDG', 100);
    await renderApp(services);
  });

  test('opens the recent position’s board at once', () => {
    expect(screen).toHavePathname('/board/RDG');
  });

  test('replaces the board when the fix arrives', async () => {
    await waitForFix();
    expect(screen).toHavePathname('/board/SLO');
  });

  test('keeps the board after a touch', async () => {
    fireEvent(screen.getByText('Reading'), 'touchStart');
    await waitForFix();
    expect(screen).toHavePathname('/board/RDG');
  });
});

test('a late fix does not replace a screen that the user opened', async () => {
  await renderApp(createServicesWithSlowFix());
  await advanceTime(SECOND);
  fireEvent.press(screen.getByLabelText('Settings'));
  await flushPendingWork();
  await waitForFix();

  expect(screen).toHavePathname('/settings');
});

test('a touch between the fix and the navigation still opens the board', async () => {
  const services = createServicesWithSlowFix();
  const { getBoard } = services.rail;
  // The prefetch runs after the fix and before the navigation.
  jest.spyOn(services.rail, 'getBoard').mockImplementationOnce((request) => {
    fireEvent(screen.getByText('Finding your nearest station'), 'touchStart');
    return getBoard(request);
  });
  await renderApp(services);
  await advanceTime(SECOND);
  await waitForFix();

  expect(screen).toHavePathname('/board/SLO');
});

test('the 10 s timeout starts when the permission prompt is answered', async () => {
  const services = createServicesWithSlowFix();
  services.locator.requestAccess = () => resolveAfter(20 * SECOND, ok());
  await renderApp(services);
  await advanceTime(20 * SECOND);
  await waitForFix();

  expect(screen).toHavePathname('/board/SLO');
});

test('a denied permission offers the system settings', async () => {
  const services = createFakeServices();
  services.locator.requestAccess = async () => err({ kind: 'locationDenied' });
  await renderApp(services);

  expect(screen.getByText('Open Settings')).toBeOnTheScreen();
});

test.each(['handoff', 'systemSearch'])(
  'a cold-start link from %s takes priority',
  async (source) => {
    const services = createFakeServices();
    services[source] = {
      publish: jest.fn(),
      replace: jest.fn(),
      onLink(listener) {
        listener('app://board/OXF');
        return jest.fn();
      },
    };
    await renderApp(services);

    expect(screen).toHavePathname('/board/OXF');
  },
);
