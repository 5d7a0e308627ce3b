import fc from 'fast-check';

import {splitCoordinatePair} from '@bhunadi/mobile/src/schemas/coordinatePair';

test.each([
  '18.52, 73.85',
  '18.52,73.85',
  '18.52 73.85',
  '18.52;73.85',
  ' (18.52, 73.85)\n',
  '18.52° N, 73.85° E',
  '१८.५२, ७३.८५',
  '\u202A18.52, 73.85\u202C',
])('splits %j', text => {
  expect(splitCoordinatePair(text)).toEqual({lat: '18.52', lon: '73.85'});
});

test('converts a typographic minus sign', () => {
  expect(splitCoordinatePair('\u221218.52, \u221273.85')).toEqual({
    lat: '-18.52',
    lon: '-73.85',
  });
});

test.each([
  '',
  '18.52',
  '18,52',
  '18.52,',
  '18.52, 73.85, 560.0',
  '18.52° S, 73.85° W',
])('does not split %j', text => {
  expect(splitCoordinatePair(text)).toBeNull();
});

test('keeps the sign and digits of both coordinates', () => {
  const coordinate = fc
    .integer({min: -18_000_000, max: 18_000_000})
    .map(value => (value / 1e5).toFixed(5));
  const property = fc.property(
    coordinate,
    fc.constantFrom(',', ', ', ' ', '; ', '\t'),
    coordinate,
    (lat, separator, lon) => {
      expect(splitCoordinatePair(lat + separator + lon)).toEqual({lat, lon});
    },
  );
  fc.assert(property, {seed: 1});
});
