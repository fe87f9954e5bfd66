import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The browser named by `CHROMIUM_PATH`, or else the one on `PATH`. */
export function chromiumPath(): string {
  const found =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap((folder) => NAMES.map((name) => join(folder, name)))
      .find((path) => existsSync(path));
  if (!found) {
    throw new Error('Chromium is not on PATH. Add it, or set CHROMIUM_PATH.');
  }
  return found;
}
