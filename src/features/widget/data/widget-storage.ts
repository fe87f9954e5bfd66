import { DeviceEventEmitter } from 'react-native';

import type { Unsubscribe } from '@/core/services/device-links';
import type { KeyValueStorage } from '@/core/services/services';
import { storageKeys } from '@/core/storage/keys';

// The app and its widget run in one JavaScript runtime, but either may be
// started without the other. So each stores its news, and also announces it.
type SharedValue = 'snapshot' | 'widgetFirstUse';

export async function share(
  storage: KeyValueStorage,
  name: SharedValue,
  text: string,
): Promise<void> {
  await storage.setItem(storageKeys[name], text);
  DeviceEventEmitter.emit(storageKeys[name], text);
}

export function onShared(
  name: SharedValue,
  listener: (text: string) => void,
): Unsubscribe {
  const subscription = DeviceEventEmitter.addListener(
    storageKeys[name],
    listener,
  );
  return () => subscription.remove();
}

/** Null if nothing has been shared, or the storage cannot be read. */
export function readShared(
  storage: KeyValueStorage,
  name: SharedValue,
): Promise<string | null> {
  return storage.getItem(storageKeys[name]).catch(() => null);
}
