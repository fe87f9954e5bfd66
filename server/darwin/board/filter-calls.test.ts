// Every provider reply in this file is made up.
import {
  startBackend,
  stopBackends,
} from '../../../test/support/darwin-backend';
import {
  arrived,
  arrives,
  board,
  calls,
  cancelled,
  departed,
  departs,
  dividingTrain,
  joiningTrain,
  loopTrain,
  place,
  row,
  utc,
  wall,
} from '../../../test/support/darwin-replies';
import { http, stall } from '../../../test/support/darwin-stub';

afterEach(stopBackends);

const withBoards = (rows, options = {}) =>
  startBackend({ board: ({ subject }) => board(rows[subject]), ...options });

async function filtered(query, rows, options) {
  return (await (await withBoards(rows, options)).board(query)).services;
}

test('gives the arrival at the filter station, not at the end', async () => {
  const toBristol = { destination: [place('BRI')] };
  const services = await filtered('crs=PAD&filter=rdg', {
    PAD: [row('a', departs('08:02'), toBristol)],
    RDG: [row('a', arrives('08:27'), departs('08:29'), toBristol)],
  });
  expect(services).toMatchObject([
    { destination: 'Bristol Temple Meads', filterArrival: utc('08:27') },
  ]);
});

test('times forty rows with two provider calls', async () => {
  const minutes = Array.from({ length: 40 }, (_, index) => index + 10);
  const backend = await withBoards({
    PAD: minutes.map((minute) => row(`t${minute}`, departs(`08:${minute}`))),
    RDG: minutes.map((minute) =>
      row(`t${minute}`, arrives('08:55', `09:${minute}`)),
    ),
  });
  const { services } = await backend.board('crs=PAD&filter=RDG');

  expect(services.map((each) => each.filterArrival)).toEqual(
    minutes.map((minute) => utc(`09:${minute}`)),
  );
  expect(backend.calls('board')).toMatchObject([
    { subject: 'PAD', query: { filterCRS: 'RDG', filterType: 'to' } },
    { subject: 'RDG', query: { filterCRS: 'PAD', filterType: 'from' } },
  ]);
  expect(backend.calls('service')).toEqual([]);
});

test('looks far enough ahead for the longest ride in Britain', async () => {
  const backend = await withBoards({ ABD: [row('a', departs('08:20'))] });
  await backend.board('crs=ABD&filter=PNZ');
  expect(+backend.calls('board')[1].query.timeWindow).toBeGreaterThan(14 * 60);
});

test.each([undefined, 'Delayed', 'NoLog'])(
  'marks an arrival of type %s as only the timetable',
  async (arrivalType) => {
    const services = await filtered('crs=PAD&filter=RDG', {
      PAD: ['a', 'b', 'c'].map((rid) => row(rid, departs('08:02'))),
      RDG: [
        row('a', arrives('08:25')),
        row('b', { sta: wall('08:27'), arrivalType }),
        row('c', arrives('08:29')),
      ],
    });
    expect(services.map((each) => each.filterUnconfirmed)).toEqual([
      undefined,
      true,
      undefined,
    ]);
    expect(services[1].filterArrival).toBe(utc('08:27'));
  },
);

test.each([
  ['our row', { filterLocationCancelled: true }, {}],
  ['its own board', {}, cancelled],
])(
  'promises no time when %s says that the call is off',
  async (_name, here, there) => {
    const services = await filtered('crs=PAD&filter=OXF', {
      PAD: [row('a', departs('08:02'), here)],
      OXF: [row('a', arrives('09:00'), there)],
    });
    expect(services).toMatchObject([
      { status: 'onTime', filterArrival: null, filterCancelled: true },
    ]);
  },
);

test('spends no second call on a board with nothing running', async () => {
  const backend = await withBoards({
    PAD: [row('a', departs('08:02'), cancelled)],
  });
  const { services } = await backend.board('crs=PAD&filter=RDG');

  expect(services).toMatchObject([
    { status: 'cancelled', filterArrival: null },
  ]);
  expect(backend.calls('board')).toHaveLength(1);
});

test('says when an arriving train left the filter station', async () => {
  const backend = await withBoards({
    PAD: [row('a', arrives('08:10'))],
    SLO: [row('a', arrived('07:48'), departed('07:50', '07:51'))],
  });
  const { services } = await backend.board('crs=PAD&type=arrivals&filter=SLO');
  const [here, there] = backend.calls('board');

  expect(services[0].filterArrival).toBe(utc('07:51'));
  expect([here.query.filterType, there.query.filterType]).toEqual([
    'from',
    'to',
  ]);
  expect(there.time < '20270112T070000').toBe(true);
});

describe('on a loop', () => {
  const CLJ = [row('loop', calls('09:09')), row('loop', calls('10:05'))];
  const KNG = [row('loop', calls('09:30'))];

  test.each([
    ['departures', '10:05'],
    ['arrivals', '09:09'],
  ])('%s take the call on their own side', async (type, time) => {
    const services = await filtered(`crs=KNG&filter=CLJ&type=${type}`, {
      CLJ,
      KNG,
    });
    expect(services).toMatchObject([{ filterArrival: utc(time) }]);
  });

  test('drops the call that has the filter station behind it', async () => {
    const services = await filtered(
      'crs=CLJ&filter=KNG',
      { CLJ, KNG },
      { trains: [loopTrain] },
    );
    expect(services).toMatchObject([{ scheduled: utc('09:09') }]);
  });
});

describe('a train that changes its id on the way', () => {
  const destination = [place('PMH'), place('BOG')];
  const rows = {
    VIC: [row('main', departs('10:05'), { destination })],
    BOG: [row('rear', arrives('11:52'))],
  };
  const options = { at: utc('10:00'), trains: dividingTrain };

  test('is followed into the portion that divides off', async () => {
    expect(await filtered('crs=VIC&filter=BOG', rows, options)).toMatchObject([
      {
        destination: 'Portsmouth Harbour and Bognor Regis',
        filterArrival: utc('11:52'),
      },
    ]);
  });

  test('is followed back to before it divided', async () => {
    const query = 'crs=BOG&type=arrivals&filter=VIC';
    expect(await filtered(query, rows, options)).toMatchObject([
      { filterArrival: utc('10:05') },
    ]);
  });

  test.each([
    ['crs=BOG&filter=VIC', '09:58'],
    ['crs=VIC&filter=BOG&type=arrivals', '08:30'],
  ])('is followed through a join: %s', async (query, time) => {
    const joining = {
      BOG: [row('rear', departs('08:30'))],
      VIC: [row('main', arrives('09:58'))],
    };
    expect(
      await filtered(query, joining, { trains: joiningTrain }),
    ).toMatchObject([{ filterArrival: utc(time) }]);
  });

  test.each([
    ['fails', http(500)],
    ['stalls', stall],
  ])(
    'keeps its row, with no time, if looking it up %s',
    async (_name, answer) => {
      const faulty = { ...options, service: () => answer };
      expect(await filtered('crs=VIC&filter=BOG', rows, faulty)).toMatchObject([
        { filterArrival: null },
      ]);
    },
  );
});

test("fails when the filter station's board does", async () => {
  const backend = await startBackend({
    board: ({ subject }) =>
      subject === 'PAD' ? board([row('a', departs('08:02'))]) : http(403),
  });
  expect((await backend.get('/board?crs=PAD&filter=RDG')).statusCode).toBe(502);
});
