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

const createStringSchema = (
  message: string,
  isValid: (text: string) => boolean,
): yup.StringSchema =>
  yup.string().test({
    name: 'format',
    message,
    skipAbsent: true,
    test: text => isValid(text ?? ''),
  });

export const uuidSchema = yup
  .string()
  .matches(UUID_PATTERN, '${path} must be a UUID');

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
  yup.number().min(min).max(max);

export const createEnumSchema = <Value extends string>(
  values: readonly Value[],
): yup.StringSchema<Value | undefined> => yup.string<Value>().oneOf(values);
