import { useMemo, useSyncExternalStore } from 'react';

import { mailbox } from '../stand-ins/mailbox';

export function useMailbox(name: Parameters<typeof mailbox>[0]): string {
  const { listen, read } = useMemo(() => mailbox(name), [name]);
  return useSyncExternalStore(listen, read);
}
