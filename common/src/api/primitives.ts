import * as v from 'valibot';

import {isInRange, type Range} from '@bhunadi/common/src/limits';

const DATE_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;
const UTC_TIME_PATTERN =
  /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|\+00:00)$/;
const DATE_LENGTH = 'YYYY-MM-DD'.length;

/** With the u flag, this range matches only a surrogate that is not part of a pair. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

const isCalendarDate = (text: string): boolean =>
  DATE_PATTERN.test(text) &&
  // Date moves 30 February to March, and is invalid for month 13.
  new Date(text).getUTCDate() === Number(text.slice(-2));

const isUtcTimestamp = (text: string): boolean =>
  isCalendarDate(text.slice(0, DATE_LENGTH)) &&
  UTC_TIME_PATTERN.test(text.slice(DATE_LENGTH));

/** PostgreSQL cannot store NUL or a lone surrogate. */
const isStorableText = (text: string): boolean =>
  !text.includes('\0') && !LONE_SURROGATE.test(text);

export const stringSchema = v.string('must be a string');

export const nonEmptyStringSchema = v.pipe(stringSchema, v.nonEmpty());

/** JSON.parse turns 1e999 into Infinity. */
export const numberSchema = v.custom<number>(
  Number.isFinite,
  'must be a number',
);

export const uuidSchema = v.pipe(stringSchema, v.uuid('must be a UUID'));

export const dateSchema = v.pipe(
  stringSchema,
  v.check(isCalendarDate, 'must be a calendar date in the form YYYY-MM-DD'),
);

export const timestampSchema = v.pipe(
  stringSchema,
  v.check(isUtcTimestamp, 'must be an ISO 8601 timestamp in UTC'),
);

export const createTextSchema = (maxLength: number): v.GenericSchema<string> =>
  v.pipe(
    stringSchema,
    v.maxLength(maxLength, `must have at most ${maxLength} characters`),
    v.check(isStorableText, 'must not contain NUL or a lone surrogate'),
  );

export const createNameSchema = (maxLength: number): v.GenericSchema<string> =>
  v.pipe(createTextSchema(maxLength), v.regex(/\S/, 'must not be blank'));

export const createRangeSchema = (range: Range): v.GenericSchema<number> =>
  v.custom(
    value => typeof value === 'number' && isInRange(value, range),
    `must be a number from ${range.min} to ${range.max}`,
  );

export const createEnumSchema = <Value extends string>(
  values: readonly Value[],
): v.GenericSchema<Value> =>
  v.picklist(values, `must be one of ${values.join(', ')}`);
