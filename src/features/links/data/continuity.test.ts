import { setImmediate as settle } from 'node:timers/promises';

import { continuity } from '@modules/continuity';

import { createHandoff, createSpotlightSearch } from './continuity';

jest.mock('@modules/continuity', () => ({
  continuity: {
    ...jest
      .requireActual('../../../../test/support/native-events')
      .nativeEvents(),
    takeLink: jest.fn(),
    offerActivity: jest.fn(),
    withdrawActivity: jest.fn(),
    replaceEntries: jest.fn(),
  },
}));

const reading = { title: 'Reading', subtitle: 'RDG', link: 'app://board/RDG' };
let inbox;

function arrive(origin, link) {
  inbox[origin] = [link];
  continuity.emit('onLinkWaiting');
}

beforeEach(() => {
  jest.resetAllMocks();
  continuity.reset();
  inbox = {};
  continuity.takeLink.mockImplementation((from) => inbox[from]?.pop() ?? null);
});

test.each([
  ['handoff', 'spotlight', createHandoff],
  ['spotlight', 'handoff', createSpotlightSearch],
])('%s hears its own links, from a cold start on', (own, other, create) => {
  const heard = jest.fn();
  arrive(own, 'app://board/RDG');
  const stop = create().onLink(heard);
  arrive(other, 'app://board/PAD');
  arrive(own, 'app://board/SLO');
  stop();
  arrive(own, 'app://board/OXF');
  expect(heard.mock.calls).toEqual([['app://board/RDG'], ['app://board/SLO']]);
});

test('offers a place, then withdraws it', () => {
  const handoff = createHandoff();
  handoff.publish(reading);
  expect(continuity.offerActivity).toHaveBeenCalledWith(
    'Reading',
    reading.link,
  );
  expect(continuity.withdrawActivity).not.toHaveBeenCalled();
  handoff.publish(null);
  expect(continuity.withdrawActivity).toHaveBeenCalled();
});

test('a batch waits for the one before it, and outlives its failure', async () => {
  let fail;
  continuity.replaceEntries.mockReturnValueOnce(
    new Promise((_, reject) => (fail = reject)),
  );
  const search = createSpotlightSearch();
  const first = search.replace('favourites', [reading]);
  const second = search.replace('favourites', []);
  await settle();
  expect(continuity.replaceEntries.mock.calls).toEqual([
    ['favourites', [reading]],
  ]);

  fail(new Error('index unavailable'));
  await expect(first).rejects.toThrow('index unavailable');
  await second;
  expect(continuity.replaceEntries).toHaveBeenLastCalledWith('favourites', []);
});
