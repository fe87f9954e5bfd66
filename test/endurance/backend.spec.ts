import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from '@playwright/test';

import { bundledStations } from '@contract/stations';
import { MINUTE, SECOND } from '@contract/uk-time';

import { buildBackend, startProcess } from '../support/darwin-process';
import { http, stall, startStub } from '../support/darwin-stub';
import { createGeneratedFeed } from '../support/generated-feed';
import {
  HEAP_FLAGS,
  measurePeakMemory,
  NO_RATE_LIMIT,
  PROVIDER_LATENCY_MS,
  runConcurrently,
  timeRequest,
} from '../support/load';

const LOAD_DURATION_MS = 2 * MINUTE;
const PHASE_DURATION_MS = 8 * SECOND;
const CLIENT_COUNT = 64;

// The provider cycles through these. `null` is a healthy phase.
const FAULT_PHASES = [
  null,
  http(500),
  null,
  stall,
  null,
  http(200, '<html>'),
  (response) => response.destroy(),
  http(429),
];

function getRequestPath(clientIndex: number, requestIndex: number) {
  const { crs } = bundledStations[requestIndex % bundledStations.length];
  const paths = [
    '/board?crs=RDG',
    `/board?crs=${crs}`,
    `/board?crs=${crs}&type=arrivals&offset=-60`,
    `/board?crs=${crs}&filter=PAD`,
    `/service/${requestIndex}`,
    '/stations',
    '/board?crs=invalid',
  ];
  return paths[clientIndex % paths.length];
}

test.describe('the backend after 2 minutes of load and provider faults', () => {
  test.describe.configure({ mode: 'serial' });

  const statusCounts = {};
  let build, provider, backend, peakMegabytes;

  test.beforeAll(async () => {
    build = buildBackend();
    const getReply = createGeneratedFeed(60);
    const startTime = Date.now();
    const isLoadRunning = () => Date.now() - startTime < LOAD_DURATION_MS;
    provider = await startStub((call) => {
      const phaseIndex = Math.floor(
        (Date.now() - startTime) / PHASE_DURATION_MS,
      );
      const fault =
        isLoadRunning() && FAULT_PHASES[phaseIndex % FAULT_PHASES.length];
      return sleep(PROVIDER_LATENCY_MS, fault || getReply(call));
    });
    backend = await startProcess([...HEAP_FLAGS, build.file], {
      ...provider.env,
      ...NO_RATE_LIMIT,
    });

    let requestCount = 0;
    const load = runConcurrently(CLIENT_COUNT, async (clientIndex) => {
      while (isLoadRunning()) {
        const { status } = await timeRequest(
          backend.url + getRequestPath(clientIndex, requestCount++),
        );
        statusCounts[status] = (statusCounts[status] ?? 0) + 1;
      }
    });
    peakMegabytes = await measurePeakMemory(backend.pid, load);
    console.log({ requestCount, statusCounts, peakMegabytes });
  });

  test.afterAll(async () => {
    await backend.stop();
    await provider.close();
    build.remove();
  });

  test('has sent only documented statuses', () => {
    expect(Object.keys(statusCounts)).toEqual([
      '200',
      '400',
      '429',
      '502',
      '504',
    ]);
  });

  test('has stayed under 200 MB', () => {
    expect(peakMegabytes).toBeLessThan(200);
  });

  test('recovers without a restart', async () => {
    const uncachedUrl = `${backend.url}/board?crs=RDG&filter=SLO`;

    await expect
      .poll(() => timeRequest(uncachedUrl), { timeout: MINUTE })
      .toMatchObject({ status: 200 });
  });
});
