import { deepEqual, equal } from 'node:assert/strict';

import { bundledStations } from '@contract/stations';

import { journeyOf, startBackend } from '../support/darwin-backend';
import { lines, replay } from './replay';

/**
 * The only captured journey had not started. These boards carry each train's
 * real locations, which are set out here as a journey to cover the rest.
 */
function journeyInBoard(
  { trainServices, generatedAt, crs, locationName },
  index,
) {
  const row = trainServices.at(index);
  const { previousLocations = [], subsequentLocations } = row;
  const here = { ...row, crs, locationName };
  const locations = [...previousLocations, here, ...subsequentLocations];
  return journeyOf({ ...row, generatedAt, locations });
}

export const otherChecks = {
  async 'Journey: 8 public stops, 7 with hidden platforms, not started'(
    capture,
  ) {
    const name = 'service-HAB-not-started';
    const reply = await (
      await replay(capture, name)
    ).service(capture(name).rid);

    deepEqual(
      lines([reply.service], 'scheduled', 'origin', 'destination', 'platform'),
      ['20:26 | Cleethorpes | Sheffield | -'],
    );
    deepEqual(
      lines(reply.callingPoints, 'crs', 'expected', 'platform', 'state'),
      [
        'CLE | 20:26 | - | current',
        'GMB | 20:34 | - | upcoming',
        'HAB | 20:44 | - | upcoming',
        'BTB | 20:53 | - | upcoming',
        'SCU | 21:09 | - | upcoming',
        'DON | 21:44 | - | upcoming',
        'MHS | 22:13 | 1 | upcoming',
        'SHF | 22:20 | - | upcoming',
      ],
    );
    equal(reply.callingPoints[5].arrival.scheduled, '2025-05-21T21:38:00Z');
    deepEqual([reply.position, reply.portions], [null, undefined]);
  },

  async 'Journey: the same train, finished'(capture) {
    const reply = await journeyInBoard(capture('board-HAB-past-evening'), -1);
    deepEqual(lines(reply.callingPoints, 'state'), Array(8).fill('passed'));
    equal(reply.position, null);
  },

  async 'Journey: stops skipped, and cut short at Haywards Heath'(capture) {
    const reply = await journeyInBoard(capture('board-ECR-midnight'), 1);
    const timed = reply.callingPoints.filter((point) => point.expected);

    equal(reply.service.destination, 'Haywards Heath');
    equal(reply.callingPoints.filter((point) => point.cancelled).length, 9);
    deepEqual(lines(timed, 'crs', 'scheduled', 'expected'), [
      'ECR | 22:52 | 00:53',
      'GTW | 23:22 | 01:23',
      'TBD | 23:28 | 01:29',
      'BAB | 23:34 | 01:35',
      'HHE | 23:39 | 01:39',
    ]);
  },

  async 'Reference: both lists are read whole, and no name is spoilt'(capture) {
    const backend = await startBackend({
      stations: () => capture('ref-stations'),
      reasons: () => capture('ref-reason-codes'),
    });
    deepEqual((await backend.stations()).stations, bundledStations);
    deepEqual(
      lines(backend.logs, 'msg', 'status'),
      Array(2).fill('provider call | 200'),
    );
  },
};
