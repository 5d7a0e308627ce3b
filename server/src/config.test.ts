import {parseConfig} from '@bhunadi/server/src/config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgresql://db.example.com/bhunadi',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'BhuNadi <codes@example.com>',
  WEATHER_FORECAST_URL: 'https://weather.example.com/v1/forecast',
  WEATHER_ARCHIVE_URL: 'https://weather.example.com/v1/archive',
};

const parseVariable = (name, value) =>
  parseConfig({...REQUIRED_VARIABLES, [name]: value})[name];

test('optional variables have defaults', () => {
  expect(parseConfig(REQUIRED_VARIABLES)).toEqual({
    ...REQUIRED_VARIABLES,
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUST_PROXY: 'loopback',
    ANALYSIS_RATE_LIMIT_PER_MINUTE: 300,
  });
});

test('an empty variable counts as unset', () => {
  expect(parseVariable('HOST', '')).toBe('127.0.0.1');
});

test.each(Object.keys(REQUIRED_VARIABLES))(
  'the error for an empty environment names %s',
  name => {
    expect(() => parseConfig({})).toThrow(`${name} is required`);
  },
);

test.each([
  ['DATABASE_URL', 'mysql://db.example.com'],
  ['SMTP_URL', 'mail.example.com'],
  ['MAIL_FROM', 'BhuNadi'],
  ['WEATHER_FORECAST_URL', 'https://weather.example.com'],
  ['WEATHER_ARCHIVE_URL', REQUIRED_VARIABLES.WEATHER_FORECAST_URL],
  ['WEATHER_API_KEY', 'two words'],
  ['PORT', '65536'],
  ['PORT', 'http'],
  ['TRUST_PROXY', 'everyone'],
  ['ANALYSIS_RATE_LIMIT_PER_MINUTE', '0'],
])('%s=%s is rejected by name', (name, value) => {
  expect(() => parseVariable(name, value)).toThrow(`${name} must`);
});

test('the error for a URL omits its password', () => {
  expect(() =>
    parseVariable('SMTP_URL', 'imap://user:secret@mail.example.com'),
  ).toThrow(/^(?!.*secret)/s);
});

test.each([
  ['2', 2],
  ['false', false],
  ['true', true],
  ['loopback, 10.0.0.0/8', 'loopback, 10.0.0.0/8'],
])('TRUST_PROXY=%s becomes %j', (text, expectedValue) => {
  expect(parseVariable('TRUST_PROXY', text)).toBe(expectedValue);
});
