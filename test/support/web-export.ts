import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

/** The path prefix under which `startWebServer` serves the backend. */
export const API_PATH = '/api';

const PROJECT_ROOTS = { dev: 'dev', production: '.' };

type Entry = keyof typeof PROJECT_ROOTS;

export function getWebDirectory(entry: Entry) {
  return resolve(`.cache/web-${entry}`);
}

/** Exports the web app for `entry`, and returns the output directory. */
export function exportWebApp(entry: Entry) {
  const outputDirectory = getWebDirectory(entry);
  const cliArguments = [
    require.resolve('expo/bin/cli'),
    'export',
    // Metro caches inlined EXPO_PUBLIC_* values, and a release uses others.
    '--clear',
    ...['--platform', 'web', '--output-dir', outputDirectory],
    // Expo ignores the project root if it directly follows a boolean flag.
    PROJECT_ROOTS[entry],
  ];
  execFileSync(process.execPath, cliArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_BACKEND_URL: API_PATH,
    },
  });
  return outputDirectory;
}
