import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import { createStoredStore } from '@/core/storage/stored-store';

export const switchSchemas = {
  place: z.enum([
    'Automatic',
    'Reading',
    'Paddington',
    'Kings Cross',
    'Clapham Junction',
    'Victoria',
    'Paris',
  ]),
  permission: z.enum(['Automatic', 'Ask', 'Denied', 'Switched off', 'No fix']),
  purchase: z.enum(['Succeeds', 'Cancels', 'Stays pending', 'Fails']),
  receipt: z.enum(['Empty', 'Premium', 'Unreachable']),
};

const schema = z.object({
  place: switchSchemas.place.catch('Automatic'),
  permission: switchSchemas.permission.catch('Automatic'),
  purchase: switchSchemas.purchase.catch('Succeeds'),
  receipt: switchSchemas.receipt.catch('Empty'),
});

export type Switches = z.infer<typeof schema>;

export const switches = createStoredStore(AsyncStorage, {
  key: 'amberdue.dev.switches',
  schema,
  initial: schema.parse({}),
});

export async function readSwitches(): Promise<Switches> {
  await switches.ready;
  return switches.getState();
}

export function setSwitches(changed: Partial<Switches>): Promise<void> {
  return switches.update((all) => ({ ...all, ...changed }));
}
