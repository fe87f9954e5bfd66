import type { CallingPoint, ServiceReply } from '@contract/replies';

export type Whereabouts =
  | { kind: 'at'; stop: CallingPoint }
  | { kind: 'between'; stop: CallingPoint; next: CallingPoint };

/** Where the train is; null before it starts and after it ends. */
export function whereabouts(journey: ServiceReply): Whereabouts | null {
  const { position, callingPoints } = journey;
  const current = position && callingPoints[position.index];
  if (!current) return null;
  if (position.at) return { kind: 'at', stop: current };

  const left = callingPoints
    .slice(0, position.index)
    .findLast((stop) => !stop.cancelled);
  return left ? { kind: 'between', stop: left, next: current } : null;
}
