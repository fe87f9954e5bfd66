import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 1180, height: 600 } });

test.beforeEach(({ app }) => app.openBoard());

test('the panel shows the first train beside the board', async ({ app }) => {
  await expect(app.getHeading('08:03 to London Paddington')).toBeVisible();

  const rowBox = await app.getRow('08:03').boundingBox();
  const panelBox = await app.getTrainDetail().boundingBox();
  expect(panelBox.x).toBeGreaterThanOrEqual(rowBox.x + rowBox.width);
});

test('resizing keeps the selected train', async ({ app, page }) => {
  await app.getRow('08:04').click();

  for (const width of [320, 744, 507, 1366]) {
    await page.setViewportSize({ width, height: 600 });
    await expect(
      app.getHeading('08:04 to Bristol Temple Meads'),
    ).toBeInViewport();
  }
});

test('resizing keeps the scroll position', async ({ app, page }) => {
  await app.getRow('08:33').scrollIntoViewIfNeeded();
  await page.setViewportSize({ width: 507, height: 600 });

  await expect(app.getTrainDetail()).toBeHidden();
  await expect(app.getRow('08:33')).toBeInViewport();
});
