const ERROR_CODES = [
  'connection',
  'timeout',
  'serverError',
  'rateLimited',
  'incompleteResult',
  'requestRejected',
  'unauthorized',
  'accountDeleted',
  'invalidCode',
  'mailUnavailable',
  'storage',
  'unexpected',
] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

/** `code` selects the text that the user sees; `message` is for developers. */
export class AppError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string = code) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Accepts an AppError or its serialized form. Any other value is 'unexpected'. */
export const getErrorCode = (error: unknown): ErrorCode => {
  const code =
    typeof error === 'object' && error !== null && 'code' in error
      ? error.code
      : null;
  return ERROR_CODES.find(errorCode => errorCode === code) ?? 'unexpected';
};

export const throwStorageError = (cause: unknown): never => {
  throw new AppError('storage', String(cause));
};
