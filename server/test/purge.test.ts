import {purgeExpiredRows} from '@bhunadi/server/src/database/purge';
import {pauseProvider} from '@bhunadi/server/src/weather/weatherRepository';
import {OTHER_EMAIL} from '@bhunadi/server/test/support/apiClient';
import {dumpDatabase} from '@bhunadi/server/test/support/databaseQueries';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';

const server = setUpTestServer();

beforeEach(async () => {
  await (await server.signIn()).analyseReading();
  await (await server.signIn(OTHER_EMAIL)).deleteAccount();
  await pauseProvider(server.pool, 600);
});

test.each([
  ['email_codes', 'expires_at = now()'],
  ['weather_summaries', 'expires_at = now()'],
  ['weather_pauses', 'expires_at = now()'],
  ['rate_limits', 'expire = 0'],
  ['sessions', "last_used_at = now() - interval '365 days'"],
  [
    'deleted_account_tokens',
    "deletion_requested_at = now() - interval '365 days'",
  ],
])(
  'a purge removes the expired rows of %s and nothing else',
  async (tableName, assignment) => {
    await server.pool.query(`UPDATE ${tableName} SET ${assignment}`);
    const {[tableName]: expiredRows, ...otherTables} = await dumpDatabase(
      server.pool,
    );
    await purgeExpiredRows(server.pool);

    expect(expiredRows).toBeDefined();
    expect(await dumpDatabase(server.pool)).toEqual(otherTables);
  },
);
