import * as v from 'valibot';

import {
  profileUpdateSchema,
  sessionRequestSchema,
} from '@bhunadi/common/src/api/account';

test.each([
  ['012345', true],
  ['12345', false],
  ['1234567', false],
  ['१२३४५६', false],
  [123456, false],
])('the validity of the code %j is %s', (code, isValid) => {
  const request = {
    email: 'asha@example.com',
    language: 'mr',
    code,
    disclaimerAcceptedAt: '2026-07-20T06:00:00Z',
  };
  expect(v.is(sessionRequestSchema, request)).toBe(isValid);
});

test.each([
  [0, false],
  [1, true],
  [64, true],
  [65, false],
])(
  'the validity of a displayName of %d characters is %s',
  (length, isValid) => {
    expect(v.is(profileUpdateSchema, {displayName: 'a'.repeat(length)})).toBe(
      isValid,
    );
  },
);
