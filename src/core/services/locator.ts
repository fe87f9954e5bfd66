import type { Result } from 'neverthrow';

import type { LocationFailure } from '../failure';

export interface Coordinates {
  lat: number;
  lon: number;
}

/** The device's position. No call rejects. */
export interface Locator {
  /** Prompts on first run only. Fails with `locationDenied` or `locationOff`. */
  requestAccess(): Promise<Result<void, LocationFailure>>;
  /** A position that the system already holds, if any. Never prompts. */
  lastKnown(maxAgeMs: number): Promise<Coordinates | null>;
  /** A new fix. It may never settle, so the caller sets the limit. */
  currentFix(): Promise<Result<Coordinates, LocationFailure>>;
}
