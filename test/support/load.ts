import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';

import { scripts } from '../../package.json';

/** The heap limits that `npm start` passes to Node. */
export const HEAP_FLAGS = scripts.start.match(/--max-\S+/g);

export const PROVIDER_LATENCY_MS = 100;
export const GZIP_HEADERS = { 'accept-encoding': 'gzip' };

/** All generated load comes from one address, so the rate limit is lifted. */
export const NO_RATE_LIMIT = { RATE_LIMIT_PER_MINUTE: '1000000000' };

const MEMORY_SAMPLE_INTERVAL_MS = 250;

/** Sends a GET to `url`. The returned body is not decompressed. */
export async function timeRequest(url: string) {
  const startTime = performance.now();
  const [response] = await once(
    get(url, { headers: GZIP_HEADERS }),
    'response',
  );
  const body = await buffer(response);
  const head = `HTTP/1.1 200 OK\r\n${response.rawHeaders.join('\r\n')}\r\n\r\n`;
  return {
    status: response.statusCode,
    headers: response.headers,
    body,
    byteCount: head.length + body.length,
    durationMs: performance.now() - startTime,
  };
}

export function runConcurrently(
  count: number,
  runClient: (index: number) => Promise<void>,
) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => runClient(index)),
  );
}

/** Returns the peak resident size of process `pid` during `load`, in MB. */
export async function measurePeakMemory(pid: number, load: Promise<unknown>) {
  const readResidentSize = () =>
    promisify(execFile)('ps', ['-o', 'rss=', '-p', String(pid)]);
  const pendingSamples = [];
  const timer = setInterval(
    () => pendingSamples.push(readResidentSize()),
    MEMORY_SAMPLE_INTERVAL_MS,
  );
  await load.finally(() => clearInterval(timer));
  const samples = await Promise.all([...pendingSamples, readResidentSize()]);
  const peakKibibytes = Math.max(
    ...samples.map(({ stdout }) => Number(stdout)),
  );
  return (peakKibibytes * 1024) / 1e6;
}
