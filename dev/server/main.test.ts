import {createTemporaryDatabase} from '@bhunadi/dev/server/databases';
import {spawnServer} from '@bhunadi/dev/server/serverProcess';
import {
  CONSULTANT_EMAIL,
  FARMER_EMAIL,
  TEST_LOGIN_CODE,
} from '@bhunadi/dev/server/testLogins';
import {createApiClient} from '@bhunadi/server/test/support/apiClient';
import {startDatabaseProxy} from '@bhunadi/server/test/support/databaseProxy';

let database, devServer, client;

const spawnDevServer = databaseUrl =>
  spawnServer(require.resolve('@bhunadi/dev/server/main'), {
    DATABASE_URL: databaseUrl,
    USER: undefined,
  });

const startServer = async () => {
  devServer = spawnDevServer(database.databaseUrl);
  client = createApiClient(await devServer.waitForUrl(), [
    {text: TEST_LOGIN_CODE},
  ]);
};

const countAnalyses = async email => {
  const account = await client.signIn(email);
  return (await account.listAnalyses()).body.totalCount;
};

beforeAll(async () => {
  database = await createTemporaryDatabase();
  // The dev server has to create the database itself.
  await database.drop();
  await startServer();
});

afterAll(async () => {
  await devServer.stop();
  await database.drop();
});

test('the farmer signs in with the fixed code to an empty account', async () => {
  expect(await countAnalyses(FARMER_EMAIL)).toBe(0);
});

test("the consultant's sample season is seeded once", async () => {
  const analysisCount = await countAnalyses(CONSULTANT_EMAIL);
  await devServer.stop();
  await startServer();

  expect(analysisCount).toBeGreaterThan(100);
  expect(await countAnalyses(CONSULTANT_EMAIL)).toBe(analysisCount);
});

test('another address signs in with the printed code', async () => {
  await client.requestCode();
  const code = await devServer.waitForOutput(
    /(?<=Email to asha@example.com: )\d{6}/,
  );

  await client.submitCode(code).expect(200);
});

test.each([
  ['http://localhost:8081', 'http://localhost:8081'],
  ['https://example.com', undefined],
])(
  'a preflight from %s allows the origin %s',
  async (origin, expectedOrigin) => {
    const {headers} = await client.http
      .options('/analyses')
      .set('Origin', origin);
    expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
  },
);

test('an unreachable PostgreSQL gives one line that names DATABASE_URL', async () => {
  const proxy = await startDatabaseProxy(database.databaseUrl);
  await proxy.stop();
  const failingServer = spawnDevServer(proxy.databaseUrl);
  await failingServer.waitForExit();

  expect(failingServer.getOutput()).toMatch(
    /^Cannot use PostgreSQL.*DATABASE_URL\.\n$/,
  );
});
