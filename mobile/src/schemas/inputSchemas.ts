import type {TFunction} from 'i18next';
import * as yup from 'yup';

import {parseTypedNumber} from '@bhunadi/mobile/src/schemas/typedNumber';

export type TypedNumberSchema = yup.NumberSchema<
  number | null,
  yup.AnyObject,
  null,
  'd'
>;

/** NUL and lone surrogates, which a paste can contain and the server rejects. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
const VISIBLE_CHARACTER = /[^\s\p{Cf}\p{Cc}]/u;

const cleanTypedText = (typedText: string | null): string | null => {
  const text = (typedText ?? '').replace(UNSTORABLE_CHARACTERS, '').trim();
  return VISIBLE_CHARACTER.test(text) ? text : null;
};

/** Trims the text. Blank text becomes null. */
export const createTypedTextSchema = (
  maxLength: number,
  t: TFunction,
): yup.StringSchema<string | null, yup.AnyObject, null, 'd'> =>
  yup
    .string()
    .transform(cleanTypedText)
    .max(maxLength, t('form.tooLong', {max: maxLength}))
    .defined()
    .nullable()
    .default(null);

/** Converts typed text to a number. Blank text becomes null, never 0. */
export const createTypedNumberSchema = (t: TFunction): TypedNumberSchema =>
  yup
    .number()
    .transform((value, original) =>
      typeof original === 'string' ? parseTypedNumber(original) : value,
    )
    .typeError(t('form.notANumber'))
    .defined()
    .nullable()
    .default(null);
