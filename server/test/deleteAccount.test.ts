import {
  countStatus,
  expectApiError,
  OTHER_EMAIL,
  sendConcurrently,
} from '@bhunadi/server/test/support/apiClient';
import {
  beginTransaction,
  dumpDatabase,
  waitForBlockedQueries,
} from '@bhunadi/server/test/support/databaseQueries';
import {createAnalysisRequest} from '@bhunadi/server/test/support/requests';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';

const server = setUpTestServer();

test('only token hashes and the deletion time remain of an account', async () => {
  const account = await server.signIn();
  await account.analyseReading();
  await account.deleteAccount().expect(204);

  expect(await dumpDatabase(server.pool)).toEqual({
    deleted_account_tokens: [
      {token_hash: expect.any(String), deletion_requested_at: expect.any(Date)},
    ],
    rate_limits: expect.anything(),
    weather_summaries: expect.anything(),
  });
});

test("the account's other phones get accountDeleted", async () => {
  const firstPhone = await server.signIn();
  const secondPhone = await server.signIn();
  await firstPhone.deleteAccount();

  expectApiError(await secondPhone.listAnalyses(), 401, 'accountDeleted');
});

test('a repeat with the same token succeeds', async () => {
  const account = await server.signIn();
  await account.deleteAccount();
  await account.deleteAccount().expect(204);
});

test('concurrent deletions all succeed', async () => {
  const account = await server.signIn();
  expect(
    countStatus(await sendConcurrently(5, account.deleteAccount), 204),
  ).toBe(5);
});

test("a repeat does not delete the address's new account", async () => {
  const oldAccount = await server.signIn();
  await oldAccount.deleteAccount();
  const newAccount = await server.signIn();
  await oldAccount.deleteAccount();

  await newAccount.listAnalyses().expect(200);
});

test('other accounts keep their analyses', async () => {
  const otherAccount = await server.signIn(OTHER_EMAIL);
  await otherAccount.analyseReading();
  await (await server.signIn()).deleteAccount();

  expect((await otherAccount.listAnalyses()).body.totalCount).toBe(1);
});

test('a deletion that fails at its last statement changes nothing', async () => {
  const account = await server.signIn();
  await server.pool
    .query(`CREATE TABLE account_references (id uuid REFERENCES accounts);
                           INSERT INTO account_references SELECT id FROM accounts`);
  const rowsBefore = await dumpDatabase(server.pool);
  const response = await account.deleteAccount();
  const rowsAfter = await dumpDatabase(server.pool);
  await server.pool.query('DROP TABLE account_references');

  expectApiError(response, 500, 'internalError');
  expect(rowsAfter).toEqual(rowsBefore);
});

test.each([
  ['an analysis', 401, account => account.analyseReading()],
  ['a profile update', 401, account => account.updateProfile({})],
  [
    "a reading's deletion",
    204,
    account => account.deleteReading(createAnalysisRequest().reading.id),
  ],
])(
  '%s that races with the deletion gets %d and leaves no row',
  async (_title, expectedStatus, sendRequest) => {
    const account = await server.signIn();
    const deletion = await beginTransaction(
      server.pool,
      'DELETE FROM accounts',
    );
    await Promise.all([
      sendRequest(account).expect(expectedStatus),
      waitForBlockedQueries(server.pool, 1).then(deletion.commit),
    ]);

    expect(await dumpDatabase(server.pool)).not.toHaveProperty('readings');
  },
);
