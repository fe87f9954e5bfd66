import { createStore, type StoreApi } from 'zustand';

import { t } from '../l10n';
import { notify } from '../notify';
import type { KeyValueStorage } from '../services/services';
import { storageKeys } from './keys';
import { readStored, type StoredFormat } from './stored-format';

type Change<Value> = (value: Value) => Value;

export interface StoredStore<Value> extends Omit<StoreApi<Value>, 'setState'> {
  /** Settles once the first read has ended, well or badly. */
  ready: Promise<void>;
  /** Changes the value at once and saves it. Never rejects. */
  update(change: Change<Value>): Promise<void>;
}

/**
 * A store whose value is kept on the device. Nothing is written until what is
 * stored has been read; changes made before then are replayed on top of it.
 */
export function createStoredStore<Value>(
  storage: KeyValueStorage,
  format: StoredFormat<Value>,
  { replaceable = false } = {},
): StoredStore<Value> {
  const { setState, ...store } = createStore<Value>(() => format.initial);
  let earlyChanges: Change<Value>[] | null = [];

  async function read(): Promise<void> {
    if (!earlyChanges) return;
    const stored = await readStored(storage, format);
    const changes = earlyChanges;
    earlyChanges = null;
    setState(
      changes.reduce<Value>((value, change) => change(value), stored),
      true,
    );
  }

  async function write(): Promise<void> {
    const json = JSON.stringify(store.getState());
    await storage.setItem(format.key, json).catch(async () => {
      // On a full device, cached boards make way for everything else.
      await storage.removeItem(storageKeys.boardCache);
      await storage.setItem(format.key, json);
    });
  }

  // A failed read is tried again before each write.
  const ready = read().catch(() => {});
  let saving = ready;

  function update(change: Change<Value>): Promise<void> {
    const changed = change(store.getState());
    if (!earlyChanges && changed === store.getState()) return saving;
    earlyChanges?.push(change);
    setState(changed, true);
    saving = saving
      .then(read)
      .then(write)
      .catch(() => {
        if (!replaceable) notify(t('common.notSaved'));
      });
    return saving;
  }

  return { ...store, ready, update };
}
