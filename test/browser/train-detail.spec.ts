import { SECOND } from '@contract/uk-time';

import {
  BRISTOL_TRAIN,
  createTrain,
  PADDINGTON_TRAIN,
} from '../support/sample-trains';
import { expect, STALE_GREY, test } from './support/fixtures';
import { dragByTouch } from './support/gestures';
import { stubShareSheet } from './support/share-sheet';

test.describe('an open train', () => {
  test.beforeEach(async ({ app }) => {
    await app.openBoard();
    await app.getRow('08:04').click();
    await expect(app.getText('Between Slough and Reading')).toBeInViewport();
  });

  test('is headed with its time and platform at the board’s station', async ({
    app,
  }) => {
    await expect(app.getHeading('08:04 to Bristol Temple Meads')).toBeVisible();
    await expect(app.getTrainDetail()).toContainText(
      '10 min late · Platform 9 · GWR · 9 coaches',
    );
  });

  test('refreshes after 30 s', async ({ app }) => {
    app.railway.stage([{ ...BRISTOL_TRAIN, lateMinutes: 25 }]);
    await app.advanceTime(30 * SECOND);

    await expect(app.getTrainDetail()).toContainText('25 min late');
  });

  test('is greyed when offline', async ({ app }) => {
    app.isOffline = true;
    await app.advanceTime(30 * SECOND);

    await expect(app.getTrainDetail()).toContainText('Offline · Updated 08:01');
    await expect(app.getText('10 min late')).toHaveCSS('color', STALE_GREY);
  });

  test('closes with a toast when the feed drops it', async ({ app }) => {
    app.railway.stage([PADDINGTON_TRAIN]);
    await app.advanceTime(30 * SECOND);

    await expect(
      app.getAlert('That train is no longer listed'),
    ).toBeInViewport();
    await expect(app.getTrainDetail()).toBeHidden();
  });

  test('closes on Escape', async ({ app, page }) => {
    await page.keyboard.press('Escape');
    await expect(app.getTrainDetail()).toBeHidden();
  });

  test('closes on the system Back', async ({ app, page }) => {
    await page.goBack();
    await expect(app.getTrainDetail()).toBeHidden();
    await expect(app.getRow('08:04')).toBeVisible();
  });

  test('closes when dragged down', async ({ app }) => {
    await dragByTouch(app.getHeading(/^08:04/), { y: 500 });
    await expect(app.getTrainDetail()).toBeHidden();
  });

  test('stays open after a reload', async ({ app, page }) => {
    await page.reload();
    await expect(
      app.getHeading('08:04 to Bristol Temple Meads'),
    ).toBeInViewport();
  });
});

test('a long journey opens scrolled to the train', async ({ app }) => {
  const route =
    'PNZ 03:00, TRU 03:40, SAU 04:00, BOD 04:20, LSK 04:35, PLY 05:00, TOT 05:25, ' +
    'NTA 05:40, EXD 06:00, TAU 06:30, CLC 06:50, WSB 07:10, NBY 07:50, RDG 08:10, PAD 08:40';
  app.railway.stage([createTrain('long', route)]);
  await app.openBoard();
  await app.getRow('08:10').click();

  await expect(app.getText('Between Newbury and Reading')).toBeInViewport();
});

for (const { name, path, expected } of [
  {
    name: 'an arrival',
    path: '/board/RDG?type=arrivals&service=paddington',
    expected: '08:02 from Didcot Parkway into Reading, plat 10, on time',
  },
  {
    name: 'a cancelled train',
    path: '/board/RDG?service=oxford',
    expected: '08:11 to Oxford, cancelled',
  },
  {
    name: 'a train with no platform',
    path: '/board/RDG?service=gatwick',
    expected: '08:24 to Gatwick Airport, delayed',
  },
]) {
  test(`shares ${name}`, async ({ app, page }) => {
    const sharedTexts = await stubShareSheet(page);
    await app.openBoard(path);
    await app.getButton('Share').click();

    await expect.poll(() => sharedTexts).toEqual([`${expected}\napp:/${path}`]);
  });
}

test('Share copies the text when there is no share sheet', async ({
  app,
  page,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() => delete Navigator.prototype.share);
  await app.openBoard('/board/RDG?service=bristol');
  await app.getButton('Share').click();

  await expect(app.getAlert('Copied to the clipboard')).toBeInViewport();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    '08:04 to Bristol Temple Meads, plat 9',
  );
});

test('the timeline stays joined at 200% text', async ({ app, page }) => {
  await app.setTextScale(2);
  await app.openBoard('/board/RDG?service=bristol');
  await expect(app.getStops()).toHaveCount(8);

  const gaps = await page.getByTestId('track').evaluateAll((tracks) =>
    tracks.map((track) => {
      const nextStop = track.closest('[role=listitem]').nextElementSibling;
      return Math.abs(
        nextStop.getBoundingClientRect().top -
          track.getBoundingClientRect().bottom,
      );
    }),
  );
  expect(gaps.map(Math.round)).toEqual([0, 0, 0, 0, 0, 0, 0]);
});
