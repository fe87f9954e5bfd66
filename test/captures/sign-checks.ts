import { chromium, expect } from '@playwright/test';

import { Screen } from '../browser/support/screen';
import { getChromiumOptions } from '../support/chromium';
import { buildBackend, startProcess } from '../support/darwin-process';
import { startStub } from '../support/darwin-stub';
import { exportWebApp } from '../support/web-export';
import { startWebServer } from '../support/web-server';

export const signChecks = {
  async 'ECR: the production backend and app put the 23:52 on the sign'(
    readCapture,
  ) {
    const board = readCapture('board-ECR-midnight');
    const webDirectory = exportWebApp('production');
    const browser = await chromium.launch(getChromiumOptions());
    const build = buildBackend();
    const provider = await startStub(({ kind }) =>
      kind === 'board' ? board : null,
    );
    const backend = await startProcess(
      ['--require', require.resolve('./shift-clock.js'), build.file],
      {
        ...provider.env,
        START_TIME: board.generatedAt,
      },
    );
    const webServer = await startWebServer(webDirectory, backend.url);
    try {
      const page = await browser.newPage();
      await page.clock.install({ time: board.generatedAt });
      await page.goto(`${webServer.url}/board/ECR`);

      const row = new Screen(page).getButton(
        '23:52 to Haywards Heath, platform 6, expected 01:53, Thameslink',
      );
      await expect(row).toContainText('Exp 01:53', { timeout: 30_000 });
    } finally {
      await browser.close();
      await Promise.all([webServer.close(), backend.stop(), provider.close()]);
      build.remove();
    }
  },
};
