import compression from 'compression';
import express, {json, type Express} from 'express';
import type {Pool} from 'pg';
import type {Logger} from 'pino';

import {createAccountRouter} from '@bhunadi/server/src/account/accountRouter';
import {createDeletionPageRouter} from '@bhunadi/server/src/account/deletionPage/deletionPageRouter';
import {createAnalysisRouter} from '@bhunadi/server/src/analysis/analysisRouter';
import {createAuthRouter} from '@bhunadi/server/src/auth/authRouter';
import {createCodeService} from '@bhunadi/server/src/auth/codeService';
import type {TrustProxy} from '@bhunadi/server/src/config';
import {
  BODY_LIMIT_BYTES,
  createErrorHandler,
  rejectUnknownRoute,
} from '@bhunadi/server/src/http/errorHandler';
import type {RateLimits} from '@bhunadi/server/src/http/rateLimiter';
import {createRequestLogger} from '@bhunadi/server/src/http/requestLogger';
import {setSecurityHeaders} from '@bhunadi/server/src/http/securityHeaders';
import type {Mailer} from '@bhunadi/server/src/mailer';
import type {WeatherClient} from '@bhunadi/server/src/weather/weatherClient';
import {createWeatherService} from '@bhunadi/server/src/weather/weatherService';

export type AppDependencies = {
  pool: Pool;
  logger: Logger;
  mailer: Mailer;
  weatherClient: WeatherClient;
  /** Returns the one-time code to mail to an address. */
  generateCode: (email: string) => string;
  trustProxy: TrustProxy;
  rateLimits: RateLimits;
};

export const createApp = (dependencies: AppDependencies): Express => {
  const {pool, logger, trustProxy, rateLimits} = dependencies;
  const codeService = createCodeService(dependencies);
  const weatherService = createWeatherService(dependencies);

  const app = express();
  app.set('trust proxy', trustProxy);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(createRequestLogger(logger));
  app.use(setSecurityHeaders);
  app.use(compression());
  app.use(json({limit: BODY_LIMIT_BYTES, strict: false}));

  app.get('/health', async (_request, response) => {
    await pool.query('SELECT 1');
    response.json({status: 'ok'});
  });
  app.use(createAnalysisRouter(pool, weatherService, rateLimits));
  app.use(createAuthRouter(pool, codeService));
  app.use(createAccountRouter(pool));
  app.use(createDeletionPageRouter(pool, codeService, logger));

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(logger));
  return app;
};
