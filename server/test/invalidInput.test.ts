import {gzipSync} from 'node:zlib';

import fc from 'fast-check';

import {EMAIL, expectApiError} from '@bhunadi/server/test/support/apiClient';
import {
  createAnalysisRequest,
  TIMESTAMP,
} from '@bhunadi/server/test/support/requests';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';

const DEEP_ARRAY_JSON = '['.repeat(15_000) + ']'.repeat(15_000);

const server = setUpTestServer();
let account;

/** Serialises body with raw JSON at a dotted path, which allows values that JSON.stringify cannot produce. */
const insertJson = (body, path, json) => {
  const copy = structuredClone(body);
  const names = path.split('.');
  const parent = names
    .slice(0, -1)
    .reduce((object, name) => object[name], copy);
  Object.defineProperty(parent, names.at(-1), {
    value: 'PLACEHOLDER',
    enumerable: true,
  });
  return JSON.stringify(copy).replace('"PLACEHOLDER"', () => json);
};

const analyseWithJson = (path, json) =>
  account.analyseReading(insertJson(createAnalysisRequest(), path, json));

beforeEach(async () => {
  account = await server.signIn();
});

test.each([
  [
    'reading.moisturePct',
    '"30"',
    "must be a number from 0 to 100; received '30'",
  ],
  [
    'reading.moisturePct',
    '140',
    'must be a number from 0 to 100; received 140',
  ],
  ['reading.sampleCount', '1e999', 'must be a number; received Infinity'],
  [
    'reading.capturedAt',
    '"2026-02-30T00:00:00Z"',
    "must be an ISO 8601 timestamp in UTC; received '2026-02-30T00:00:00Z'",
  ],
  [
    'reading.note',
    '"a\\u0000"',
    "must not contain NUL or a lone surrogate; received 'a\\x00'",
  ],
  [
    'field.name',
    '"a\\ud800"',
    "must not contain NUL or a lone surrogate; received 'a\\ud800'",
  ],
  [
    'field.lat',
    'null',
    'must be a number if and only if field.lon is; received null',
  ],
  ['field.soilTest', '[]', 'must be an object; received []'],
  ['field', '[]', 'must be an object; received []'],
  ['field', '7', 'must be an object; received 7'],
  ['reading', 'null', 'must be an object; received null'],
])(
  'a %s of %s is rejected with its name and value',
  async (path, json, expectedMessage) => {
    const {body} = await analyseWithJson(path, json).expect(400);
    expect(body.error).toEqual({
      code: 'invalidRequest',
      message: `${path} ${expectedMessage}`,
    });
  },
);

test('a long rejected value is truncated', async () => {
  await analyseWithJson('reading.note', `"${'a'.repeat(20_000)}"`).expect(
    400,
    /received 'a{80}'\.\.\. 19920 more characters"/,
  );
});

test('truncation leaves no lone surrogate in the message', async () => {
  const {body} = await analyseWithJson('field.name', `"${'🌱'.repeat(60)}"`);
  expect(body.error.message.isWellFormed()).toBe(true);
});

test.each([
  'language',
  'reading',
  'reading.tempC',
  'field.crop',
  'field.soilTest',
])('deep nesting in %s is rejected by name', async path => {
  await analyseWithJson(path, DEEP_ARRAY_JSON).expect(
    400,
    new RegExp(`"message":"${path} must be`),
  );
});

test.each(['extra', '__proto__', 'field.constructor', 'reading.toJSON'])(
  'the unknown property %s is not stored',
  async path => {
    const request = createAnalysisRequest();
    await account
      .analyseReading(insertJson(request, path, DEEP_ARRAY_JSON))
      .expect(200);

    expect((await account.listAnalyses()).body.items[0].request).toEqual(
      request,
    );
  },
);

test.each(['__proto__', 'constructor', '{{crop}} $t(summary)', ''])(
  'the crop %j is accepted as free text',
  async crop => {
    await account
      .analyseReading(createAnalysisRequest({field: {crop}}))
      .expect(200);
  },
);

test.each(['1000-01-01T00:00:00Z', '2999-12-31T23:59:59.999999999Z'])(
  'the extreme capture time %s is analysed',
  async capturedAt => {
    await account
      .analyseReading(createAnalysisRequest({reading: {capturedAt}}))
      .expect(200);
  },
);

test.each(['', '{"requestId":', 'null', '[]', '"text"'])(
  'the body %j is rejected',
  async body => {
    expectApiError(await account.analyseReading(body), 400, 'invalidRequest');
  },
);

test.each([
  ['Content-Type', 'text/plain'],
  ['Content-Type', 'application/json; charset=latin9'],
  ['Content-Encoding', 'gzip'],
  ['Content-Encoding', 'unknown'],
])('a body with the wrong header %s: %s is rejected', async (name, value) => {
  const response = await account
    .analyseReading(JSON.stringify(createAnalysisRequest()))
    .set(name, value);
  expectApiError(response, 400, 'invalidRequest');
});

test.each([
  [32_768, 200],
  [32_769, 413],
])('a body of %d bytes gives %d', async (byteCount, expectedStatus) => {
  await account
    .analyseReading(JSON.stringify(createAnalysisRequest()).padEnd(byteCount))
    .expect(expectedStatus);
});

test('the body limit applies after decompression', async () => {
  const response = await account
    .analyseReading(gzipSync('{}'.padEnd(40_000)))
    .serialize(body => body)
    .set('Content-Encoding', 'gzip');
  expectApiError(response, 413, 'payloadTooLarge');
});

test('a path with invalid percent-encoding is rejected', async () => {
  expectApiError(await account.deleteReading('%E0%A4'), 400, 'invalidRequest');
});

test('an unknown route gives a JSON error', async () => {
  expectApiError(await server.http.get('/unknown'), 404, 'notFound');
});

const listPaths = object =>
  Object.entries(object).flatMap(([name, value]) => [
    name,
    ...(typeof value === 'object'
      ? listPaths(value).map(path => `${name}.${path}`)
      : []),
  ]);

const jsonArbitrary = fc.oneof(
  fc.json({stringUnit: 'binary'}),
  fc.integer({min: -200, max: 200}).map(String),
  fc.constantFrom(
    '1e999',
    '-0',
    '5e-324',
    '"\\u0000"',
    '"\\udc00"',
    '{"toString":1,"constructor":null}',
    DEEP_ARRAY_JSON,
  ),
);

test.each([
  [
    'post',
    '/readings/analyse',
    () =>
      createAnalysisRequest({
        field: {areaAcres: 2, soilTest: {testDate: '2026-05-01', ph: 7}},
      }),
  ],
  [
    'post',
    '/auth/session',
    () => ({
      email: EMAIL,
      language: 'en',
      code: '123456',
      disclaimerAcceptedAt: TIMESTAMP,
    }),
  ],
  [
    'patch',
    '/account/profile',
    () => ({displayName: 'Asha', role: 'farmer', language: 'en'}),
  ],
])(
  '%s %s answers any JSON in any property with 200 or 400',
  async (method, route, createBody) => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...listPaths(createBody())),
        jsonArbitrary,
        async (path, json) => {
          const {status} = await account.agent[method](route)
            .type('json')
            .send(insertJson(createBody(), path, json));
          expect([200, 400]).toContain(status);
        },
      ),
      {seed: 1, numRuns: 200},
    );
  },
);
