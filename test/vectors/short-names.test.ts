import { shortName } from '@/features/companion/domain/short-name';
import { bundledStations } from '@contract/stations';

import vectors from './short-names.json';

test.each(vectors.cases)(
  '$name in $maxLength letters is $short',
  ({ name, maxLength, short }) => {
    expect(shortName(name, maxLength)).toBe(short);
  },
);

test('no two stations ever share a short name', () => {
  const names = new Set(bundledStations.map((station) => station.name));
  const forms = [...names].flatMap((name) => [
    ...new Set([...name].map((_, index) => shortName(name, index + 1))),
  ]);
  expect(new Set(forms).size).toBe(forms.length);
});
