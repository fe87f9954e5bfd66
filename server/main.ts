import closeWithGrace from 'close-with-grace';

import { buildServer } from './build-server';
import { readSettings, type Settings } from './settings';

async function serve(settings: Settings): Promise<void> {
  const server = await buildServer(settings, { logger: true });

  closeWithGrace({ logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.fatal({ err }, 'stopping after an error');
    else server.log.info({ signal }, 'stopping');
    await server.close();
  });

  await server.listen({ port: settings.port, host: settings.host });
}

readSettings(process.env).match(serve, (message) => {
  console.error(message);
  process.exitCode = 1;
});
