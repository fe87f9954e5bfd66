import { err, ok } from 'neverthrow';

import type { Outcome } from '../../failure';
import type { Fetched } from '../../rail-feed';
import type { DarwinApi } from '../client/darwin-api';
import { couple, couplingsOf, type Journey } from './journey';

// The Highland sleeper has the most, with two.
const MOST_COUPLINGS = 4;

/**
 * Fetches a train and those that it divides from or joins. A part that cannot
 * be fetched fails the whole, since the train would seem not to divide.
 */
export async function fetchJourney(
  api: DarwinApi,
  rid: string,
  deadline: AbortSignal,
): Outcome<Fetched<Journey>> {
  const own = await api.train(rid, deadline);
  if (own.isErr()) return err(own.error);

  const train = own.value.value;
  let { fetchedAt } = own.value;
  let journey: Journey = {
    train,
    route: train.locations,
    portions: [],
    feeders: [],
  };
  for (const coupling of couplingsOf(train).slice(0, MOST_COUPLINGS)) {
    const other = await api.train(coupling.rid, deadline);
    if (other.isOk()) {
      journey = couple(journey, coupling, other.value.value.locations);
      fetchedAt = Math.min(fetchedAt, other.value.fetchedAt);
    } else if (other.error.kind !== 'serviceGone') {
      return err(other.error);
    }
  }
  return ok({ value: journey, fetchedAt });
}
