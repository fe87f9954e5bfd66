// Every provider reply in this file is made up.
import {
  journeyOf,
  rowsOf,
  stopBackends,
} from '../../test/support/darwin-backend';
import {
  board,
  calls,
  departed,
  departs,
  row,
  stop,
  train,
  utc,
} from '../../test/support/darwin-replies';
import { toWireWindow } from './wall-time';

afterEach(stopBackends);

const spring = (time) => `2027-03-28T${time}:00`;
const autumn = (time) => `2027-10-31T${time}:00`;
const hourAndMinute = (instant) => instant.slice(11, 16);

async function timesAt(generatedAt, part, query = 'crs=PAD') {
  const reply = board([row('a', part)], { generatedAt });
  const [service] = await rowsOf(reply, { at: generatedAt, query });
  return [service.scheduled, service.expected].map(hourAndMinute).join(' ');
}

test('orders a board across midnight', async () => {
  const reply = board([
    row('b', departs('2027-01-13T00:07:00')),
    row('a', departs('23:52')),
  ]);
  expect(await rowsOf(reply, { at: utc('23:45') })).toMatchObject([
    { scheduled: '2027-01-12T23:52:00Z' },
    { scheduled: '2027-01-13T00:07:00Z' },
  ]);
});

test('counts a delay across the skipped hour in real minutes', async () => {
  const part = departs(spring('00:55'), spring('02:05'));
  expect(await timesAt(`${spring('00:50')}Z`, part)).toBe('00:55 01:05');
});

test.each([
  ['00:45', '+01:00', '01:10', '01:10', '00:10 00:10'],
  ['01:20', '+01:00', '01:30', '01:35', '00:30 00:35'],
  ['01:20', '+00:00', '01:30', '01:35', '01:30 01:35'],
  ['01:50', '+01:00', '01:55', '01:05', '00:55 01:05'],
  ['01:35', '+01:00', '01:10', '01:10', '01:10 01:10'],
  ['01:05', '+00:00', '01:50', '01:50', '01:50 01:50'],
  ['01:05', '+00:00', '00:30', '01:10', '23:30 01:10'],
])(
  'in the repeated hour, at %s%s, a train due %s and expected %s is %s UTC',
  async (now, offset, due, estimate, times) => {
    const part = departs(autumn(due), autumn(estimate));
    expect(await timesAt(autumn(now) + offset, part)).toBe(times);
  },
);

test('never puts a departure that has happened in the future', async () => {
  const part = departed(autumn('01:40'));
  const now = `${autumn('01:20')}+00:00`;
  expect(await timesAt(now, part, 'crs=PAD&offset=-60')).toBe('00:40 00:40');
});

test.each([
  ['00:50 01:40 01:15 02:05', '23:50 00:40 01:15 02:05'],
  ['01:30 01:50 02:10', '01:30 01:50 02:10'],
  ['01:50 01:10', '00:50 01:10'],
  ['01:05 01:45', '00:05 00:45'],
])(
  'runs the stops %s through the repeated hour in order',
  async (due, times) => {
    const stops = due
      .split(' ')
      .map((time) => stop('RDG', calls(autumn(time))));
    const generatedAt = `${autumn('00:30')}+01:00`;
    const { callingPoints } = await journeyOf(
      train('a', stops, { generatedAt }),
    );

    for (const field of ['scheduled', 'expected']) {
      const read = callingPoints.map((point) => hourAndMinute(point[field]));
      expect(read.join(' ')).toBe(times);
    }
  },
);

test.each([
  ['spans the skipped hour', spring('00:30'), '20270328T003000', 180],
  ['starts at the first 01:30', autumn('00:30'), '20271031T005900', 151],
  ['starts at the second 01:30', autumn('01:30'), '20271031T005900', 211],
])('widens a request that %s', (_name, from, time, minutes) => {
  const start = Date.parse(`${from}Z`);
  expect(toWireWindow({ start, end: start + 7_200_000 })).toEqual({
    time,
    minutes,
  });
});
