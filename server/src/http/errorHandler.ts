import type {
  ErrorRequestHandler,
  Request,
  RequestHandler,
  Response,
} from 'express';
import type {Logger} from 'pino';

import type {ApiErrorBody} from '@bhunadi/common/src/api/apiError';
import {isDatabaseUnavailable} from '@bhunadi/server/src/database/databaseErrors';
import {ApiError} from '@bhunadi/server/src/http/apiError';
import {formatValue} from '@bhunadi/server/src/http/parseInput';

export const BODY_LIMIT_BYTES = 32 * 1024;

export type ErrorSender = (
  error: ApiError,
  request: Request,
  response: Response,
) => void;

const convertToApiError = (error: Error & {status?: number}): ApiError => {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parsers set status on the errors that the client caused.
  if (error.status === 413) {
    return new ApiError(
      'payloadTooLarge',
      `body must be at most ${BODY_LIMIT_BYTES} bytes`,
    );
  }
  if (error.status !== undefined && error.status < 500) {
    return new ApiError(
      'invalidRequest',
      `body or path cannot be decoded: ${error.message}`,
    );
  }
  return isDatabaseUnavailable(error)
    ? new ApiError('databaseUnavailable', 'The database is unavailable')
    : new ApiError('internalError', 'Internal server error');
};

const sendJsonError: ErrorSender = ({code, message}, _request, response) => {
  response.json({error: {code, message}} satisfies ApiErrorBody);
};

export const createErrorHandler =
  (logger: Logger, sendError = sendJsonError): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const apiError = convertToApiError(error);
    if (apiError.status >= 500) {
      logger.error({error}, apiError.message);
    }
    response.status(apiError.status).set(apiError.headers);
    sendError(apiError, request, response);
  };

export const rejectUnknownRoute: RequestHandler = ({method, path}) => {
  throw new ApiError(
    'notFound',
    `No route matches ${method} ${formatValue(path)}`,
  );
};
