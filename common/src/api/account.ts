import * as v from 'valibot';

import {
  createEnumSchema,
  createNameSchema,
  nonEmptyStringSchema,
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

export const codeRequestSchema = v.object({
  email: v.pipe(
    stringSchema,
    v.check(isEmailAddress, 'must be an email address'),
  ),
  language: createEnumSchema(LANGUAGES),
});
export type CodeRequest = v.InferOutput<typeof codeRequestSchema>;

export const sessionRequestSchema = v.object({
  ...codeRequestSchema.entries,
  code: v.pipe(
    stringSchema,
    v.regex(SIGN_IN_CODE_PATTERN, `must have ${SIGN_IN_CODE_LENGTH} digits`),
  ),
  disclaimerAcceptedAt: timestampSchema,
});
export type SessionRequest = v.InferOutput<typeof sessionRequestSchema>;

export const profileSchema = v.object({
  id: nonEmptyStringSchema,
  authSubject: nonEmptyStringSchema,
  displayName: createNameSchema(DISPLAY_NAME_MAX_LENGTH),
  email: nonEmptyStringSchema,
  role: createEnumSchema(ROLES),
  language: createEnumSchema(LANGUAGES),
  disclaimerAcceptedAt: timestampSchema,
  deletionRequestedAt: v.nullish(timestampSchema),
});
export type Profile = v.InferOutput<typeof profileSchema>;

export const sessionSchema = v.object({
  token: nonEmptyStringSchema,
  profile: profileSchema,
});
export type Session = v.InferOutput<typeof sessionSchema>;

export const profileUpdateSchema = v.pipe(
  // v.object accepts an array when every property is optional.
  v.custom<object>(body => !Array.isArray(body)),
  v.partial(v.pick(profileSchema, ['displayName', 'role', 'language'])),
);
export type ProfileUpdate = v.InferOutput<typeof profileUpdateSchema>;
