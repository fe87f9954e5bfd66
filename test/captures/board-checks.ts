import { deepEqual, doesNotMatch, equal, match } from 'node:assert/strict';

import { lines, replay } from './replay';

const ECR = 'board-ECR-midnight';
const HAB = 'board-HAB-past-evening';
const VIC = 'board-VIC-departed-suppressed';

const boardFrom = async (capture, name, query) =>
  (await replay(capture, name)).board(query);

const lateReason = (capture, code) =>
  capture('ref-reason-codes').find((each) => each.code === code).lateReason;

// ECR and HAB were captured in summer, so UTC is an hour behind their signs.
export const boardChecks = {
  async 'ECR: the 23:52 is still to come, at 01:53 on platform 6'(capture) {
    const reply = await boardFrom(capture, ECR, 'crs=ECR');
    deepEqual(reply.station, { crs: 'ECR', name: 'East Croydon' });
    equal(reply.fetchedAt, '2026-09-27T00:40:05Z');
    deepEqual(reply.services, [
      {
        serviceId: capture(ECR).trainServices[1].rid,
        origin: 'Bedford',
        destination: 'Haywards Heath',
        operator: 'Thameslink',
        scheduled: '2026-09-26T22:52:00Z',
        expected: '2026-09-27T00:53:00Z',
        filterArrival: null,
        platform: '6',
        status: 'delayed',
        reason: lateReason(capture, 832),
        coaches: 12,
      },
    ]);
  },

  async 'ECR: arrivals show its arrival times'(capture) {
    const { services } = await boardFrom(capture, ECR, 'crs=ECR&type=arrivals');
    deepEqual(lines(services, 'scheduled', 'expected', 'origin'), [
      '22:51 | 00:52 | Bedford',
    ]);
  },

  async 'ECR: the train that has left is an earlier one'(capture) {
    const { services } = await boardFrom(capture, ECR, 'crs=ECR&offset=-60');
    deepEqual(lines(services, 'scheduled', 'actual', 'platform'), [
      '22:38 | 22:50 | 4',
    ]);
  },

  async 'ECR: notices are plain text'(capture) {
    const { notices } = await boardFrom(capture, ECR, 'crs=ECR');
    equal(notices.length, 4);
    for (const notice of notices) doesNotMatch(notice, /[<>]|http|\s$/);
    for (const linked of notices.slice(0, 3)) match(linked, / website\.$/);
  },

  async 'HAB: nothing is left on the live board'(capture) {
    const { services, notices } = await boardFrom(capture, HAB, 'crs=HAB');
    deepEqual([services, notices], [[], []]);
  },

  async 'HAB: seven departures, with seconds dropped'(capture) {
    const { services } = await boardFrom(capture, HAB, 'crs=HAB&offset=-60');
    deepEqual(
      lines(services, 'scheduled', 'actual', 'status', 'platform', 'coaches'),
      [
        '19:15 | 19:14 | onTime | 2 | -',
        '19:28 | 19:30 | delayed | 2 | 6',
        '19:32 | 19:34 | delayed | 2 | -',
        '19:44 | 19:47 | delayed | 1 | 3',
        '20:27 | 20:44 | delayed | 2 | 3',
        '20:33 | 20:32 | onTime | 1 | -',
        '20:44 | 20:47 | delayed | 1 | 6',
      ],
    );
    equal(services[4].reason, lateReason(capture, 913));
  },

  async 'VIC: a suppressed train shows once gone, without its platform'(
    capture,
  ) {
    deepEqual((await boardFrom(capture, VIC, 'crs=VIC')).services, []);
    const { services } = await boardFrom(capture, VIC, 'crs=VIC&offset=-60');
    deepEqual(lines(services, 'scheduled', 'actual', 'platform', 'via'), [
      '17:27 | 17:30 | - | via Herne Hill',
    ]);
  },

  async 'VIC: a train that starts here is no arrival'(capture) {
    const query = 'crs=VIC&type=arrivals&offset=-60';
    deepEqual((await boardFrom(capture, VIC, query)).services, []);
  },
};
