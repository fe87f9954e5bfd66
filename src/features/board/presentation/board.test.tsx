import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE, SECOND } from '@contract/uk-time';

import { createService } from '../../../../test/support/fake-rail-client';
import { createFakeServices } from '../../../../test/support/fake-services';
import {
  advanceTime,
  flushPendingWork,
  getRowLabels,
  renderApp,
} from '../../../../test/support/render-app';
import { rowFaces } from './row/row-faces';

const renderRow = jest.spyOn(rowFaces, 'compact');
let rail;

beforeEach(async () => {
  const services = createFakeServices();
  rail = services.rail;
  await renderApp(services);
  renderRow.mockClear();
});

test('the clock updates a countdown without re-rendering its row', async () => {
  expect(screen.getByText('3 min')).toBeOnTheScreen();
  await advanceTime(MINUTE + SECOND);

  expect(screen.getByText('2 min')).toBeOnTheScreen();
  expect(renderRow).not.toHaveBeenCalled();
});

test('a refresh re-renders only the row that changed', async () => {
  rail.services[1].status = 'cancelled';
  await advanceTime(31 * SECOND);

  const renderedIds = renderRow.mock.calls.map(
    ([{ row }]) => row.service.serviceId,
  );
  expect(renderedIds).toEqual(['train-08:20']);
});

test('an overdue train reads Due until the feed removes it', async () => {
  await advanceTime(10 * MINUTE);

  expect(screen.getByText('Due')).toBeOnTheScreen();
});

test('pull to refresh fetches the board', async () => {
  rail.services = [createService('09:00')];
  act(() => screen.getByTestId('sign').props.refreshControl.props.onRefresh());
  await flushPendingWork();

  expect(getRowLabels()).toEqual([expect.stringMatching(/^09:00/)]);
});

test('the board is not live after 90 s without a reply', async () => {
  rail.delayMs = 10 * MINUTE;
  await advanceTime(89 * SECOND);
  expect(getRowLabels()[0]).not.toMatch(/not live$/);

  await advanceTime(3 * SECOND);
  expect(getRowLabels()[0]).toMatch(/not live$/);
});

test('a slow reply for the previous board does not replace the current one', async () => {
  const departures = rail.services;
  Object.assign(rail, {
    services: [createService('09:00')],
    delayMs: 5 * SECOND,
  });
  fireEvent.press(screen.getByText('Arrivals'));
  await flushPendingWork();

  Object.assign(rail, { services: departures, delayMs: 0 });
  fireEvent.press(screen.getByText('Departures'));
  await flushPendingWork();
  await advanceTime(5 * SECOND);

  expect(getRowLabels()[0]).toMatch(/^08:05 to /);
});
