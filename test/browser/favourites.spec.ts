import {
  ACTIVE_TRIAL,
  createFavouritesEntry,
  HOME_FAVOURITE,
  PICK_UP_FAVOURITE,
  WORK_FAVOURITE,
} from '../support/stored-values';
import { expect, test } from './support/fixtures';
import { dragByTouch } from './support/gestures';

test('the empty state explains the star', async ({ app }) => {
  await app.open('/favourites');
  await expect(app.getText('Tap the star on any board')).toBeVisible();
});

test.describe('with three favourites', () => {
  test.beforeEach(async ({ app }) => {
    await app.seedStorage(
      ACTIVE_TRIAL,
      createFavouritesEntry(WORK_FAVOURITE, HOME_FAVOURITE, PICK_UP_FAVOURITE),
    );
    await app.open('/favourites');
  });

  test('dragging saves a new order', async ({ app, page }) => {
    await dragByTouch(page.getByTestId('drag-handle').first(), {
      y: 135,
      holdMs: 300,
    });
    await expect(app.getFavouriteRows()).toHaveText([
      /Home/,
      /Friday/,
      /To work/,
    ]);

    await page.reload();
    await expect(app.getFavouriteRows()).toHaveText([
      /Home/,
      /Friday/,
      /To work/,
    ]);
  });

  test('Undo restores a deleted favourite at its index', async ({ app }) => {
    await dragByTouch(app.getFavouriteRows().nth(1), { x: -130 });
    await app.getButton('Delete Home').click();
    await expect(app.getFavouriteRows()).toHaveCount(2);
    await app.getButton('Undo').click();

    await expect(app.getFavouriteRows()).toHaveText([
      /To work/,
      /Home/,
      /Friday/,
    ]);
  });

  test('the keyboard reorders', async ({ app, page }) => {
    await app.getFavouriteRows().first().press('Enter');
    await app.getButton('Move down').press('Enter');
    await page.keyboard.press('Escape');

    await expect(app.getFavouriteRows()).toHaveText([
      /Home/,
      /To work/,
      /Friday/,
    ]);
  });

  test('the keyboard deletes', async ({ app }) => {
    await app.getFavouriteRows().first().press('Enter');
    await app.getButton('Delete').press('Enter');

    await expect(app.getFavouriteRows()).toHaveText([/Home/, /Friday/]);
  });

  test('a new name is saved with its whitespace normalised', async ({
    app,
  }) => {
    await app.getFavouriteRows().first().click();
    await app.getTextField().fill('  <b>Office</b>   run ');
    await app.getButton('Save').click();
    await app.getFavouriteRows().first().click();

    await expect(app.getTextField()).toHaveValue('<b>Office</b> run');
  });

  for (const length of [0, 41]) {
    test(`a name of ${length} characters is rejected`, async ({ app }) => {
      await app.getFavouriteRows().first().click();
      await app.getTextField().fill('x'.repeat(length));

      await expect(
        app.getAlert('A name has 1 to 40 characters.'),
      ).toBeVisible();
      await expect(app.getButton('Save')).toBeDisabled();
    });
  }

  test('the filter can be changed', async ({ app }) => {
    await app.getFavouriteRows().first().click();
    await app.getButton('Calling at Slough').click();
    await app.getTextField().fill('oxf');
    await app.getButton('Oxford · OXF').click();
    await app.getButton('Save').click();

    await expect(app.getFavouriteRows().first()).toContainText(
      'calling at Oxford',
    );
  });
});
