export type ApiErrorCode =
  | 'invalidRequest'
  | 'invalidCode'
  | 'unauthorized'
  | 'accountDeleted'
  | 'notFound'
  | 'payloadTooLarge'
  | 'rateLimited'
  | 'mailUnavailable'
  | 'databaseUnavailable'
  | 'internalError';

export type ApiErrorBody = {error: {code: ApiErrorCode; message: string}};
