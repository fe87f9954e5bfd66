// Every provider reply in this file is made up.
import { ok } from 'neverthrow';

import {
  startBackend,
  stopBackends,
} from '../../../test/support/darwin-backend';
import { board } from '../../../test/support/darwin-replies';
import { http } from '../../../test/support/darwin-stub';
import { queueCalls } from './call-queue';

describe('faults', () => {
  afterEach(stopBackends);

  test.each([429, 500])(
    'a single %i is hidden by one retry',
    async (status) => {
      const answers = [http(status), board([])];
      const backend = await startBackend({ board: () => answers.shift() });
      expect((await backend.get('/board?crs=PAD')).statusCode).toBe(200);
    },
  );

  test.each([
    [{}, 10],
    [{ 'retry-after': '45' }, 45],
    [{ 'retry-after': '86400' }, 300],
  ])('a second 429 with %j rests for %i s', async (headers, seconds) => {
    const backend = await startBackend({ board: () => http(429, '', headers) });
    expect(await backend.get('/board?crs=PAD')).toMatchObject({
      statusCode: 429,
      headers: { 'retry-after': `${seconds}` },
    });

    backend.answers.board = () => board([]);
    backend.advance((seconds - 1) * 1000);
    expect((await backend.get('/board?crs=RDG')).headers['retry-after']).toBe(
      '1',
    );
    expect(backend.calls('board')).toHaveLength(2);

    backend.advance(1000);
    expect((await backend.get('/board?crs=RDG')).statusCode).toBe(200);
  });

  test('one product rests while the others work', async () => {
    const backend = await startBackend({ service: () => http(429) });
    expect((await backend.get('/service/a')).statusCode).toBe(429);
    expect((await backend.get('/board?crs=PAD')).statusCode).toBe(200);
  });
});

describe('pacing, on a fake clock', () => {
  beforeEach(() => jest.useFakeTimers({ now: 0 }));
  afterEach(() => jest.useRealTimers());

  function paced(gapMs) {
    const sent = [];
    const send = async ({ path }) => ok(sent.push(`${path}@${Date.now()}`));
    const caller = queueCalls(send, gapMs, Date.now);
    const call = (path, deadline = new AbortController().signal) =>
      caller({ product: 'boards', path, deadline });
    return { sent, call };
  }

  test.each([
    [100, ['a@0', 'b@100', 'c@200']],
    [0, ['a@0', 'b@0', 'c@0']],
  ])('starts calls %i ms apart', async (gapMs, starts) => {
    const { sent, call } = paced(gapMs);
    for (const path of 'abc') call(path);
    await jest.advanceTimersByTimeAsync(1000);
    expect(sent).toEqual(starts);
  });

  test('turns new work away when full, but finishes what has begun', async () => {
    const { sent, call } = paced(100);
    const { signal } = new AbortController();
    await call('page 1', signal);
    const crowd = Array.from({ length: 100 }, () => call('other'));
    call('page 2', signal);
    await jest.advanceTimersByTimeAsync(5000);

    const refused = (await Promise.all(crowd)).filter((each) => each.isErr());
    expect(refused).toHaveLength(60);
    expect(refused[0].error.kind).toBe('feedBusy');
    expect(sent[1]).toBe('page 2@100');
  });

  test('never sends a call whose time ran out in the queue', async () => {
    const { sent, call } = paced(100);
    const deadline = new AbortController();
    await call('a');
    const late = call('b', deadline.signal);
    deadline.abort();
    await jest.advanceTimersByTimeAsync(1000);

    expect((await late).error).toEqual({ kind: 'feedTimeout' });
    expect(sent).toEqual(['a@0']);
  });
});
