import * as v from 'valibot';

import {AppError, type ErrorCode} from '@bhunadi/mobile/src/services/AppError';

/** Throws an AppError with `errorCode` unless `body` matches `schema`. */
export const parseResponse = <Body>(
  schema: v.GenericSchema<unknown, Body>,
  body: unknown,
  errorCode: ErrorCode,
): Body => {
  try {
    return v.parse(schema, body);
  } catch (error) {
    throw new AppError(errorCode, `Invalid response body: ${error}`);
  }
};
