import { readSettings } from './settings';

const keys = {
  DARWIN_BOARDS_KEY: 'b',
  DARWIN_SERVICES_KEY: 's',
  DARWIN_REFERENCE_KEY: 'r',
};

test('needs only the three keys', () => {
  expect(readSettings(keys).value).toMatchObject({
    port: 8787,
    trustProxy: false,
    darwin: {
      callGapMs: 100,
      boards: { key: 'b', url: expect.stringMatching(/^https:/) },
    },
  });
});

test('takes settings as people save them', () => {
  const settings = readSettings({
    ...keys,
    DARWIN_BOARDS_KEY: ' b\r\n',
    DARWIN_BOARDS_URL: 'http://127.0.0.1:9/boards/ ',
    DARWIN_CALL_GAP_MS: '0',
    PORT: ' 9000',
    HOST: '',
    RATE_LIMIT_PER_MINUTE: ' ',
    TRUST_PROXY: 'TRUE',
  });
  expect(settings.value).toMatchObject({
    port: 9000,
    host: '0.0.0.0',
    rateLimitPerMinute: 6000,
    trustProxy: true,
    darwin: {
      callGapMs: 0,
      boards: { key: 'b', url: 'http://127.0.0.1:9/boards' },
    },
  });
});

test('names every missing or bad setting, and none of their values', () => {
  const bad = {
    PORT: '70000',
    RATE_LIMIT_PER_MINUTE: '0',
    TRUST_PROXY: 'secret',
    DARWIN_CALL_GAP_MS: '-1',
    DARWIN_BOARDS_KEY: '',
    DARWIN_SERVICES_KEY: 'secret with spaces',
    DARWIN_REFERENCE_KEY: undefined,
    DARWIN_BOARDS_URL: 'secret',
  };
  const { error } = readSettings(bad);

  expect(error.match(/^ {2}\w+/gm).map((name) => name.trim())).toEqual(
    Object.keys(bad),
  );
  expect(error).toContain('DARWIN_BOARDS_KEY is missing');
  expect(error).not.toContain('secret');
});
