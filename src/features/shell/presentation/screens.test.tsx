import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { createFakeServices } from '../../../../test/support/fake-services';
import {
  flushPendingWork,
  getRowLabels,
  renderApp,
} from '../../../../test/support/render-app';
import { ACTIVE_TRIAL } from '../../../../test/support/stored-values';

test.each([
  ['phone', 390],
  ['tablet', 1180],
  ['watch', 208],
])('a launch at %s width shows the nearest board', async (_name, width) => {
  await renderApp(createFakeServices(), { width });

  expect(screen.getByText('Reading')).toBeOnTheScreen();
  expect(getRowLabels()[0]).toMatch(
    /^08:05 to London Paddington, platform 4, on time/,
  );
});

test.each([
  ['/board/RDG?service=train-08:05', '08:05 to London Paddington'],
  ['/search?q=slough', 'Slough · SLO'],
  ['/favourites', 'No favourites yet'],
  ['/settings', 'Auto-load nearby favourite'],
  ['/paywall', 'Start 7-day free trial'],
])('%s renders', async (path, expectedText) => {
  await renderApp(createFakeServices(), { path });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the picker sets the filter', async () => {
  await renderApp(createFakeServices(ACTIVE_TRIAL));
  fireEvent.press(screen.getByLabelText('Calling at'));
  await flushPendingWork();
  fireEvent.changeText(screen.getByPlaceholderText('Calling at'), 'slough');
  fireEvent.press(screen.getByText('Slough · SLO'));
  await flushPendingWork();

  expect(screen).toHavePathnameWithParams('/board/RDG?filter=SLO');
});

test('Share opens the system share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  await renderApp(createFakeServices());
  fireEvent.press(screen.getByLabelText(/^08:05/));
  await flushPendingWork();
  fireEvent.press(screen.getByLabelText('Share'));

  expect(share).toHaveBeenCalledWith({
    message:
      '08:05 to London Paddington, plat 4, on time\napp://board/RDG?service=train-08%3A05',
  });
});

test('the crash screen returns to the nearest board', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const publish = jest.fn().mockImplementationOnce(() => {
    throw new Error('Native module failed');
  });
  const services = {
    ...createFakeServices(),
    handoff: { publish, onLink: jest.fn() },
  };
  await renderApp(services, { path: '/board/OXF' });
  consoleError.mockRestore();

  fireEvent.press(screen.getByText('Back to the board'));
  await flushPendingWork();
  expect(screen.getByText('Reading')).toBeOnTheScreen();
});
