import { z } from 'zod/v3';

import { createFakeStorage } from '../../../test/support/fake-services';
import { notify } from '../notify';
import { storageKeys } from './keys';
import { createStoredStore } from './stored-store';

jest.mock('../notify', () => ({ notify: jest.fn() }));

const FORMAT = { key: 'names', schema: z.array(z.string()), initial: [] };

let storage;

beforeEach(() => {
  jest.clearAllMocks();
  storage = createFakeStorage({
    names: ['stored'],
    [storageKeys.boardCache]: [],
  });
});

function appendName() {
  return createStoredStore(storage, FORMAT).update((names) => [
    ...names,
    'added',
  ]);
}

test('applies an update made before the first read to the stored value', async () => {
  await appendName();

  expect(storage.values.get('names')).toBe('["stored","added"]');
});

test('retries a failed read before writing', async () => {
  jest
    .spyOn(storage, 'getItem')
    .mockRejectedValueOnce(new Error('Read failed'));
  await appendName();

  expect(storage.values.get('names')).toBe('["stored","added"]');
});

test('does not write while the stored value is unreadable', async () => {
  jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Read failed'));
  await appendName();

  expect(storage.values.get('names')).toBe('["stored"]');
});

test('evicts the board cache when storage is full', async () => {
  jest
    .spyOn(storage, 'setItem')
    .mockRejectedValueOnce(new Error('Quota exceeded'));
  await appendName();

  expect([...storage.values]).toEqual([['names', '["stored","added"]']]);
});

test('notifies the user when a write fails', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Quota exceeded'));
  await appendName();

  expect(notify).toHaveBeenCalledWith(
    expect.stringContaining('could not be saved'),
  );
});
