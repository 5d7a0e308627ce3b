import type {Schema} from 'yup';

import {AppError, type ErrorCode} from '@bhunadi/mobile/src/services/AppError';

/** Throws an AppError with `errorCode` unless `body` matches `schema`. */
export const parseResponse = <Body>(
  schema: Schema<Body>,
  body: unknown,
  errorCode: ErrorCode,
): Body => {
  try {
    return schema.validateSync(body);
  } catch (error) {
    throw new AppError(errorCode, `Invalid response body: ${error}`);
  }
};
