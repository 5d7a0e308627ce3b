import {parseApiUrl} from '@bhunadi/mobile/src/services/apiUrl';

test.each([
  ['https://api.example.org', 'https://api.example.org'],
  [' https://example.org:8443/api/ ', 'https://example.org:8443/api'],
])('a release accepts %j', (value, expectedUrl) => {
  expect(parseApiUrl(value, {isRelease: true})).toBe(expectedUrl);
});

test.each([
  undefined,
  '',
  'example.org',
  'https://',
  'https://a b',
  'https://example.org?a=1',
  'https://user:password@example.org',
])('%j is rejected with an error that names the variable', value => {
  expect(() => parseApiUrl(value, {isRelease: true})).toThrow(
    'EXPO_PUBLIC_API_URL must be a base URL',
  );
});

test('a release rejects HTTP', () => {
  expect(() => parseApiUrl('http://example.org', {isRelease: true})).toThrow(
    'must use HTTPS',
  );
});

test('a development build accepts HTTP', () => {
  expect(parseApiUrl('http://localhost:3000', {isRelease: false})).toBe(
    'http://localhost:3000',
  );
});
