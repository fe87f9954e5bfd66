import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';

const repo = path.join(__dirname, '../..');
const inputs = [
  'app.config.ts',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
];

export const APP_ID = 'uk.amberdue.app';
export const SIGN_FONT = 'BitcountPropSingle_500Medium.ttf';

/** Generates a native project in a scratch copy, as prebuild edits its input. */
export function prebuild(
  platform: 'ios' | 'android',
  device: 'phone' | 'watch' = 'phone',
) {
  const root = mkdtempSync(path.join(tmpdir(), 'amberdue-prebuild-'));
  after(() => rmSync(root, { recursive: true }));
  for (const input of inputs) {
    cpSync(path.join(repo, input), path.join(root, input), { recursive: true });
  }
  symlinkSync(path.join(repo, 'node_modules'), path.join(root, 'node_modules'));

  const run = (tool: string, ...args: string[]) =>
    execFileSync(path.join(repo, 'node_modules/.bin', tool), args, {
      cwd: root,
      encoding: 'utf8',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_BACKEND_URL: 'https://rail.example',
        EXPO_PUBLIC_DEVICE: device,
        APPLE_TEAM_ID: 'ABCDE12345',
        APP_BUILD_NUMBER: '42',
      },
    });
  run('expo', 'prebuild', '--no-install', '--clean', '--platform', platform);

  /** What CocoaPods or Gradle would be told to link. */
  const autolinking = (command: string, target: string) =>
    JSON.parse(
      run('expo-modules-autolinking', command, '--json', '--platform', target),
    );
  return { root, autolinking };
}
