import { err, ok, type Result } from 'neverthrow';
import type * as z from 'zod';

import type { Failure } from '../../failure';

/** A schema that takes whatever the provider sent. */
export type Schema<T> = z.ZodType<T>;

/** Reports the names of the fields that could not be read. */
export type Complain = (message: string, fields: string[]) => void;

/** A field that may be absent or null, but must be right when it is there. */
export function optional<T>(schema: Schema<T>): Schema<T | undefined> {
  return schema.nullish().transform((value) => value ?? undefined);
}

/** A detail that is not worth losing a train for: if bad, it is absent. */
export function extra<T>(schema: Schema<T>): Schema<T | undefined> {
  return schema.optional().catch(undefined);
}

function badFields(error: z.ZodError): string[] {
  return error.issues.map(({ path, message }) => path.join('.') || message);
}

/** Reads a whole reply, or fails with `feedUnreadable`. */
export function parseReply<T>(
  schema: Schema<T>,
  body: unknown,
  complain: Complain,
): Result<T, Failure> {
  const parsed = schema.safeParse(body);
  if (parsed.success) return ok(parsed.data);
  complain('unreadable provider reply', badFields(parsed.error));
  return err({ kind: 'feedUnreadable' });
}

/**
 * Reads a list, leaving out its malformed entries. If none can be read it
 * fails with `feedUnreadable`, lest a change of format look like no trains.
 */
export function parseEntries<T>(
  schema: Schema<T>,
  entries: unknown[],
  complain: Complain,
): Result<T[], Failure> {
  const readable: T[] = [];
  for (const entry of entries) {
    const parsed = schema.safeParse(entry);
    if (parsed.success) readable.push(parsed.data);
    else complain('malformed entry left out', badFields(parsed.error));
  }
  return readable.length === 0 && entries.length > 0
    ? err({ kind: 'feedUnreadable' })
    : ok(readable);
}
