const KEYS = [
  'DARWIN_BOARDS_KEY',
  'DARWIN_SERVICES_KEY',
  'DARWIN_REFERENCE_KEY',
];

/**
 * Whether development should talk to the real provider. One key is enough, so
 * that a half-filled `.env` is reported and not papered over with made-up trains.
 */
export function usesLiveFeed(env: Record<string, string | undefined>): boolean {
  return KEYS.some((key) => Boolean(env[key]?.trim()));
}
