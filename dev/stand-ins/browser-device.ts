import AsyncStorage from '@react-native-async-storage/async-storage';

import type { LinkSource } from '@/core/services/device-links';
import type { KeyValueStorage, Services } from '@/core/services/services';
import { PHONE_FROM } from '@/core/theme/use-width-band';

import { mailbox, type DeviceName, type Mailbox } from './mailbox';

/** The devices page names its frames. Any other window goes by its width. */
function getDeviceName(): DeviceName {
  if (window.name === 'tablet') return 'tablet';
  return innerWidth < PHONE_FROM ? 'watch' : 'phone';
}

function ownStorage(name: DeviceName): KeyValueStorage {
  return {
    getItem: (key) => AsyncStorage.getItem(`${name}.${key}`),
    setItem: (key, value) => AsyncStorage.setItem(`${name}.${key}`, value),
    removeItem: (key) => AsyncStorage.removeItem(`${name}.${key}`),
  };
}

// A link waits in its box until it is taken, as it must on a cold start.
function linksFrom({ listen, post }: Mailbox): LinkSource['onLink'] {
  return (listener) =>
    listen((link) => {
      if (!link) return;
      post('');
      listener(link);
    });
}

function particulars(name: DeviceName): Partial<Services> {
  const snapshot = mailbox('snapshot');
  const firstUse = mailbox('firstUse');
  if (name === 'tablet') return { storage: ownStorage(name) };
  if (name === 'watch') {
    const phone = {
      onSnapshot: snapshot.listen,
      reportFirstUse: async (at: string) => firstUse.post(at),
    };
    return { storage: ownStorage(name), device: { kind: 'watch', phone } };
  }
  return {
    device: {
      kind: 'phone',
      companions: {
        publishSnapshot: async (json) => snapshot.post(json),
        onFirstUse: firstUse.listen,
      },
    },
    systemSearch: {
      replace: async (group, entries) =>
        mailbox(`index.${group}`).post(JSON.stringify(entries)),
      onLink: linksFrom(mailbox('search.phone')),
    },
  };
}

/** Makes this window one of a person's devices, joined to the others. */
export function browserDevice(): Partial<Services> {
  const name = getDeviceName();
  return {
    ...particulars(name),
    handoff: {
      publish: (activity) =>
        mailbox(`activity.${name}`).post(activity?.link ?? ''),
      onLink: linksFrom(mailbox(`handoff.${name}`)),
    },
  };
}
