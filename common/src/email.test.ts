import fc from 'fast-check';

import {isEmailAddress, normalizeEmail} from '@bhunadi/common/src/email';

test('normalizeEmail trims and lowercases', () => {
  expect(normalizeEmail(' Asha@Example.COM\n')).toBe('asha@example.com');
});

test('normalizeEmail is idempotent', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}).map(normalizeEmail), email => {
      expect(normalizeEmail(email)).toBe(email);
    }),
    {seed: 1},
  );
});

test.each([
  'asha@example.com',
  ' Asha.Patil+farm@mail.example.co.in ',
  `${'a'.repeat(64)}@example.com`,
])('%j is an email address', text => {
  expect(isEmailAddress(text)).toBe(true);
});

test.each([
  '',
  'asha',
  'asha@gmail',
  '.asha@example.com',
  'asha.@example.com',
  'asha..patil@example.com',
  'asha patil@example.com',
  'asha@example.com,ravi@example.com',
  'asha@example.com\r\nBcc: ravi@example.com',
  'Asha <asha@example.com>',
  'asha\0@example.com',
  `${'a'.repeat(65)}@example.com`,
])('%j is not an email address', text => {
  expect(isEmailAddress(text)).toBe(false);
});

test('an address of more than 254 characters is rejected', () => {
  expect(isEmailAddress(`asha@${'example.'.repeat(31)}com`)).toBe(false);
});
