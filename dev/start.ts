import 'dotenv/config';

import { concurrently } from 'concurrently';

import { usesLiveFeed } from './uses-live-feed';

const appPort = process.env.APP_PORT?.trim() || '8081';
const isLive = usesLiveFeed(process.env);

const appEnv = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Metro cannot serve a lazy import from outside the dev/ project root.
  EXPO_NO_METRO_LAZY: '1',
  // A release's address may be in .env, but development has its own backend.
  EXPO_PUBLIC_BACKEND_URL: '',
  EXPO_PUBLIC_DEV_BACKEND_PORT: process.env.PORT?.trim() || '8787',
  EXPO_PUBLIC_DEV_FEED: isLive ? 'live' : 'simulated',
};

console.log(`
Amberdue, on ${isLive ? 'the live feed' : 'simulated trains'}. Ctrl-C stops everything.

  Open http://localhost:${appPort}
`);

concurrently(
  [
    { name: 'backend', command: 'tsx dev/server.ts' },
    {
      name: 'app',
      command: `expo start dev --dev-client --port ${appPort}`,
      env: appEnv,
    },
  ],
  { killOthersOn: ['failure', 'success'] },
).result.catch(() => (process.exitCode = 1));
