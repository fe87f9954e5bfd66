import type { FrameLocator, Page } from '@playwright/test';

/** Locators for one instance of the app: a page, or a frame of the devices page. */
export class Screen {
  constructor(private readonly root: Page | FrameLocator) {}

  getButton(name: string | RegExp) {
    return this.root.getByRole('button', { name, exact: true });
  }

  getHeading(name: string | RegExp) {
    return this.root.getByRole('heading', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.root.getByText(text).filter({ visible: true });
  }

  getTab(name: string) {
    return this.root.getByRole('tab', { name });
  }

  getTextField() {
    return this.root.getByRole('textbox');
  }

  /** Matches a banner, toast or screen reader announcement. */
  getAlert(text: string) {
    return this.root.getByRole('alert').filter({ hasText: text });
  }

  getRows() {
    return this.getButton(/^\d\d:\d\d /);
  }

  getRow(scheduledTime: string) {
    return this.getButton(new RegExp(`^${scheduledTime} `));
  }

  /** Matches the sheet on a phone and the panel on a tablet. */
  getTrainDetail() {
    return this.root.getByLabel('Train detail', { exact: true });
  }

  getStops() {
    return this.root.getByRole('listitem');
  }

  getPaywall() {
    return this.root.getByRole('dialog', { name: 'Premium' });
  }

  getFavouriteRows() {
    return this.getButton(/^(?!Last board).* · (Departures|Arrivals)/);
  }

  getStationResults() {
    return this.getButton(/ · [A-Z]{3}\b/);
  }
}
