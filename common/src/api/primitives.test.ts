import fc from 'fast-check';
import * as v from 'valibot';

import {
  createTextSchema,
  dateSchema,
  numberSchema,
  timestampSchema,
  uuidSchema,
} from '@bhunadi/common/src/api/primitives';

const textSchema = createTextSchema(500);

const timestampArbitrary = fc
  .date({
    min: new Date('1000-01-01'),
    max: new Date('2999-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());

test.each([
  [
    'timestampSchema accepts every ISO timestamp',
    timestampSchema,
    timestampArbitrary,
  ],
  [
    'dateSchema accepts every calendar date',
    dateSchema,
    timestampArbitrary.map(text => text.slice(0, 10)),
  ],
  ['uuidSchema accepts every UUID', uuidSchema, fc.uuid()],
  [
    'textSchema accepts all printable text',
    textSchema,
    fc.string({unit: 'grapheme'}),
  ],
])('%s', (_title, schema, arbitrary) => {
  fc.assert(
    fc.property(arbitrary, value => {
      expect(v.is(schema, value)).toBe(true);
    }),
    {seed: 1},
  );
});

test.each([
  '2026-02-29T00:00:00Z',
  '2026-07-20T24:00:00Z',
  '2026-07-20T06:00:60Z',
  '2026-07-20T06:00:00',
  '2026-07-20T06:00:00+05:30',
  '0000-01-01T00:00:00Z',
  '2026-07-20',
])('timestampSchema rejects %s', text => {
  expect(v.is(timestampSchema, text)).toBe(false);
});

test.each(['2026-04-31', '2026-13-01', '20-07-2026', ''])(
  'dateSchema rejects %j',
  text => {
    expect(v.is(dateSchema, text)).toBe(false);
  },
);

test.each(['\0', '\ud83c', '\udf31\ud83c'])('textSchema rejects %j', text => {
  expect(v.is(textSchema, text)).toBe(false);
});

test.each([Infinity, -Infinity, NaN])('numberSchema rejects %d', value => {
  expect(v.is(numberSchema, value)).toBe(false);
});
