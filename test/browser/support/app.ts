import { expect, type Page } from '@playwright/test';

import type { Railway } from '../../../dev/railway/start-railway';
import { southOf } from '../../../dev/stand-ins/south-of';
import { startAppServers } from '../../support/app-servers';
import { SAMPLE_TIME, SAMPLE_TRAINS } from '../../support/sample-trains';
import { API_PATH, getWebDirectory } from '../../support/web-export';
import { Screen } from './screen';

const LINK_MAILBOX_KEY = 'amberdue.dev.handoff.phone';

/** Drives the app on `page`, with a railway, backend and clock of its own. */
export class App extends Screen {
  railway: Railway;
  /** The path and query of each backend request, in order. */
  readonly requests: string[] = [];
  isOffline = false;

  private servers;
  private clockOffset = 0;

  constructor(readonly page: Page) {
    super(page);
  }

  async start(startTime = SAMPLE_TIME) {
    this.servers = await startAppServers({
      webDirectory: getWebDirectory('dev'),
      now: () => this.getTime(),
    });
    this.railway = this.servers.railway;
    this.railway.stage(SAMPLE_TRAINS);

    await this.page.clock.install({ time: startTime });
    this.clockOffset = startTime - Date.now();
    // Routing also disables the HTTP cache, which ignores the fake clock.
    await this.page.route(`**${API_PATH}/**`, (route) => {
      this.requests.push(route.request().url().split(API_PATH)[1]);
      return this.isOffline
        ? route.abort('internetdisconnected')
        : route.continue();
    });
  }

  async stop() {
    await this.servers.close();
  }

  async open(path = '/') {
    await this.page.goto(this.servers.url + path);
  }

  /** Opens `path` and waits for its first row. */
  async openBoard(path = '/board/RDG') {
    await this.open(path);
    await expect(this.getRows().first()).toBeVisible();
  }

  /** Cold-starts the app with an `app://` link pending. */
  async launchWithLink(link: string) {
    await this.seedStorage({ [LINK_MAILBOX_KEY]: link });
    await this.open();
  }

  /** Delivers an `app://` link to the running app. */
  async sendLink(link: string) {
    await this.page.evaluate(
      ([key, value]) => {
        localStorage.setItem(key, value);
        dispatchEvent(new StorageEvent('storage', { key }));
      },
      [LINK_MAILBOX_KEY, link],
    );
  }

  async grantLocation({ lat, lon } = southOf('RDG', 200)) {
    await this.page.context().grantPermissions(['geolocation']);
    await this.page.context().setGeolocation({ latitude: lat, longitude: lon });
  }

  async denyLocation() {
    // Chromium denies every permission that is not in the granted list.
    await this.page.context().grantPermissions([]);
  }

  /** Writes `entries` to local storage. A string is written as is, not as JSON. */
  async seedStorage(...entries: object[]) {
    await this.open('/metadata.json');
    await this.page.evaluate(
      (values) => {
        for (const [key, value] of Object.entries(values)) {
          localStorage.setItem(
            key,
            typeof value === 'string' ? value : JSON.stringify(value),
          );
        }
      },
      Object.assign({}, ...entries),
    );
  }

  readStorage(key: string) {
    return this.page.evaluate(
      (name) => JSON.parse(localStorage.getItem(name)),
      key,
    );
  }

  getTime() {
    return Date.now() + this.clockOffset;
  }

  /** Moves every clock forward. Each timer that falls due fires once. */
  async advanceTime(milliseconds: number) {
    this.clockOffset += milliseconds;
    await this.page.clock.fastForward(milliseconds);
  }

  /** Sends the app to the background (`hidden`) or the foreground. */
  async setVisibility(visibility: 'hidden' | 'visible') {
    await this.page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibility);
  }

  /** Sets the browser's default font size. Applies from the next `open`. */
  async setTextScale(scale: number) {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Page.enable');
    await session.send('Page.setFontSizes', {
      fontSizes: { standard: 16 * scale },
    });
  }

  countRequests(pathPrefix: string) {
    return this.requests.filter((path) => path.startsWith(pathPrefix)).length;
  }
}
