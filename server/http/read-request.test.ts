// Every provider reply in this file is made up.
import { startBackend, stopBackends } from '../../test/support/darwin-backend';
import { loopTrain } from '../../test/support/darwin-replies';
import { readServiceId } from './read-request';

afterEach(stopBackends);

test.each([
  ['/board', 400, 'crs must'],
  ['/board?crs=READING', 400, 'crs must'],
  ['/board?crs=RDG&crs=PAD', 400, 'crs must'],
  ['/board?crs=RDG&type=both', 400, 'type must'],
  ['/board?crs=RDG&filter=1', 400, 'filter must'],
  ['/board?crs=RDG&offset=60', 400, 'offset must'],
  ['/board?crs=RDG&offset=soon', 400, 'offset must'],
  ['/board?crs=zzz', 404, 'ZZZ'],
  ['/board?crs=RDG&filter=ZZZ', 404, 'ZZZ'],
  ['/service/', 400, 'service id'],
  ['/service/..%2FGetReasonCodeList', 400, 'service id'],
  ['/service/a%0Ab', 400, 'service id'],
  ['/service/%zz', 400, 'malformed'],
  ['/trains', 404, 'nothing'],
])('%s is a %i, with no provider call', async (url, status, words) => {
  const backend = await startBackend();
  const response = await backend.get(url);

  expect(response.statusCode).toBe(status);
  expect(response.json()).toEqual({
    code: expect.any(String),
    message: expect.stringContaining(words),
  });
  expect([...backend.calls('board'), ...backend.calls('service')]).toEqual([]);
});

test.each(['crs=rdg&type=&filter=&offset=', 'crs=Rdg&type=ARRIVALS&other=1'])(
  'accepts %s',
  async (query) => {
    const backend = await startBackend();
    expect((await backend.board(query)).station.crs).toBe('RDG');
  },
);

test.each(['1234567PADTON__', 'Ab+c/9xQ==', 'a b?c=d#e', '%2e%2e', '//a\\b'])(
  'the id %s reaches the provider and comes back unchanged',
  async (id) => {
    const backend = await startBackend({ trains: [{ ...loopTrain, rid: id }] });
    expect((await backend.service(id)).service.serviceId).toBe(id);
    expect(backend.calls('service')).toMatchObject([
      {
        subject: id,
        time: undefined,
        headers: { 'x-apikey': 'secret-services' },
      },
    ]);
  },
);

test.each(['.', '..'])('refuses the id %s, which a URL would resolve', (id) => {
  expect(readServiceId(id).isErr()).toBe(true);
});
