import { errAsync, okAsync } from 'neverthrow';
import { DeviceEventEmitter } from 'react-native';
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

import { colors, fonts } from '@/core/theme';

import resolve from '../../../test/vectors/resolve.json';
import timeline from '../../../test/vectors/timeline.json';
import { serviceWith, snapshotWith } from '../../../test/vectors/with-defaults';
import { registerWidget } from './register-widget.android';
import { createWidgetLink } from './widget-link';

jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));

const NOW = '2027-01-12T08:00:00Z';
const WIDE = { width: 400, height: 150 };

/** The props of every view that Android would draw, outermost first. */
function viewsOf(element) {
  if (!element) return [];
  const { type, props } = element;
  return [FlexWidget, SvgWidget, TextWidget].includes(type)
    ? [props, ...[props.children].flat(2).flatMap(viewsOf)]
    : viewsOf(type(props));
}

function read(widget) {
  const views = viewsOf(widget);
  const isLit = (view) => view.style?.fontFamily === fonts.sign;
  const taps = views.filter((view) => view.clickAction?.startsWith('OPEN'));
  return {
    rows: views
      .filter((view) => view.style?.backgroundColor === colors.row)
      .map((props) =>
        viewsOf({ type: FlexWidget, props })
          .filter(isLit)
          .map(({ text }) => text),
      ),
    stamp: views.find(({ text }) => text?.startsWith('Updated'))?.text ?? null,
    isGreyed: views
      .filter(isLit)
      .some(({ style }) => style.color === colors.stale),
    links: [...new Set(taps.map((tap) => tap.clickActionData?.uri ?? null))],
    labels: views.flatMap((view) => view.accessibilityLabel ?? []),
  };
}

function setUp({ position = null, services = [], fetchedAt = NOW } = {}) {
  const stored = new Map();
  const storage = {
    getItem: async (key) => stored.get(key) ?? null,
    setItem: async (key, value) => void stored.set(key, value),
  };
  const getBoard = jest.fn(({ stationCrs }) =>
    okAsync({
      station: { crs: stationCrs, name: stationCrs },
      services: services.map(serviceWith),
      notices: [],
      fetchedAt,
    }),
  );
  const locator = { lastKnown: async () => position };

  /** Runs a task in a new process, as Android may, and reads each drawing. */
  async function run(widgetAction = 'WIDGET_UPDATE', widgetInfo = WIDE) {
    registerWidget({
      device: { kind: 'phone' },
      storage,
      locator,
      rail: { getBoard },
    });
    const [handler] = registerWidgetTaskHandler.mock.lastCall;
    const drawn = [];
    await handler({
      widgetAction,
      widgetInfo,
      renderWidget: (widget) => drawn.push(read(widget)),
    });
    return drawn;
  }
  return { link: createWidgetLink({ storage }), getBoard, run };
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => {
  DeviceEventEmitter.removeAllListeners();
  jest.clearAllMocks();
});

test.each(resolve.cases)('resolve: $name', async (vector) => {
  const { link, run } = setUp(vector);
  if (vector.snapshot)
    await link.publishSnapshot(snapshotWith(vector.snapshot));
  expect(await run()).toMatchObject([{ links: [vector.link] }]);
});

test.each(timeline.cases)('timeline: $name', async (vector) => {
  const { link, getBoard, run } = setUp(vector);
  await link.publishSnapshot(snapshotWith(vector.snapshot));
  jest.setSystemTime(new Date(vector.fetchedAt));
  await run();
  if (vector.goesOffline)
    getBoard.mockReturnValue(errAsync({ kind: 'offline' }));

  for (const { at, lines, stamp, isGreyed, ...moment } of vector.moments) {
    jest.setSystemTime(new Date(at));
    const [shown] = await run();
    expect(shown).toMatchObject({ stamp, isGreyed, links: [moment.link] });
    expect(
      shown.rows.flatMap(([first, , status]) =>
        status ? `${first} ${status}` : (first ?? []),
      ),
    ).toEqual(lines);
  }
});

test('a row is spoken whole, and its name fits each size', async () => {
  const { link, run } = setUp({ services: [{}] });
  await link.publishSnapshot(snapshotWith({}));

  const [wide] = await run();
  expect(wide.rows).toEqual([
    ['08:04', 'London Paddington', 'On time', '9'],
    [],
    [],
  ]);
  expect(wide.labels).toEqual([
    'Reading, Updated 08:00',
    'Refresh',
    '08:04 to London Paddington, platform 9, on time',
  ]);
  const [narrow] = await run('WIDGET_RESIZED', { width: 300, height: 120 });
  expect(narrow.rows[0]).toEqual(['08:04', 'Paddington', 'On time', '9']);
  const [tall] = await run('WIDGET_RESIZED', { width: 260, height: 220 });
  expect(tall.rows[0]).toEqual(['London Paddington', '08:04', 'On time', '9']);
});

test('a new widget is unlit until it has something to show', async () => {
  expect(await setUp().run('WIDGET_ADDED')).toMatchObject([
    { rows: [[], [], []] },
    { rows: [['Tap to find your station']] },
  ]);
});

test('the refresh button fetches, unless the widget is locked', async () => {
  const { link, getBoard, run } = setUp();
  await link.publishSnapshot(snapshotWith({}));
  await run('WIDGET_CLICK');
  await link.publishSnapshot(
    snapshotWith({ premium: false, trialEndsAt: NOW }),
  );
  await run('WIDGET_CLICK');
  expect(getBoard).toHaveBeenCalledTimes(1);
});

test('a snapshot redraws the widget', async () => {
  const { link, run } = setUp();
  await run();
  await link.publishSnapshot(snapshotWith({}));
  const [{ widgetName, renderWidget }] = requestWidgetUpdate.mock.lastCall;
  expect(widgetName).toBe('Departures');
  expect(read(await renderWidget(WIDE)).links).toEqual(['app://board/RDG']);
});

test('the app hears of the first drawing, whether it listens before or after', async () => {
  const { link, run } = setUp();
  const before = jest.fn();
  link.onFirstUse(before);
  await link.publishSnapshot(snapshotWith({ premium: false }));
  await run('WIDGET_DELETED');
  expect(before).not.toHaveBeenCalled();

  await run();
  jest.setSystemTime(new Date('2027-01-13T08:00:00Z'));
  await run();
  expect(before.mock.calls).toEqual([[NOW]]);
  expect(await new Promise(link.onFirstUse)).toBe(NOW);
});
