import {createTemporaryDatabase} from '@bhunadi/dev/server/databases';
import {fakeWeatherClient} from '@bhunadi/dev/server/fakeWeatherClient';
import {generateRandomCode} from '@bhunadi/server/src/auth/secrets';
import {createApp} from '@bhunadi/server/src/createApp';
import {createPool} from '@bhunadi/server/src/database/pool';
import {startHttpServer} from '@bhunadi/server/src/http/httpServer';
import {DEFAULT_RATE_LIMITS} from '@bhunadi/server/src/http/rateLimiter';
import {createLogger} from '@bhunadi/server/src/logger';
import {createApiClient} from '@bhunadi/server/test/support/apiClient';
import {listTableNames} from '@bhunadi/server/test/support/databaseQueries';

/** Gives each test of the file a new server instance on empty tables. */
export const setUpTestServer = () => {
  const server = {};
  const logger = createLogger({write: line => server.logLines.push(line)});
  const httpServers = [];
  let database;

  server.startInstance = async ({rateLimits, ...overrides} = {}) => {
    const app = createApp({
      pool: server.pool,
      logger,
      mailer: {sendMail: server.sendMail},
      weatherClient: {fetchHourlyWeather: server.fetchHourlyWeather},
      generateCode: generateRandomCode,
      trustProxy: 'loopback',
      rateLimits: {...DEFAULT_RATE_LIMITS, ...rateLimits},
      ...overrides,
    });
    const httpServer = await startHttpServer(app, '127.0.0.1', 0);
    httpServers.push(httpServer);
    return createApiClient(httpServer.url, server.mails);
  };

  beforeAll(async () => {
    database = await createTemporaryDatabase(
      process.env.TEMPLATE_DATABASE_NAME,
    );
    server.databaseUrl = database.databaseUrl;
    server.logger = logger;
    server.pool = createPool(database.databaseUrl, logger);
  });

  beforeEach(async () => {
    server.logLines = [];
    server.mails = [];
    server.sendMail = jest.fn(async mail => server.mails.push(mail));
    server.fetchHourlyWeather = jest.fn(fakeWeatherClient.fetchHourlyWeather);
    Object.assign(server, await server.startInstance());
  });

  afterEach(async () => {
    await Promise.all(httpServers.splice(0).map(({close}) => close()));
    for (const tableName of await listTableNames(server.pool)) {
      await server.pool.query(`DELETE FROM ${tableName}`);
    }
  });

  afterAll(async () => {
    await server.pool.end();
    await database.drop();
  });

  return server;
};
