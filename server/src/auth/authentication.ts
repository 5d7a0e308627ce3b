import type {Request} from 'express';
import type {Pool} from 'pg';

import {
  findActiveSession,
  isDeletedAccountToken,
  renewSession,
} from '@bhunadi/server/src/auth/sessionRepository';
import {ApiError} from '@bhunadi/server/src/http/apiError';

const BEARER_CHALLENGE = {headers: {'WWW-Authenticate': 'Bearer'}};

export const createAccountDeletedError = (): ApiError =>
  new ApiError(
    'accountDeleted',
    "The bearer token's account was deleted",
    BEARER_CHALLENGE,
  );

export const getBearerToken = (request: Request): string => {
  const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) {
    throw new ApiError(
      'unauthorized',
      'Authorization header must have the form "Bearer <token>"',
      BEARER_CHALLENGE,
    );
  }
  return token;
};

/** Returns the account id of the request's bearer token, or throws a 401. */
export const authenticateRequest = async (
  pool: Pool,
  request: Request,
): Promise<string> => {
  const token = getBearerToken(request);
  const session = await findActiveSession(pool, token);
  if (!session) {
    throw (await isDeletedAccountToken(pool, token))
      ? createAccountDeletedError()
      : new ApiError(
          'unauthorized',
          'The bearer token is unknown, revoked or expired',
          BEARER_CHALLENGE,
        );
  }
  if (session.isRenewalDue) {
    await renewSession(pool, token);
  }
  return session.accountId;
};
