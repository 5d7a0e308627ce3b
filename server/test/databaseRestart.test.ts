import {createPool} from '@bhunadi/server/src/database/pool';
import {expectApiError} from '@bhunadi/server/test/support/apiClient';
import {startDatabaseProxy} from '@bhunadi/server/test/support/databaseProxy';
import {
  beginTransaction,
  waitForBlockedQueries,
} from '@bhunadi/server/test/support/databaseQueries';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';

const server = setUpTestServer();
let proxy, proxiedPool, instance, account;

beforeEach(async () => {
  proxy = await startDatabaseProxy(server.databaseUrl);
  proxiedPool = createPool(proxy.databaseUrl, server.logger);
  instance = await server.startInstance({pool: proxiedPool});
  account = await instance.signIn();
});

afterEach(async () => {
  await proxiedPool.end();
  await proxy.stop();
});

test('the health check succeeds while PostgreSQL answers', async () => {
  await instance.http.get('/health').expect(200);
});

test.each([
  ['the health check', () => instance.http.get('/health')],
  ['a code request', () => instance.requestCode()],
  ['an analysis', () => account.analyseReading()],
  ["an account's deletion", () => account.deleteAccount()],
])('%s gives 503 while PostgreSQL is down', async (_title, sendRequest) => {
  await proxy.stop();
  expectApiError(await sendRequest(), 503, 'databaseUnavailable');
});

test('the same token works after the restart', async () => {
  await proxy.stop();
  await account.analyseReading().expect(503);
  await proxy.start();

  await account.analyseReading().expect(200);
});

test.each([
  ['a lost connection', () => proxy.stop()],
  [
    "PostgreSQL's shutdown error",
    () =>
      server.pool.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
                         WHERE datname = current_database() AND wait_event_type = 'Lock'`),
  ],
])('%s inside a transaction gives 503', async (_title, interruptConnection) => {
  const lock = await beginTransaction(
    server.pool,
    'SELECT FROM accounts FOR UPDATE',
  );
  const [response] = await Promise.all([
    account.deleteAccount(),
    waitForBlockedQueries(server.pool, 1).then(interruptConnection),
  ]);
  await lock.commit();

  expectApiError(response, 503, 'databaseUnavailable');
});
