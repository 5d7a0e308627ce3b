import * as v from 'valibot';

import {EMAIL_MAX_LENGTH} from '@bhunadi/common/src/limits';

/** rfcEmail alone accepts any local part length, and a domain without a dot such as "asha@gmail". */
const DELIVERABLE_ADDRESS_PATTERN = /^[^@]{1,64}@.+\.[a-z]{2,}$/;

/** rfcEmail also accepts a leading, trailing or repeated dot in the local part, which SMTP servers reject. */
const MISPLACED_DOT_PATTERN = /^\.|\.[.@]/;

const emailSchema = v.pipe(
  v.string(),
  v.maxLength(EMAIL_MAX_LENGTH),
  v.rfcEmail(),
  v.regex(DELIVERABLE_ADDRESS_PATTERN),
  v.check(email => !MISPLACED_DOT_PATTERN.test(email)),
);

export const normalizeEmail = (email: string): string =>
  email.trim().toLowerCase();

export const isEmailAddress = (text: string): boolean =>
  v.is(emailSchema, normalizeEmail(text));
