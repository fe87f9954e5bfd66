import { startRailway } from '../../dev/railway/start-railway';
import { buildServer } from '../../server/build-server';
import { readSettings } from '../../server/settings';
import { startWebServer } from './web-server';

/**
 * Starts the simulated railway, the real backend and a web server for
 * `webDirectory`. The railway and the backend both read the time from `now`.
 */
export async function startAppServers({
  webDirectory,
  now = Date.now,
  latencyMs = 0,
}) {
  const railway = await startRailway({ now, latencyMs });
  const settings = readSettings({ ...railway.env, DARWIN_CALL_GAP_MS: '0' });
  const backend = await buildServer(settings._unsafeUnwrap(), { now });
  const backendUrl = await backend.listen({ host: '127.0.0.1', port: 0 });
  const webServer = await startWebServer(webDirectory, backendUrl);
  return {
    url: webServer.url,
    railway,
    async close() {
      await webServer.close();
      await Promise.all([railway.close(), backend.close()]);
    },
  };
}
