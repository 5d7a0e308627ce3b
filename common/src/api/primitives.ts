import * as yup from 'yup';

import type {Range} from '@bhunadi/common/src/limits';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const DATE_PATTERN = /^[12]\d{3}-\d{2}-\d{2}$/;
const UTC_TIME_PATTERN =
  /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|\+00:00)$/;
const DATE_LENGTH = 'YYYY-MM-DD'.length;

/** With the u flag, this range matches only a surrogate that is not part of a pair. */
const LONE_SURROGATE = /[\uD800-\uDFFF]/u;

const isCalendarDate = (text: string): boolean =>
  DATE_PATTERN.test(text) &&
  // Date moves 30 February to March, and toJSON returns null for month 13.
  new Date(text).toJSON() === `${text}T00:00:00.000Z`;

const isUtcTimestamp = (text: string): boolean =>
  isCalendarDate(text.slice(0, DATE_LENGTH)) &&
  UTC_TIME_PATTERN.test(text.slice(DATE_LENGTH));

/** PostgreSQL cannot store NUL or a lone surrogate. */
const isStorableText = (text: string): boolean =>
  !text.includes('\0') && !LONE_SURROGATE.test(text);

// yup's default type error prints the value recursively, which overflows the stack on deep nesting.
const STRING_TYPE_MESSAGE = '${path} must be a string';
export const stringSchema = yup.string().typeError(STRING_TYPE_MESSAGE);
export const numberSchema = yup.number().typeError('${path} must be a number');

export const createObjectSchema = <Shape extends yup.ObjectShape>(
  shape: Shape,
): ReturnType<typeof yup.object<yup.AnyObject, Shape>> =>
  yup.object(shape).typeError('${path} must be an object');

/** JSON.parse turns 1e999 into Infinity, which yup accepts as a number. */
export const finiteNumberSchema = numberSchema.test({
  name: 'finite',
  message: '${path} must be finite',
  skipAbsent: true,
  test: Number.isFinite,
});

const createStringSchema = (
  message: string,
  isValid: (text: string) => boolean,
): yup.StringSchema =>
  stringSchema.test({
    name: 'format',
    message,
    skipAbsent: true,
    test: text => isValid(text ?? ''),
  });

export const uuidSchema = stringSchema.matches(
  UUID_PATTERN,
  '${path} must be a UUID',
);

export const dateSchema = createStringSchema(
  '${path} must be a calendar date in the form YYYY-MM-DD',
  isCalendarDate,
);

export const timestampSchema = createStringSchema(
  '${path} must be an ISO 8601 timestamp in UTC',
  isUtcTimestamp,
);

export const textSchema = createStringSchema(
  '${path} must not contain NUL or a lone surrogate',
  isStorableText,
);

export const nonBlankTextSchema = textSchema.matches(
  /\S/,
  '${path} must not be blank',
);

export const createRangeSchema = ({min, max}: Range): yup.NumberSchema =>
  numberSchema.min(min).max(max);

export const createEnumSchema = <Value extends string>(
  values: readonly Value[],
): yup.StringSchema<Value | undefined> =>
  yup.string<Value>().typeError(STRING_TYPE_MESSAGE).oneOf(values);
