import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { API_PATH } from './web-export';

function proxyRequest(request, response, backendUrl: string) {
  const url = backendUrl + request.url.slice(API_PATH.length);
  const { method, headers } = request;
  sendRequest(url, { method, headers }, (backendResponse) => {
    response.writeHead(backendResponse.statusCode, backendResponse.headers);
    backendResponse.pipe(response);
  })
    .on('error', () => response.destroy())
    .end();
}

/** Serves the app in `webDirectory`, and proxies `API_PATH` to `backendUrl`. */
export async function startWebServer(webDirectory: string, backendUrl: string) {
  const serveFile = sirv(webDirectory, { single: true });
  const server = createServer((request, response) => {
    if (request.url.startsWith(`${API_PATH}/`))
      proxyRequest(request, response, backendUrl);
    else serveFile(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
