import type * as yup from 'yup';

import {
  createEnumSchema,
  createObjectSchema,
  nonBlankTextSchema,
  stringSchema,
  timestampSchema,
} from '@bhunadi/common/src/api/primitives';
import {isEmailAddress} from '@bhunadi/common/src/email';
import {LANGUAGES} from '@bhunadi/common/src/languages';
import {
  DISPLAY_NAME_MAX_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from '@bhunadi/common/src/limits';

export const ROLES = ['farmer', 'consultant'] as const;
export type Role = (typeof ROLES)[number];

export const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

export const codeRequestSchema = createObjectSchema({
  email: stringSchema
    .required()
    .test('email', '${path} must be an email address', isEmailAddress),
  language: createEnumSchema(LANGUAGES).required(),
})
  .required()
  .strict();
export type CodeRequest = yup.InferType<typeof codeRequestSchema>;

export const sessionRequestSchema = codeRequestSchema.shape({
  code: stringSchema
    .required()
    .matches(
      SIGN_IN_CODE_PATTERN,
      `code must have ${SIGN_IN_CODE_LENGTH} digits`,
    ),
  disclaimerAcceptedAt: timestampSchema.required(),
});
export type SessionRequest = yup.InferType<typeof sessionRequestSchema>;

export const profileSchema = createObjectSchema({
  id: stringSchema.required(),
  authSubject: stringSchema.required(),
  displayName: stringSchema.required(),
  email: stringSchema.required(),
  role: createEnumSchema(ROLES).required(),
  language: createEnumSchema(LANGUAGES).required(),
  disclaimerAcceptedAt: timestampSchema.required(),
  deletionRequestedAt: timestampSchema.nullable(),
})
  .required()
  .strict();
export type Profile = yup.InferType<typeof profileSchema>;

export const sessionSchema = createObjectSchema({
  token: stringSchema.required(),
  profile: profileSchema,
})
  .required()
  .strict();
export type Session = yup.InferType<typeof sessionSchema>;

export const profileUpdateSchema = createObjectSchema({
  displayName: nonBlankTextSchema.max(DISPLAY_NAME_MAX_LENGTH),
  role: createEnumSchema(ROLES),
  language: createEnumSchema(LANGUAGES),
})
  .required()
  .strict();
export type ProfileUpdate = yup.InferType<typeof profileUpdateSchema>;
