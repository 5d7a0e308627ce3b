import fc from 'fast-check';
import {parse} from 'papaparse';

import {
  formatCsvHeader,
  formatCsvRows,
} from '@bhunadi/mobile/src/model/reading/formatCsv';

const COLUMNS = [
  {header: 'id', getCell: () => 1},
  {header: 'टीप', getCell: value => value},
];

const parseFormattedCell = value =>
  parse(formatCsvRows(COLUMNS, [value]), {delimiter: ',', newline: '\r\n'})
    .data[0][1];

test('the header starts with a byte order mark', () => {
  expect(formatCsvHeader(COLUMNS)).toBe('\uFEFFid,टीप\r\n');
});

test('an empty page adds no line', () => {
  expect(formatCsvRows(COLUMNS, [])).toBe('');
});

test('numbers stay numbers', () => {
  expect(formatCsvRows(COLUMNS, [-2.5, 0])).toBe('1,-2.5\r\n1,0\r\n');
});

test('null is an empty cell', () => {
  expect(formatCsvRows(COLUMNS, [null])).toBe('1,\r\n');
});

test.each(['=1+1', '+91 98765', '-5', '@home', '\t=1', '=1\nsecond line'])(
  'the text %j is not a formula',
  text => {
    expect(parseFormattedCell(text)).toBe(`'${text}`);
  },
);

test('quotes, commas and line breaks stay inside their cell', () => {
  const unit = fc.constantFrom('a', 'ख', 'ம்', '"', ',', ' ', '\n', '\r', '=');
  const property = fc.property(fc.string({unit}), text => {
    expect(parseFormattedCell(`x${text}`)).toBe(`x${text}`);
  });
  fc.assert(property, {seed: 1});
});
