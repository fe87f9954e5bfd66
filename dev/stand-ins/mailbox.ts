import type { Unsubscribe } from '@/core/services/device-links';

export type DeviceName = 'phone' | 'tablet' | 'watch';

type Name =
  | 'snapshot'
  | 'firstUse'
  | `index.${'stations' | 'favourites'}`
  | `${'activity' | 'handoff' | 'search'}.${DeviceName}`;

export interface Mailbox {
  read: () => string;
  post: (text: string) => void;
  /** Hears what is there now, and whatever another window posts. */
  listen: (listener: (text: string) => void) => Unsubscribe;
}

/** The latest of one kind of message, shared by this browser's windows. */
export function mailbox(name: Name): Mailbox {
  const key = `amberdue.dev.${name}`;
  const read = (): string => localStorage.getItem(key) ?? '';
  return {
    read,
    post: (text) => localStorage.setItem(key, text),
    listen(listener) {
      const onStorage = (event: StorageEvent): void => {
        if (event.key === key) listener(read());
      };
      listener(read());
      addEventListener('storage', onStorage);
      return () => removeEventListener('storage', onStorage);
    },
  };
}
