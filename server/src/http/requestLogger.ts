import type {RequestHandler} from 'express';
import type {Logger} from 'pino';

/** Logs the route pattern, and never the URL, headers, body or IP address. */
export const createRequestLogger =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const startTimeMs = performance.now();
    response.on('close', () =>
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.headersSent ? response.statusCode : 'aborted',
          durationMs: Math.round(performance.now() - startTimeMs),
        },
        'Request',
      ),
    );
    next();
  };
