import { Result } from 'neverthrow';
import { z } from 'zod/v3';

import type { KeyValueStorage } from '../services/services';

type Schema<Value> = z.ZodType<Value, z.ZodTypeDef, unknown>;

export interface StoredFormat<Value> {
  key: string;
  schema: Schema<Value>;
  /** Used when nothing is stored, or what is stored is damaged. */
  initial: Value;
}

const tryParse = Result.fromThrowable(JSON.parse);

/** The value in a JSON text, or undefined if the text does not hold one. */
export function parseJson<Value>(
  json: string,
  schema: Schema<Value>,
): Value | undefined {
  return schema.safeParse(tryParse(json).unwrapOr(undefined)).data;
}

/** Rejects only when the storage itself cannot be read. */
export async function readStored<Value>(
  storage: KeyValueStorage,
  { key, schema, initial }: StoredFormat<Value>,
): Promise<Value> {
  return parseJson((await storage.getItem(key)) ?? 'null', schema) ?? initial;
}

/** A list in which a damaged item costs only itself. */
export function soundItems<Item>(item: Schema<Item>): Schema<Item[]> {
  return z
    .array(z.unknown())
    .transform((items) => items.flatMap((it) => item.safeParse(it).data ?? []));
}
