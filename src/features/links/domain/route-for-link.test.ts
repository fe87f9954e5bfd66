import { assert, constantFrom, property, string } from 'fast-check';

import { routeForLink } from './route-for-link';

test.each([
  ['app://board/RDG', '/board/RDG'],
  ['app:///board/RDG/', '/board/RDG'],
  [' APP://Board/rdg?Filter=slo ', '/board/rdg?filter=slo'],
  ['app://board/RDG&type=arrivals', '/board/RDG?type=arrivals'],
  [
    'app://board/RDG?filter=SLO?type=arrivals',
    '/board/RDG?filter=SLO&type=arrivals',
  ],
  ['app://board/RDG?utm_source=mail#top', '/board/RDG'],
  [
    'app://board/RDG?service=Ab+c/9xQ==',
    '/board/RDG?service=Ab%2Bc%2F9xQ%3D%3D',
  ],
  ['app://board/Kings%20Cross', '/search?q=Kings+Cross'],
  ['app://board', '/search?q='],
  ['app://paywall', '/paywall'],
  ['app://unknown', '/'],
  ['', '/'],
])('%j maps to %s', (link, expected) => {
  expect(routeForLink(link)).toBe(expected);
});

test('any link maps to a well-formed route', () => {
  const prefixes = constantFrom(
    '',
    'app://',
    'app://board/',
    'app://board/RDG?filter=%',
  );
  assert(
    property(prefixes, string({ unit: 'binary' }), (prefix, text) => {
      expect(decodeURIComponent(routeForLink(prefix + text))).toMatch(
        /^\/($|board\/|search\?)/,
      );
    }),
    { seed: 1, numRuns: 2000 },
  );
});
