import { spokenRow } from '@/features/board/presentation/wording';
import type { BoardType } from '@contract/board-request';
import type { BoardReply, StationsReply } from '@contract/replies';

import { startRailway } from '../../dev/railway/start-railway';
import type { Stop, Train } from '../../dev/railway/train';
import { buildServer } from '../../server/build-server';
import { readSettings } from '../../server/settings';

// In summer, so that UK clocks differ from UTC.
const at = (clock: string): string => `2027-07-01T${clock}:00+01:00`;
const now = (): number => Date.parse(at('08:00'));

function stop(crs: string, clock: string, more?: Partial<Stop>): Stop {
  return { crs, time: at(clock), ...more };
}

const TRAINS: Train[] = [
  {
    id: 'late',
    lateMinutes: 10,
    reason: 'signalling',
    stops: [
      stop('PAD', '07:30'),
      stop('SLO', '07:45'),
      stop('RDG', '08:04', { arrives: at('08:02'), platform: '9' }),
      stop('DID', '08:18', { arrives: at('08:16') }),
      stop('SWI', '08:35', { cancelled: true }),
      stop('BRI', '09:10'),
    ],
  },
  {
    id: 'cancelled',
    cancelled: true,
    stops: [stop('RDG', '08:06'), stop('OXF', '08:30')],
  },
  {
    id: 'held',
    noEstimate: true,
    lateMinutes: 30,
    stops: [stop('RDG', '08:08'), stop('BSK', '08:33')],
  },
  { id: 'bus', bus: true, stops: [stop('RDG', '08:10'), stop('NBY', '09:00')] },
  {
    id: 'dividing',
    stops: [
      stop('RDG', '08:12', { platform: '8B' }),
      stop('SWI', '08:40'),
      stop('CDF', '09:40'),
    ],
    portion: {
      id: 'rear',
      stops: [stop('SWI', '08:44'), stop('CNM', '09:45')],
    },
  },
  {
    id: 'silent',
    noReport: true,
    stops: [stop('RDG', '08:15'), stop('PAD', '08:40')],
  },
];

/** What the real backend says about a staged morning, and how the app reads it out. */
export async function askBackend(): Promise<object> {
  const railway = await startRailway({ now });
  railway.stage(TRAINS);
  const server = await buildServer(readSettings(railway.env)._unsafeUnwrap(), {
    now,
  });

  const replies: Record<string, unknown> = {};
  const spoken: Record<string, string[]> = {};
  async function ask<Reply>(path: string): Promise<Reply> {
    const response = await server.inject(path);
    if (response.statusCode !== 200)
      throw new Error(`${path}: ${response.body}`);
    return (replies[path] = response.json<Reply>());
  }

  try {
    const { stations } = await ask<StationsReply>('/stations');
    replies['/stations'] = {
      stations: stations.filter(({ crs }) =>
        ['PAD', 'RDG', 'SWI'].includes(crs),
      ),
    };
    for (const type of ['departures', 'arrivals'] satisfies BoardType[]) {
      const { services } = await ask<BoardReply>(`/board?crs=RDG&type=${type}`);
      spoken[type] = services.map((service) => spokenRow(service, type));
    }
    await ask('/board?crs=RDG&type=departures&filter=SWI');
    await ask('/board?crs=PAD&type=departures');
    await ask('/service/late');
    await ask('/service/dividing');
  } finally {
    await server.close();
    await railway.close();
  }
  const about = 'Written by `npx tsx test/vectors/record-backend.ts`.';
  return { about, replies, spoken };
}
