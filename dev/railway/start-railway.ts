import { buildFeed, settingsFor } from './build-feed';
import type { Calls, FeedState } from './build-feed';
import type { Fault } from './fault';
import { createTimetable } from './timetable/timetable';
import type { Train, TrainSource } from './train';

export interface RailwayOptions {
  /** Decides which trains are late or cancelled. */
  seed?: number;
  /** The clock that the trains move by. */
  now?: () => number;
  /** How long each answer takes. */
  latencyMs?: number;
  /** Any free port unless given. */
  port?: number;
}

export interface Railway {
  url: string;
  /** The six `DARWIN_*` settings that point the backend here. */
  env: Record<string, string>;
  /** Running totals. */
  calls: Readonly<Calls>;
  setFault(fault: Fault): void;
  /**
   * Runs exactly these trains, with these HTML notices on every board. Null
   * brings the timetable back.
   */
  stage(trains: Train[] | null, notices?: string[]): void;
  close(): Promise<void>;
}

function staged(trains: Train[], notices: string[]): TrainSource {
  return {
    trainsAt: () => trains,
    trainsWithId: () => trains,
    noticesAt: () => notices,
  };
}

/** Starts a simulated Darwin feed on the loopback address. */
export async function startRailway({
  seed = 1,
  now = () => Date.now(),
  latencyMs = 0,
  port = 0,
}: RailwayOptions = {}): Promise<Railway> {
  const timetable = createTimetable(seed, now);
  const state: FeedState = {
    source: timetable,
    fault: 'none',
    calls: { board: 0, service: 0, stations: 0, reasons: 0 },
    latencyMs,
    now,
  };
  const feed = buildFeed(state);
  const url = await feed.listen({ host: '127.0.0.1', port });

  return {
    url,
    env: settingsFor(url),
    calls: state.calls,
    setFault(fault) {
      state.fault = fault;
    },
    stage(trains, notices = []) {
      state.source = trains ? staged(trains, notices) : timetable;
    },
    close: () => feed.close(),
  };
}
