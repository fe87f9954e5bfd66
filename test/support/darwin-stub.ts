import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

const OPERATIONS = {
  'boards/GetArrivalDepartureBoardByCRS': 'board',
  'services/GetServiceDetailsByRID': 'service',
  'reference/GetReasonCodeList': 'reasons',
  'reference/GetStationList': 'stations',
};

/** An answer with any status, body and headers. */
export const http =
  (status, body = '', headers = {}) =>
  (response) =>
    response.writeHead(status, headers).end(body);

/** An answer that never comes. */
export const stall = () => {};

/**
 * A provider on the loopback address that says what it is told to. `answer`
 * gets each call, and gives JSON or a function that writes the response.
 */
export async function startStub(answer) {
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, `http://${request.headers.host}`);
    const [, product, operation, subject = '', time] = url.pathname.split('/');
    const reply = await answer({
      kind: OPERATIONS[`${product}/${operation}`],
      subject: decodeURIComponent(subject),
      time,
      url: url.href,
      query: Object.fromEntries(url.searchParams),
      headers: request.headers,
    });
    if (typeof reply === 'function') reply(response);
    else response.end(JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  const env = {};
  for (const product of ['boards', 'services', 'reference']) {
    const prefix = `DARWIN_${product.toUpperCase()}`;
    env[`${prefix}_URL`] = `http://127.0.0.1:${port}/${product}`;
    env[`${prefix}_KEY`] = `secret-${product}`;
  }
  return {
    env,
    openConnections: () =>
      new Promise<number>((resolve) =>
        server.getConnections((_error, count) => resolve(count)),
      ),
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
