import closeWithGrace from 'close-with-grace';

import { buildServer } from '../server/build-server';
import { readSettings } from '../server/settings';
import { addFaultRoutes } from './railway/fault-routes';
import { startRailway } from './railway/start-railway';
import { usesLiveFeed } from './uses-live-feed';

async function startForDevelopment(): Promise<void> {
  const railway = usesLiveFeed(process.env) ? null : await startRailway();
  const settings = readSettings({ ...process.env, ...railway?.env });
  if (settings.isErr()) throw new Error(settings.error);

  // A simulated fault was asked for, so its warnings would only be noise.
  const level = railway ? 'error' : 'warn';
  const server = await buildServer(settings.value, { logger: { level } });
  if (railway) addFaultRoutes(server, railway);

  // Closing the railway frees any request that a stall is holding.
  closeWithGrace(async () => {
    await Promise.all([railway?.close(), server.close()]);
  });
  const { port, host } = settings.value;
  await server.listen({ port, host });
}

startForDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
