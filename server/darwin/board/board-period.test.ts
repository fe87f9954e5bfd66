// Every provider reply in this file is made up.
import {
  idsOf,
  rowsOf,
  startBackend,
  stopBackends,
} from '../../../test/support/darwin-backend';
import {
  arrived,
  arrives,
  board,
  cancelled,
  departed,
  departs,
  row,
  utc,
  wall,
} from '../../../test/support/darwin-replies';

afterEach(stopBackends);

const looseBoard = board([
  row('left', departed('17:10', '17:12:40')),
  row('unlogged', { std: wall('17:11'), departureType: 'NoLog' }),
  row('delayed', { std: wall('17:12'), departureType: 'Delayed' }),
  row('silent', { std: wall('17:13') }),
  row('long cancelled', departs('17:19'), cancelled),
  row('overdue', departs('17:20', '17:31')),
  row('just cancelled', departs('17:21'), cancelled),
  row('last', departs('19:23')),
  row('too far ahead', departs('19:24')),
]);

test('keeps an overdue train on the live board until it has left', async () => {
  const rows = await rowsOf(looseBoard, { at: utc('17:23') });

  expect(idsOf(rows)).toEqual([
    'delayed',
    'silent',
    'overdue',
    'just cancelled',
    'last',
  ]);
  expect(rows[2]).toMatchObject({
    scheduled: '2027-01-12T17:20:00Z',
    expected: '2027-01-12T17:31:00Z',
    status: 'delayed',
  });
});

test('gives the earlier board the trains that have gone', async () => {
  const backend = await startBackend({
    at: utc('17:23'),
    board: () => looseBoard,
  });
  const { services } = await backend.board('crs=PAD&offset=-60');

  expect(backend.calls('board')).toMatchObject([
    { time: '20270112T162300', query: { timeWindow: '60' } },
  ]);
  expect(services).toMatchObject([
    { serviceId: 'left', actual: utc('17:12'), expected: utc('17:12') },
    { serviceId: 'unlogged', expected: null, status: 'unknown' },
    { serviceId: 'long cancelled' },
  ]);
});

test('has a standing train arrived but not departed', async () => {
  const reply = board([
    row('standing', arrived('07:58'), departs('08:03')),
    row('arrival missed', arrives('07:50'), departed('07:51')),
  ]);
  const idsOn = async (query) => idsOf(await rowsOf(reply, { query }));

  expect(await idsOn('crs=SLO')).toEqual(['standing']);
  expect(await idsOn('crs=SLO&type=arrivals')).toEqual([]);
  expect(await idsOn('crs=SLO&type=arrivals&offset=-60')).toHaveLength(2);
});
