import { SECOND } from '@contract/uk-time';

import {
  createTrain,
  parseStops,
  SAMPLE_TRAINS,
} from '../support/sample-trains';
import { expect, test } from './support/fixtures';

test('each row has one accessible sentence', async ({ app, page }) => {
  await app.openBoard();

  await expect(page.getByTestId('sign')).toMatchAriaSnapshot(`
    - button "08:03 to London Paddington, platform 10, on time, GWR"
    - button "08:04 to Bristol Temple Meads, platform 9, expected 08:14, GWR"
    - button "08:11 to Oxford, cancelled, GWR, A fault with the signalling system"
    - button "08:24 to Gatwick Airport, no platform yet, delayed, GWR"
  `);
});

test('shows a dash for a hidden platform', async ({ app }) => {
  const train = createTrain('hidden', 'RDG 08:20 7, PAD 08:50');
  train.stops[0].platformHidden = true;
  app.railway.stage([train]);
  await app.openBoard();

  await expect(app.getRow('08:20')).toContainText('–');
  await expect(app.getRow('08:20')).toHaveAccessibleName(/no platform yet/);
});

test('requests the calling points of the first train once', async ({ app }) => {
  await app.openBoard();
  await expect(app.getRow('08:03')).toContainText(
    'Calling at: Slough, London Paddington',
  );

  await app.advanceTime(60 * SECOND);
  await expect(app.getText('Updated 08:02')).toBeVisible();
  expect(app.countRequests('/service')).toBe(1);
});

test('marks and announces a platform change', async ({ app }) => {
  app.railway.stage([createTrain('moved', 'RDG 08:20 3, PAD 08:50')]);
  await app.openBoard();
  app.railway.stage([createTrain('moved', 'RDG 08:20 7, PAD 08:50')]);
  await app.advanceTime(30 * SECOND);

  await expect(app.getRow('08:20')).toContainText('Platform changed from 3');
  await expect(
    app.getAlert('The 08:20 to London Paddington is now at platform 7.'),
  ).toHaveCount(1);
});

test('names both destinations of a dividing train', async ({ app }) => {
  const portion = { id: 'rear', stops: parseStops('HRH 09:15 3, BOG 10:02 1') };
  app.railway.stage([
    createTrain('front', 'VIC 08:20 17, HRH 09:12 3, PMH 10:20 1', { portion }),
  ]);
  await app.openBoard('/board/VIC');

  await expect(app.getRows()).toHaveText([
    /Portsmouth Harbour and Bognor Regis/,
  ]);
});

test('shows the via station', async ({ app }) => {
  app.railway.stage([
    createTrain('via', 'RDG 08:20 3, BTH 09:10, BRI 09:25', { via: 'BTH' }),
  ]);
  await app.openBoard();

  await expect(app.getRow('08:20')).toContainText('via Bath Spa');
});

test('labels a replacement bus, with no platform', async ({ app }) => {
  app.railway.stage([
    createTrain('bus', 'RDG 08:20, NBY 09:10', { bus: true }),
  ]);
  await app.openBoard();

  await expect(app.getRow('08:20')).toHaveAccessibleName(
    '08:20 bus to Newbury, on time, GWR',
  );
});

test('expands the station notices as plain text', async ({ app }) => {
  app.railway.stage(SAMPLE_TRAINS, [
    '<p>Lifts are closed.</p>',
    '<b>Fog</b> &amp; ice',
  ]);
  await app.openBoard();
  const notices = app.getButton(/^Station notice/);
  await expect(notices).not.toContainText('Fog');

  await notices.click();
  await expect(notices).toContainText('Lifts are closed. Fog & ice');
});

test('wraps the calling points under Reduce Motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openBoard('/board/PAD');

  await expect(
    app.getText('Calling at: Reading, Swindon, Cardiff Central'),
  ).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('marquee')).toHaveCount(0);
});
