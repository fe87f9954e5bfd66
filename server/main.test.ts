// Every provider reply in this file is made up.
import { spawnSync } from 'node:child_process';
import { setTimeout as pause } from 'node:timers/promises';

import { toUkWallTime } from '@contract/uk-time';

import { buildBackend, startProcess } from '../test/support/darwin-process';
import {
  board,
  departs,
  reasonList,
  row,
} from '../test/support/darwin-replies';
import { startStub } from '../test/support/darwin-stub';

let build, stub, backend;

beforeAll(() => {
  build = buildBackend();
});
afterAll(() => build.remove());

test('will not start without its keys, and says which', () => {
  const { status, stderr } = spawnSync(process.execPath, [build.file], {
    env: {},
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toContain('DARWIN_BOARDS_KEY is missing');
});

describe('the production build', () => {
  afterEach(() => Promise.all([backend.stop(), stub.close()]));

  async function start(answerBoard, env = {}) {
    stub = await startStub((call) =>
      call.kind === 'board' ? answerBoard(call) : reasonList,
    );
    backend = await startProcess([build.file], { ...stub.env, ...env });
    return fetch(`${backend.url}/board?crs=PAD`);
  }

  test.each(['America/Los_Angeles', 'Asia/Kolkata'])(
    'keeps UK time in %s',
    async (TZ) => {
      const ukNow = () => toUkWallTime(Date.now()).replace(/[-:]/g, '');
      const times = [ukNow()];
      const response = await start(
        ({ time }) => {
          times.push(time, ukNow());
          return board([row('a', departs('2020-07-01T00:30:00'))]);
        },
        { TZ },
      );

      expect(times).toEqual(times.toSorted());
      expect((await response.json()).services).toMatchObject([
        { scheduled: '2020-06-30T23:30:00Z' },
      ]);
    },
  );

  test('finishes a request that is under way when told to stop', async () => {
    let exit;
    const response = await start(() => {
      exit = backend.stop();
      return pause(300, board([]));
    });

    expect(response.status).toBe(200);
    expect(await exit).toBe(0);
  });
});
