import {
  generateRandomCode,
  generateToken,
} from '@bhunadi/server/src/auth/secrets';

test('every code has six digits, including leading zeros', () => {
  const codes = Array.from({length: 1000}, generateRandomCode);
  expect(codes.filter(code => !/^\d{6}$/.test(code))).toEqual([]);
});

test('a token has 256 bits', () => {
  expect(Buffer.from(generateToken(), 'base64url')).toHaveLength(32);
});
