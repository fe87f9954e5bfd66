import type { Billing } from './billing';
import type {
  CompanionLink,
  Handoff,
  PhoneLink,
  SystemSearch,
} from './device-links';
import type { Locator } from './locator';
import type { RailClient } from './rail-client';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** What the app runs on. A tablet or a browser counts as a phone. */
export type Device =
  | { kind: 'phone'; companions: CompanionLink | null }
  | { kind: 'watch'; phone: PhoneLink };

/** What differs by platform. Null means that the platform lacks it. */
export interface PlatformServices {
  device: Device;
  billing: Billing | null;
  handoff: Handoff | null;
  systemSearch: SystemSearch | null;
}

/** Everything outside the app, as its entry hands it in. */
export interface Services extends PlatformServices {
  backendUrl: string;
  rail: RailClient;
  locator: Locator;
  storage: KeyValueStorage;
}
