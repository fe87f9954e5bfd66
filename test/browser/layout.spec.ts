import { AxeBuilder } from '@axe-core/playwright';

import { createTrain } from '../support/sample-trains';
import {
  ACTIVE_TRIAL,
  createFavouritesEntry,
  createSettingsEntry,
} from '../support/stored-values';
import { expect, test } from './support/fixtures';
import { findLayoutDefects } from './support/layout-defects';

// These stations have the longest names and the longest single word.
const LONG_NAME_TRAINS = [
  createTrain(
    'late',
    'JCH 07:10 10A, MUF 07:30 10A, STP 08:10 10A, PRA 08:30 10A, NOP 08:40 10A, ' +
      'SMT 08:50 10A, PRH 09:00 10A, RIA 09:30 10A',
    {
      lateMinutes: 28,
      operator: 'Caledonian Sleeper',
      coaches: 12,
      reason: 'trespass',
    },
  ),
  createTrain('cancelled', 'STP 08:20 10A, PRA 08:50, RIA 09:40', {
    cancelled: true,
    reason: 'signalling',
  }),
  createTrain('distant', 'STP 09:58 10A, PRA 10:20, PRH 11:00'),
];

const LONG_NAME_FAVOURITES = createFavouritesEntry(
  {
    name: 'Rhoose Cardiff International Airport',
    stationCrs: 'RIA',
    filterCrs: 'STP',
  },
  { name: 'Home', stationCrs: 'PRH' },
);

const BOARD_SCREENS = [
  { name: 'Board', path: '/board/STP', readyText: 'Cancelled' },
  {
    name: 'Filtered board',
    path: '/board/STP?filter=PRA',
    readyText: 'Arrives 08:58',
  },
  {
    name: 'Train Detail',
    path: '/board/STP?service=late',
    readyText: 'Between',
  },
];

const ALL_SCREENS = [
  ...BOARD_SCREENS,
  { name: 'Search', path: '/search?q=international', readyText: 'STP' },
  { name: 'Favourites', path: '/favourites', readyText: 'Home' },
  {
    name: 'Edit favourite',
    path: '/favourites/favourite-0',
    readyText: 'Move up',
  },
  { name: 'Settings', path: '/settings', readyText: '£4.99' },
  { name: 'About', path: '/about', readyText: 'Version' },
  { name: 'Paywall', path: '/paywall', readyText: '£4.99' },
];

const WINDOWS = [
  { width: 176, height: 176, screens: BOARD_SCREENS },
  { width: 240, height: 240, screens: BOARD_SCREENS },
  { width: 320, height: 640, screens: ALL_SCREENS },
  { width: 360, height: 800, screens: ALL_SCREENS, textScale: 2 },
  { width: 390, height: 844, screens: BOARD_SCREENS },
  { width: 507, height: 820, screens: BOARD_SCREENS },
  { width: 744, height: 1133, screens: BOARD_SCREENS },
  { width: 744, height: 1133, screens: BOARD_SCREENS, textScale: 2 },
  { width: 844, height: 390, screens: BOARD_SCREENS },
  { width: 1180, height: 820, screens: ALL_SCREENS },
  { width: 1366, height: 1024, screens: BOARD_SCREENS, textScale: 2 },
];

for (const { width, height, screens, textScale = 1 } of WINDOWS) {
  test.describe(`${width}x${height}, text scale ${textScale}`, () => {
    test.use({ viewport: { width, height } });

    for (const { name, path, readyText } of screens) {
      test(`${name} has no layout or accessibility defects`, async ({
        app,
        page,
      }) => {
        app.railway.stage(LONG_NAME_TRAINS, [
          'The lifts to platforms 10A and 10B are out of order.',
        ]);
        await app.seedStorage(
          ACTIVE_TRIAL,
          LONG_NAME_FAVOURITES,
          createSettingsEntry({ lastBoardCrs: 'RIA' }),
        );
        await app.setTextScale(textScale);
        await app.open(path);
        await expect(app.getText(readyText).first()).toBeVisible();

        const { violations } = await new AxeBuilder({ page }).analyze();
        const accessibilityDefects = violations.map(
          ({ id, nodes }) => `${id}: ${nodes[0].html}`,
        );
        expect([
          ...(await findLayoutDefects(page)),
          ...accessibilityDefects,
        ]).toEqual([]);
      });
    }
  });
}
