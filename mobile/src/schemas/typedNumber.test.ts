import fc from 'fast-check';

import {
  formatTypedNumber,
  parseTypedNumber,
} from '@bhunadi/mobile/src/schemas/typedNumber';

const NUMBERING_SYSTEMS = [
  'latn',
  'deva',
  'beng',
  'guru',
  'gujr',
  'tamldec',
  'telu',
  'knda',
];

const createDecimalArbitrary = (decimalCount: number) =>
  fc.integer().map(value => value / 10 ** decimalCount);

test.each([
  ['2.5', 2.5],
  ['२.५', 2.5],
  ['2,5', 2.5],
  [' 2.5 ', 2.5],
  ['\u00A02.5\n', 2.5],
  ['\u200E2.5', 2.5],
  ['.5', 0.5],
  ['2.', 2],
  ['12.0', 12],
  ['007', 7],
  ['+3', 3],
  ['\u221218.52', -18.52],
  ['0,125', 0.125],
  ['1,000', 1000],
  ['1,250.5', 1250.5],
  ['1,00,000', 100_000],
])('parses %j as %d', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected);
});

test.each(['', '   '])('parses %j as null', text => {
  expect(parseTypedNumber(text)).toBeNull();
});

test.each([
  '2 acres',
  'about 2',
  '2-3',
  '1/2',
  '2½',
  '1 234,5',
  '1.234,5',
  '1,2,3',
  '2..5',
  '.',
  '-',
  '(18.52)',
  '18.52-',
  '1e3',
  '0x10',
  'NaN',
  'Infinity',
  'n/a',
])('parses %j as NaN', text => {
  expect(parseTypedNumber(text)).toBeNaN();
});

test('parses Indian digit grouping in every supported script', () => {
  const property = fc.property(
    createDecimalArbitrary(2),
    fc.constantFrom(...NUMBERING_SYSTEMS),
    (value, numberingSystem) => {
      expect(
        parseTypedNumber(value.toLocaleString('en-IN', {numberingSystem})),
      ).toBe(value);
    },
  );
  fc.assert(property, {seed: 1});
});

test('parseTypedNumber inverts formatTypedNumber', () => {
  const property = fc.property(createDecimalArbitrary(7), value => {
    expect(parseTypedNumber(formatTypedNumber(value))).toBe(value);
  });
  fc.assert(property, {seed: 1, examples: [[1e-7]]});
});

test('formats null as empty text', () => {
  expect(formatTypedNumber(null)).toBe('');
});
