import cors from 'cors';
import express from 'express';

import {createDatabaseIfMissing} from '@bhunadi/dev/server/databases';
import {fakeWeatherClient} from '@bhunadi/dev/server/fakeWeatherClient';
import {seedConsultantAccount} from '@bhunadi/dev/server/sampleData/seedConsultantAccount';
import {
  TEST_LOGIN_CODE,
  TEST_LOGIN_EMAILS,
} from '@bhunadi/dev/server/testLogins';
import {generateRandomCode} from '@bhunadi/server/src/auth/secrets';
import {createApp} from '@bhunadi/server/src/createApp';
import {migrateDatabase} from '@bhunadi/server/src/database/migrateDatabase';
import {createPool} from '@bhunadi/server/src/database/pool';
import {
  startHttpServer,
  type RunningServer,
} from '@bhunadi/server/src/http/httpServer';
import {DEFAULT_RATE_LIMITS} from '@bhunadi/server/src/http/rateLimiter';
import {createLogger} from '@bhunadi/server/src/logger';
import type {Mailer} from '@bhunadi/server/src/mailer';

type DevServerOptions = {
  databaseUrl: string;
  port: number;
  host?: string;
  mailer?: Mailer;
};

const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

/** Developers and browser tests sign in to the same address many times an hour. */
const RATE_LIMITS = {...DEFAULT_RATE_LIMITS, codesPerEmailPerHour: 1000};

/** The subject contains the code. */
const consoleMailer: Mailer = {
  sendMail: async ({to, subject}) => console.log(`Email to ${to}: ${subject}`),
};

const generateCode = (email: string): string =>
  TEST_LOGIN_EMAILS.includes(email) ? TEST_LOGIN_CODE : generateRandomCode();

/** Creates, migrates and seeds the database as needed. A port of 0 selects a free one. */
export const startDevServer = async ({
  databaseUrl,
  port,
  host = '127.0.0.1',
  mailer = consoleMailer,
}: DevServerOptions): Promise<RunningServer> => {
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);

  const logger = createLogger();
  logger.level = 'error';
  const pool = createPool(databaseUrl, logger);
  await seedConsultantAccount(pool, new Date());

  const app = createApp({
    pool,
    logger,
    mailer,
    weatherClient: fakeWeatherClient,
    generateCode,
    trustProxy: false,
    rateLimits: RATE_LIMITS,
  });
  const allowPreview = cors({
    origin: PREVIEW_ORIGIN,
    exposedHeaders: 'Retry-After',
  });
  const server = await startHttpServer(
    express().use(allowPreview, app),
    host,
    port,
  );
  return {
    url: server.url,
    close: async () => {
      await server.close();
      await pool.end();
    },
  };
};
