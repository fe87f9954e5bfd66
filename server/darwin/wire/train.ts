import { err, type Result } from 'neverthrow';
import * as z from 'zod';

import type { Failure } from '../../failure';
import {
  entries,
  flag,
  formation,
  generatedAt,
  name,
  reasonFields,
  rid,
  visitSchema,
} from './fields';
import { extra, parseEntries, parseReply, type Complain } from './parse';

const association = z.object({ category: z.string(), rid, isCancelled: flag });

const locationSchema = visitSchema.extend({
  locationName: name,
  crs: extra(name),
  tiploc: extra(name),
  isPass: flag,
  isOperational: flag,
  associations: extra(z.array(extra(association))),
});

const trainSchema = z.object({
  generatedAt,
  rid,
  operator: extra(name),
  serviceType: extra(z.string()),
  isPassengerService: flag,
  formation: extra(z.array(formation)),
  locations: entries,
  ...reasonFields,
});

/** Any place on a route: a stop, a station that is passed, or a junction. */
export type Location = z.infer<typeof locationSchema>;

/** One train's whole route. Each portion of a dividing train is a train. */
export type Train = Omit<z.infer<typeof trainSchema>, 'locations'> & {
  locations: Location[];
};

/** The provider answers `null` for a train that it does not know. */
export function readTrain(
  body: unknown,
  complain: Complain,
): Result<Train, Failure> {
  if (body === null) return err({ kind: 'serviceGone' });
  return parseReply(trainSchema, body, complain).andThen(
    (train): Result<Train, Failure> =>
      train.isPassengerService === false
        ? err({ kind: 'serviceGone' })
        : parseEntries(locationSchema, train.locations ?? [], complain).map(
            (locations) => ({ ...train, locations }),
          ),
  );
}
