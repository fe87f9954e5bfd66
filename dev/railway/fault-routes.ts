import type { FastifyInstance } from 'fastify';

import { faults } from './fault';
import type { Fault } from './fault';
import type { Railway } from './start-railway';

/** Lets the app's dev switches read and set the railway's fault. */
export function addFaultRoutes(
  server: FastifyInstance,
  railway: Railway,
): void {
  let current: Fault = 'none';

  server.get('/dev/fault', async () => ({ fault: current }));
  for (const fault of faults) {
    server.post(`/dev/fault/${fault}`, async () => {
      railway.setFault(fault);
      current = fault;
      return { fault };
    });
  }
}
