import {createTemporaryDatabase} from '@bhunadi/dev/server/databases';
import {spawnServer} from '@bhunadi/dev/server/serverProcess';
import {createApiClient} from '@bhunadi/server/test/support/apiClient';
import {startDatabaseProxy} from '@bhunadi/server/test/support/databaseProxy';
import {dumpDatabase} from '@bhunadi/server/test/support/databaseQueries';
import {
  createSyntheticResponse,
  setUpFakeOpenMeteo,
} from '@bhunadi/server/test/support/fakeOpenMeteo';
import {setUpSmtpServer} from '@bhunadi/server/test/support/smtpServer';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';

const server = setUpTestServer();
const smtp = setUpSmtpServer();
const openMeteo = setUpFakeOpenMeteo();
const cleanupTasks = [];

const spawnMain = variables => {
  const main = spawnServer(require.resolve('@bhunadi/server/src/main'), {
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: smtp.url,
    MAIL_FROM: 'codes@example.com',
    WEATHER_FORECAST_URL: openMeteo.forecastUrl,
    WEATHER_ARCHIVE_URL: openMeteo.archiveUrl,
    ...variables,
  });
  cleanupTasks.push(main.stop);
  return main;
};

const connectClient = async main =>
  createApiClient(await main.waitForUrl(), smtp.mails);

const getStartupError = async variables => {
  const main = spawnMain(variables);
  expect(await main.waitForExit()).toBe(1);
  return main.getOutput();
};

afterEach(async () => {
  while (cleanupTasks.length > 0) {
    await cleanupTasks.pop()();
  }
});

test('two instances start together on an empty database and serve one account', async () => {
  const {databaseUrl, drop} = await createTemporaryDatabase();
  cleanupTasks.push(drop);
  const instances = [
    spawnMain({DATABASE_URL: databaseUrl}),
    spawnMain({DATABASE_URL: databaseUrl}),
  ];
  const [firstClient, secondClient] = await Promise.all(
    instances.map(connectClient),
  );

  const account = await firstClient.signIn();
  const {body: result} = await secondClient
    .createAccountClient(account.token)
    .analyseReading();

  expect((await account.listAnalyses()).body.items).toMatchObject([{result}]);
});

test('SIGTERM finishes a request in flight and exits with 0', async () => {
  const main = spawnMain();
  const account = await (await connectClient(main)).signIn();
  openMeteo.handleRequest.mockImplementation(async ({query}, response) => {
    main.child.kill('SIGTERM');
    await main.waitForOutput(/Received SIGTERM/);
    response.json(createSyntheticResponse(query));
  });

  await account.analyseReading().expect(200, /"airTempC":25/);
  expect(await main.waitForExit()).toBe(0);
});

test('the server purges expired rows at start-up', async () => {
  await server.requestCode().expect(202);
  await server.pool.query('UPDATE email_codes SET expires_at = now()');
  const main = spawnMain();
  await main.waitForUrl();
  await main.stop();

  expect(await dumpDatabase(server.pool)).not.toHaveProperty('email_codes');
});

test('a missing variable stops the server with its name', async () => {
  expect(await getStartupError({SMTP_URL: undefined})).toBe(
    'SMTP_URL is required\n',
  );
});

test('an unreachable database stops the server with one line that names DATABASE_URL', async () => {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  await proxy.stop();

  expect(await getStartupError({DATABASE_URL: proxy.databaseUrl})).toMatch(
    /^.*DATABASE_URL.*ECONNREFUSED.*\n$/,
  );
});

test('a port in use stops the server with one line that names PORT', async () => {
  expect(await getStartupError({PORT: new URL(smtp.url).port})).toMatch(
    /^.*PORT=.*EADDRINUSE.*\n$/,
  );
});
