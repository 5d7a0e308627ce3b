import {setTimeout} from 'node:timers/promises';

import {createTemporaryDatabase} from '@bhunadi/dev/server/databases';
import {fakeWeatherClient} from '@bhunadi/dev/server/fakeWeatherClient';
import {generateRandomCode} from '@bhunadi/server/src/auth/secrets';
import {createApp} from '@bhunadi/server/src/createApp';
import {createPool} from '@bhunadi/server/src/database/pool';
import {startHttpServer} from '@bhunadi/server/src/http/httpServer';
import {DEFAULT_RATE_LIMITS} from '@bhunadi/server/src/http/rateLimiter';
import {createLogger} from '@bhunadi/server/src/logger';
import {createApiClient} from '@bhunadi/server/test/support/apiClient';

const listTableNames = async pool => {
  const {rows} = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'migrations'`,
  );
  return rows.map(row => row.tablename);
};

/** Returns the rows of every table that has any, by table name. */
export const dumpDatabase = async pool => {
  const rowsByTable = {};
  for (const tableName of await listTableNames(pool)) {
    const {rows} = await pool.query(`SELECT * FROM ${tableName}`);
    if (rows.length > 0) {
      rowsByTable[tableName] = rows;
    }
  }
  return rowsByTable;
};

export const waitUntil = async isConditionMet => {
  while (!(await isConditionMet())) {
    await setTimeout(10);
  }
};

/** Runs a statement in a transaction that holds its locks until commit is called. */
export const beginTransaction = async (pool, statement) => {
  const client = await pool.connect();
  await client.query(`BEGIN; ${statement}`);
  return {commit: () => client.query('COMMIT').finally(() => client.release())};
};

export const waitForBlockedQueries = (pool, queryCount) =>
  waitUntil(async () => {
    const {rowCount} = await pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount >= queryCount;
  });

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
