import { ok } from 'neverthrow';

import { southOf } from '../../dev/stand-ins/south-of';
import { createFakeRailClient } from './fake-rail-client';

/** In-memory storage that starts with `entries`, each serialised as JSON. */
export function createFakeStorage(...entries: object[]) {
  const pairs = entries.flatMap((entry) => Object.entries(entry));
  const values = new Map(
    pairs.map(([key, value]) => [key, JSON.stringify(value)]),
  );
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** The services of a phone that is 200 m from Reading. */
export function createFakeServices(...storageEntries: object[]) {
  return {
    backendUrl: 'https://rail.example.com',
    rail: createFakeRailClient(),
    storage: createFakeStorage(...storageEntries),
    locator: {
      requestAccess: async () => ok(),
      lastKnown: async () => null,
      currentFix: async () => ok(southOf('RDG', 200)),
    },
    device: { kind: 'phone', companions: null },
    billing: null,
    handoff: null,
    systemSearch: null,
  };
}
