/** Why the backend gave no answer. */
export type FeedFailure =
  | { kind: 'offline' }
  | { kind: 'busy' }
  | { kind: 'unavailable' }
  | { kind: 'notFound' };

/** Why no nearest station could be named. */
export type LocationFailure =
  | { kind: 'locationDenied' }
  | { kind: 'locationOff' }
  | { kind: 'noFix' }
  | { kind: 'tooFar' };

export type StoreFailure = { kind: 'storeUnreachable' };

/** Everything that is expected to go wrong, as a value. */
export type Failure = FeedFailure | LocationFailure | StoreFailure;
