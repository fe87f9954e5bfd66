import { expect } from '@playwright/test';

import type { App } from './app';
import { Screen } from './screen';

/** Opens the dev page that shows a linked phone, tablet and watch. */
export async function openDevicesPage(app: App) {
  const { page } = app;
  await page.setViewportSize({ width: 1800, height: 1000 });
  await app.open('/devices');
  const getScreen = (name) => new Screen(page.frameLocator(`[name=${name}]`));
  const phone = getScreen('phone');
  await expect(phone.getRows().first()).toBeVisible();

  const systemSearch = page.getByRole('region', { name: 'System search' });
  return {
    phone,
    tablet: getScreen('tablet'),
    watch: getScreen('watch'),
    systemSearchField: systemSearch.getByRole('textbox'),
    systemSearchResults: systemSearch.getByRole('button'),
  };
}
