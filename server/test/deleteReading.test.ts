import {OTHER_EMAIL} from '@bhunadi/server/test/support/apiClient';
import {
  beginTransaction,
  waitForBlockedQueries,
} from '@bhunadi/server/test/support/databaseQueries';
import {createAnalysisRequest} from '@bhunadi/server/test/support/requests';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';

const server = setUpTestServer();
const request = createAnalysisRequest();
const {reading} = request;

const listReadingIds = async account =>
  (await account.listAnalyses()).body.items.map(({result}) => result.readingId);

test("deletion removes all of the reading's analyses and no others", async () => {
  const account = await server.signIn();
  await account.analyseReading(request);
  await account.analyseReading(createAnalysisRequest({reading}));
  const {body: otherResult} = await account.analyseReading();
  await account.deleteReading(reading.id).expect(204);

  expect(await listReadingIds(account)).toEqual([otherResult.readingId]);
});

test('deleting an unknown reading succeeds', async () => {
  const account = await server.signIn();
  await account.deleteReading(reading.id).expect(204);
});

test('an id that is not a UUID is rejected', async () => {
  const account = await server.signIn();
  await account
    .deleteReading('42')
    .expect(400, /id must be a UUID; received '42'/);
});

test("an account cannot delete another's reading", async () => {
  const account = await server.signIn();
  await account.analyseReading(request);
  const otherAccount = await server.signIn(OTHER_EMAIL);
  await otherAccount.deleteReading(reading.id).expect(204);

  expect(await listReadingIds(account)).toEqual([reading.id]);
});

test('an analysis is not stored if its reading is deleted while it runs', async () => {
  const account = await server.signIn();
  server.fetchHourlyWeather.mockImplementation(async () => {
    await account.deleteReading(reading.id);
    return new Map();
  });
  await account.analyseReading(request).expect(200);

  expect(await listReadingIds(account)).toEqual([]);
});

test.each([
  ['analysis', 'deletion'],
  ['deletion', 'analysis'],
])(
  'no analysis remains when the %s and then the %s wait for the same lock',
  async (...order) => {
    const account = await server.signIn();
    await account.analyseReading(request);
    const sendRequest = {
      analysis: async () =>
        account.analyseReading(createAnalysisRequest({reading})).expect(200),
      deletion: async () => account.deleteReading(reading.id).expect(204),
    };

    const lock = await beginTransaction(
      server.pool,
      'SELECT FROM readings FOR UPDATE',
    );
    const responses = [];
    for (const name of order) {
      responses.push(sendRequest[name]());
      await waitForBlockedQueries(server.pool, responses.length);
    }
    await Promise.all([lock.commit(), ...responses]);

    expect(await listReadingIds(account)).toEqual([]);
  },
);
