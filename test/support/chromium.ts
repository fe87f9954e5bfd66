import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath(): string | undefined {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) =>
      EXECUTABLE_NAMES.map((name) => join(directory, name)),
    )
    .find((path) => existsSync(path));
}

/** Returns Playwright launch options for `CHROMIUM_PATH`, or Chromium on `PATH`. */
export function getChromiumOptions(): { executablePath: string } {
  const executablePath = process.env.CHROMIUM_PATH || findChromiumOnPath();
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Add it, or set CHROMIUM_PATH.');
  }
  return { executablePath };
}
