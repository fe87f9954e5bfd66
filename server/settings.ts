import { err, ok, type Result } from 'neverthrow';
import { z } from 'zod/v3';

import { DEFAULT_URLS, type DarwinSettings } from './darwin/products';

export interface Settings {
  port: number;
  host: string;
  rateLimitPerMinute: number;
  /** Whether a proxy stands in front, or the addresses of a chain of them. */
  trustProxy: boolean | string[];
  darwin: DarwinSettings;
}

type Setting<T> = z.ZodType<T, z.ZodTypeDef, string>;

function wholeNumber(min: number, max: number): Setting<number> {
  return z
    .string()
    .refine(
      (text) => /^\d+$/.test(text) && +text >= min && +text <= max,
      `must be a whole number from ${min} to ${max}`,
    )
    .transform(Number);
}

const key = z
  .string({ required_error: 'is missing' })
  .regex(/^[!-~]+$/, 'must be the key alone, with no spaces');

const NOT_A_URL = 'must be an http or https address, with no query';
const url = z
  .string()
  .regex(/^https?:\/\/[^?#@\s]+$/i, NOT_A_URL)
  .pipe(z.string().url(NOT_A_URL))
  .transform((address) => address.replace(/\/+$/, ''));

const proxy = z.union([
  z.string().ip(),
  z.string().cidr(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);

const trustProxy = z
  .string()
  .toLowerCase()
  .transform((text) => {
    if (['true', 'yes', 'on', '1'].includes(text)) return true;
    if (['false', 'no', 'off', '0'].includes(text)) return false;
    return text.split(/\s*,\s*/);
  })
  .refine(
    (value) => z.boolean().or(proxy.array()).safeParse(value).success,
    'must be true, false or a list of proxy addresses',
  );

const environment = z.object({
  PORT: wholeNumber(0, 65_535).default('8787'),
  HOST: z.string().default('0.0.0.0'),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e12).default('6000'),
  TRUST_PROXY: trustProxy.default('false'),
  DARWIN_CALL_GAP_MS: wholeNumber(0, 2000).default('100'),
  DARWIN_BOARDS_KEY: key,
  DARWIN_SERVICES_KEY: key,
  DARWIN_REFERENCE_KEY: key,
  DARWIN_BOARDS_URL: url.default(DEFAULT_URLS.boards),
  DARWIN_SERVICES_URL: url.default(DEFAULT_URLS.services),
  DARWIN_REFERENCE_URL: url.default(DEFAULT_URLS.reference),
});

/**
 * Reads the backend's settings. The error names every one that is missing or
 * bad, and repeats none of their values, since a key may be among them.
 */
export function readSettings(
  env: Record<string, string | undefined>,
): Result<Settings, string> {
  const given = Object.keys(environment.shape).map((name) => [
    name,
    env[name]?.trim() || undefined,
  ]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(
      ({ path, message }) => `  ${path[0]} ${message}`,
    );
    return err(['The backend cannot start:', ...faults].join('\n'));
  }
  return ok({
    port: data.PORT,
    host: data.HOST,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustProxy: data.TRUST_PROXY,
    darwin: {
      callGapMs: data.DARWIN_CALL_GAP_MS,
      boards: { key: data.DARWIN_BOARDS_KEY, url: data.DARWIN_BOARDS_URL },
      services: {
        key: data.DARWIN_SERVICES_KEY,
        url: data.DARWIN_SERVICES_URL,
      },
      reference: {
        key: data.DARWIN_REFERENCE_KEY,
        url: data.DARWIN_REFERENCE_URL,
      },
    },
  });
}
