import type { Result } from 'neverthrow';

/** Everything that can go wrong with a request, as a value. */
export type Failure =
  | { kind: 'badRequest'; message: string }
  | { kind: 'unknownRoute' }
  | { kind: 'unknownStation'; crs: string }
  | { kind: 'serviceGone' }
  | { kind: 'tooManyRequests' }
  | { kind: 'feedBusy'; retryAfterMs: number }
  | { kind: 'feedFailed'; mayPass: boolean }
  | { kind: 'feedUnreadable' }
  | { kind: 'feedTimeout' }
  | { kind: 'internal' };

/** The end of some work that is expected to fail now and then. */
export type Outcome<T> = Promise<Result<T, Failure>>;
