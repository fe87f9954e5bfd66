import { stationsReplySchema } from './replies';
import { bundledStations } from './stations';

const nameOf = (code) => bundledStations.find(({ crs }) => crs === code)?.name;

test.each([
  ['NFL', 'Northfleet'],
  ['SWM', 'Swanscombe'],
  ['LAG', 'Langwith-Whaley Thorns'],
  ['HWV', 'Heathrow Terminal 5'],
  ['HXX', 'Heathrow Terminals 2 & 3'],
  ['SOT', 'Stoke-on-Trent'],
  ['CEF', 'Chapel-en-le-Frith'],
  ['WON', 'Walton-on-the-Naze'],
  ['BYC', 'Betws-y-Coed'],
  ['BWS', 'Barrow-upon-Soar'],
  ['KKB', 'Kirkby-in-Ashfield'],
  ['PPL', 'Pontypool & New Inn'],
  ['SAC', 'St Albans City'],
  ['PKS', 'Parkstone'],
  ['WLO', 'Waterloo (Merseyside)'],
  ['SWN', 'Swinton (South Yorkshire)'],
  ['RDG', 'Reading'],
])('%s is signed %s', (crs, name) => {
  expect(nameOf(crs)).toBe(name);
});

test('no name keeps a note, a capital on a linking word or stray spaces', () => {
  const untidy = / - | Rail$|-[A-Z][a-z]*-|\b[A-Z]{2}| {2}|^ | $/;
  expect(bundledStations.filter(({ name }) => untidy.test(name))).toEqual([]);
});

test.each([
  ['code', ({ crs }) => crs],
  ['name', ({ name }) => name.toLowerCase()],
  ['position', ({ lat, lon }) => `${lat} ${lon}`],
])('no two stations share a %s', (_what, keyOf) => {
  expect(new Set(bundledStations.map(keyOf)).size).toBe(bundledStations.length);
});

test('every station is well formed and lies in Great Britain', () => {
  const { stations } = stationsReplySchema.parse({ stations: bundledStations });
  expect(stations.length).toBeGreaterThan(2600);
  expect(
    stations.filter(
      ({ lat, lon }) => lat < 50.1 || lat > 58.6 || lon < -5.9 || lon > 1.8,
    ),
  ).toEqual([]);
});

test('a ferry terminal is not a station', () => {
  expect(nameOf('STQ')).toBeUndefined();
});
