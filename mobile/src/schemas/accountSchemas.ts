import type {TFunction} from 'i18next';
import * as yup from 'yup';

import {
  ROLES,
  SIGN_IN_CODE_PATTERN,
  type Profile,
} from '@bhunadi/common/src/api/account';
import {isEmailAddress, normalizeEmail} from '@bhunadi/common/src/email';
import {DISPLAY_NAME_MAX_LENGTH} from '@bhunadi/common/src/limits';
import {createTypedTextSchema} from '@bhunadi/mobile/src/schemas/inputSchemas';
import {normalizeNumericText} from '@bhunadi/mobile/src/schemas/typedNumber';

export const createEmailStepSchema = (
  t: TFunction,
): yup.Schema<{email: string}> =>
  yup.object({
    email: yup
      .string()
      .default('')
      .transform(normalizeEmail)
      .test('email', t('signIn.emailInvalid'), isEmailAddress),
    isDisclaimerAccepted: yup.boolean().isTrue(t('signIn.acceptRequired')),
  });

export const createCodeStepSchema = (
  t: TFunction,
): yup.Schema<{code: string}> =>
  yup.object({
    code: yup
      .string()
      .default('')
      .transform((code: string) =>
        normalizeNumericText(code).replace(/[\s-]/g, ''),
      )
      .matches(SIGN_IN_CODE_PATTERN, t('signIn.codeInvalid')),
  });

export const createProfileSchema = (
  t: TFunction,
): yup.Schema<Pick<Profile, 'displayName' | 'role'>> =>
  yup.object({
    displayName: createTypedTextSchema(DISPLAY_NAME_MAX_LENGTH, t).required(
      t('form.nameRequired'),
    ),
    role: yup.string().oneOf(ROLES).required(),
  });
