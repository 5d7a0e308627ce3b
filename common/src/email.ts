import * as yup from 'yup';

import {EMAIL_MAX_LENGTH} from '@bhunadi/common/src/limits';

/** yup alone accepts any local part length, and a domain without a dot such as "asha@gmail". */
const DELIVERABLE_ADDRESS_PATTERN = /^[^@]{1,64}@.+\.[a-z]{2,}$/;

const emailSchema = yup
  .string()
  .required()
  .max(EMAIL_MAX_LENGTH)
  .email()
  .matches(DELIVERABLE_ADDRESS_PATTERN);

export const normalizeEmail = (email: string): string =>
  email.trim().toLowerCase();

export const isEmailAddress = (text: string): boolean =>
  emailSchema.isValidSync(normalizeEmail(text));
