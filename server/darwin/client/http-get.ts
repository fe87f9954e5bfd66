import http, { type IncomingHttpHeaders, type RequestOptions } from 'node:http';
import https from 'node:https';
import { text } from 'node:stream/consumers';

export interface HttpResponse {
  status: number;
  headers: IncomingHttpHeaders;
  body: string;
}

/**
 * Sends a GET with `node:http`. `fetch` retains each response until a major
 * garbage collection, which under load uses more memory than all the caches.
 * Redirects are not followed, so `options.headers` only reach `url`.
 */
export function sendGetRequest(
  url: URL,
  options: RequestOptions,
): Promise<HttpResponse> {
  const client = url.protocol === 'https:' ? https : http;
  return new Promise((resolve, reject) => {
    client
      .get(url, options, (response) => {
        const { statusCode: status = 0, headers } = response;
        text(response).then(
          (body) => resolve({ status, headers, body }),
          reject,
        );
      })
      .on('error', reject);
  });
}
