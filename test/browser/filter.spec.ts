import { createTrain, SAMPLE_TRAINS } from '../support/sample-trains';
import { ACTIVE_TRIAL } from '../support/stored-values';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.seedStorage(ACTIVE_TRIAL));

test('marks the train that reaches the filter station first', async ({
  app,
}) => {
  app.railway.stage([
    createTrain('slow', 'RDG 08:06 14, SLO 08:29, PAD 09:00'),
    createTrain('fast', 'RDG 08:10 10, SLO 08:23, PAD 08:40'),
  ]);
  await app.openBoard('/board/RDG?filter=SLO');

  await expect(app.getRow('08:10')).toContainText(
    'Arrives 08:23 • first there',
  );
});

test('shows no arrival time for a cancelled call', async ({ app }) => {
  const train = createTrain('skipping', 'RDG 08:10 10, SLO 08:23, PAD 08:40');
  train.stops[1].cancelled = true;
  app.railway.stage([train]);
  await app.openBoard('/board/RDG?filter=SLO');

  await expect(app.getRow('08:10')).toContainText('No longer calls at Slough');
  await expect(app.getRow('08:10')).not.toContainText('08:23');
});

test('Train Detail marks the filter station', async ({ app }) => {
  await app.openBoard('/board/RDG?filter=SLO&service=paddington');

  await expect(app.getStops().filter({ hasText: 'Your stop' })).toContainText(
    'Slough',
  );
});

test('Clear in the picker removes the filter', async ({ app }) => {
  await app.openBoard('/board/RDG?filter=SLO');
  await app.getButton(/Change filter$/).click();
  await app.getButton('Clear Show all trains').click();

  await expect(app.getRow('08:04')).toBeVisible();
});

test('an empty filtered board offers all trains', async ({ app }) => {
  await app.open('/board/RDG?filter=EDB');
  await expect(
    app.getText(/No trains to Edinburgh.* in the next 2 hours/),
  ).toBeVisible();
  await app.getButton('Show all trains').click();

  await expect(app.getRow('08:04')).toBeVisible();
});

test.describe('earlier trains', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    app.railway.stage([
      createTrain('too-old', 'RDG 06:50 1, PAD 07:20'),
      createTrain('departed', 'RDG 07:30 2, PAD 08:00', { lateMinutes: 4 }),
      createTrain('overdue', 'RDG 07:55 3, PAD 08:25', { lateMinutes: 20 }),
      ...SAMPLE_TRAINS,
    ]);
    await app.openBoard();
  });

  test('show the actual departure times of the last 60 minutes', async ({
    app,
  }) => {
    await app.getButton('Earlier trains').click();

    await expect(app.getRows().first()).toHaveAccessibleName(
      '07:30 to London Paddington, platform 2, departed 07:34, GWR',
    );
  });

  test('do not duplicate an overdue train', async ({ app }) => {
    await app.getButton('Earlier trains').click();
    await expect(app.getRow('07:30')).toBeVisible();

    await expect(app.getRow('07:55')).toHaveCount(1);
  });

  test('do not move the live rows', async ({ app }) => {
    const { y } = await app.getRow('07:55').boundingBox();
    await app.getButton('Earlier trains').click();
    await expect(app.getRow('07:30')).toBeVisible();

    expect((await app.getRow('07:55').boundingBox()).y).toBeCloseTo(y, 0);
  });
});
