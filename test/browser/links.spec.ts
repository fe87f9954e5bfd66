import { storageKeys } from '@/core/storage/keys';

import { createTrain } from '../support/sample-trains';
import {
  ACTIVE_TRIAL,
  createSettingsEntry,
  EXPIRED_TRIAL,
} from '../support/stored-values';
import { expect, test } from './support/fixtures';
import { stubShareSheet } from './support/share-sheet';

const FILTER_CHIP = 'Calling at London Paddington. Change filter';

test('a widget link takes priority over the resolver on a cold start', async ({
  app,
}) => {
  await app.seedStorage(
    ACTIVE_TRIAL,
    createSettingsEntry({ lastBoardCrs: 'OXF' }),
  );
  await app.launchWithLink('app://board/RDG?filter=PAD');

  await expect(app.getRows()).toHaveText([/Arrives 08:34/]);
  await expect(app.getButton(FILTER_CHIP)).toBeVisible();
});

test('a widget link replaces the open board on a warm start', async ({
  app,
}) => {
  await app.seedStorage(ACTIVE_TRIAL);
  await app.openBoard('/board/SLO?type=arrivals&service=paddington');
  await app.sendLink('app://board/RDG?filter=PAD');

  await expect(app.getButton(FILTER_CHIP)).toBeVisible();
  await expect(app.getTrainDetail()).toBeHidden();
});

test('a link is case-insensitive', async ({ app }) => {
  await app.launchWithLink('APP://Board/rdg?Filter=did&TYPE=Arrivals');

  await expect(app.getRows()).toHaveText([/Left Didcot Parkway 07:45/]);
});

test('a web address is case-insensitive', async ({ app }) => {
  await app.open('/BOARD/slo?TYPE=ARRIVALS');

  await expect(app.getRow('08:17')).toHaveAccessibleName(/from Didcot Parkway/);
});

test('an unknown code opens Search with that text', async ({ app }) => {
  await app.launchWithLink('app://board/Paddington');

  await expect(app.getTextField()).toHaveValue('Paddington');
});

test('a link with no filter does not start the trial', async ({ app }) => {
  await app.launchWithLink('app://board/SLO');
  await expect(app.getRow('08:17')).toBeVisible();

  expect(await app.readStorage(storageKeys.entitlement)).toMatchObject({
    trialStartedAt: null,
  });
});

test('after a lapse, a filtered link opens the paywall over the unfiltered board', async ({
  app,
}) => {
  await app.seedStorage(EXPIRED_TRIAL);
  await app.launchWithLink('app://board/RDG?filter=PAD');
  await expect(app.getPaywall()).toBeInViewport();
  await app.getButton('Close').click();

  await expect(app.getRow('08:04')).toBeVisible();
  await expect(app.getPaywall()).toBeHidden();
});

test('after a lapse, buying from a filtered link applies the filter', async ({
  app,
}) => {
  await app.seedStorage(EXPIRED_TRIAL);
  await app.open('/board/RDG?filter=PAD');
  await app.getButton('Unlock for £4.99').click();

  await expect(app.getButton(FILTER_CHIP)).toBeVisible();
});

for (const serviceId of ['1234567PADTON__', 'Ab+c/9xQ==', 'a%20b']) {
  test(`a shared link reopens the train with id ${serviceId}`, async ({
    app,
    page,
  }) => {
    app.railway.stage([createTrain(serviceId, 'RDG 08:20 3, PAD 08:50')]);
    const sharedTexts = await stubShareSheet(page);
    await app.openBoard();
    await app.getRow('08:20').click();
    await expect(app.getStops()).toHaveCount(2);
    await app.getButton('Share').click();
    await expect.poll(() => sharedTexts).toHaveLength(1);

    await app.launchWithLink(sharedTexts[0].split('\n')[1]);
    await expect(app.getStops()).toHaveCount(2);
  });
}

for (const path of [
  '/board',
  '/board/',
  '/board/RDG/extra',
  '/board/RDG?filter=%',
  '/board/RDG?filter=SLO&filter=PAD&type=',
  '/board/RDG?service=..&at=never',
  '/board/%3Cscript%3E',
  '/calling-at',
  '/favourites/missing',
  '/unknown',
]) {
  test(`the malformed address ${path} opens a usable screen`, async ({
    app,
  }) => {
    await app.open(path);

    const usableScreen = app
      .getRows()
      .or(app.getTextField())
      .or(app.getHeading('Favourites'));
    await expect(usableScreen.first()).toBeVisible();
  });
}
