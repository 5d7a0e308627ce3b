import type {ApiErrorCode} from '@bhunadi/common/src/api/apiError';

const HTTP_STATUSES: Record<ApiErrorCode, number> = {
  invalidRequest: 400,
  invalidCode: 400,
  unauthorized: 401,
  accountDeleted: 401,
  notFound: 404,
  payloadTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  mailUnavailable: 503,
  databaseUnavailable: 503,
};

type ApiErrorOptions = ErrorOptions & {headers?: Record<string, string>};

/** An error whose code, message and headers are sent to the client. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number;
  readonly headers: Record<string, string>;

  constructor(
    code: ApiErrorCode,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message, options);
    this.code = code;
    this.status = HTTP_STATUSES[code];
    this.headers = options.headers ?? {};
  }
}
