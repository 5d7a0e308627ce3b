import {generateRandomCode} from '@bhunadi/server/src/auth/secrets';
import {parseConfig} from '@bhunadi/server/src/config';
import {createApp} from '@bhunadi/server/src/createApp';
import {migrateDatabase} from '@bhunadi/server/src/database/migrateDatabase';
import {createPool} from '@bhunadi/server/src/database/pool';
import {schedulePurge} from '@bhunadi/server/src/database/purge';
import {startHttpServer} from '@bhunadi/server/src/http/httpServer';
import {DEFAULT_RATE_LIMITS} from '@bhunadi/server/src/http/rateLimiter';
import {createLogger} from '@bhunadi/server/src/logger';
import {createSmtpMailer} from '@bhunadi/server/src/mailer';
import {
  exitWithError,
  waitForShutdownSignal,
} from '@bhunadi/server/src/process';
import {createOpenMeteoClient} from '@bhunadi/server/src/weather/openMeteoClient';

const runServer = async (): Promise<void> => {
  const config = parseConfig(process.env);
  const logger = createLogger();
  await migrateDatabase(config.DATABASE_URL);

  const pool = createPool(config.DATABASE_URL, logger);
  const app = createApp({
    pool,
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    weatherClient: createOpenMeteoClient({
      forecastUrl: config.WEATHER_FORECAST_URL,
      archiveUrl: config.WEATHER_ARCHIVE_URL,
      apiKey: config.WEATHER_API_KEY,
    }),
    generateCode: generateRandomCode,
    trustProxy: config.TRUST_PROXY,
    rateLimits: {
      ...DEFAULT_RATE_LIMITS,
      analysesPerMinute: config.ANALYSIS_RATE_LIMIT_PER_MINUTE,
    },
  });
  const server = await startHttpServer(app, config.HOST, config.PORT);
  const stopPurge = schedulePurge(pool, logger);
  const shutdownSignal = waitForShutdownSignal();
  logger.info(`Listening on ${server.url}`);

  logger.info(`Received ${await shutdownSignal}; finishing requests in flight`);
  await server.close();
  await stopPurge();
  await pool.end();
};

runServer().catch(exitWithError);
