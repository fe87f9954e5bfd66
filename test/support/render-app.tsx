import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { ServicesContext } from '@/core/services/services-context';

import { SAMPLE_TIME } from './sample-trains';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));

const FLUSH_ROUND_COUNT = 6;

export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs pending work. Effects only run between rounds, and may schedule more. */
export async function flushPendingWork() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round++) await advanceTime(1);
}

/** Renders the whole app on `services`, with fake timers. */
export async function renderApp(services, { path = '/', width = 390 } = {}) {
  jest.useFakeTimers({ now: SAMPLE_TIME });
  Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
  renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  await flushPendingWork();
}

export function getRowLabels() {
  return screen
    .queryAllByLabelText(/^\d\d:\d\d /)
    .map(({ props }) => props.accessibilityLabel);
}
