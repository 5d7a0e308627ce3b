import {Router} from 'express';
import type {Pool} from 'pg';

import {profileUpdateSchema} from '@bhunadi/common/src/api/account';
import {
  deleteAccount,
  updateProfile,
} from '@bhunadi/server/src/account/accountRepository';
import {
  authenticateRequest,
  createAccountDeletedError,
} from '@bhunadi/server/src/auth/authentication';
import {ApiError} from '@bhunadi/server/src/http/apiError';
import {parseInput} from '@bhunadi/server/src/http/parseInput';

export const createAccountRouter = (pool: Pool): Router => {
  const router = Router();

  router.patch('/account/profile', async (request, response) => {
    const accountId = await authenticateRequest(pool, request);
    const update = parseInput(profileUpdateSchema, request.body);
    const profile = await updateProfile(pool, accountId, update);
    if (!profile) {
      throw createAccountDeletedError();
    }
    response.json(profile);
  });

  router.post('/account/deletion', async (request, response) => {
    try {
      await deleteAccount(pool, await authenticateRequest(pool, request));
    } catch (error) {
      // A phone that lost the first response repeats the request.
      const isRepeat =
        error instanceof ApiError && error.code === 'accountDeleted';
      if (!isRepeat) {
        throw error;
      }
    }
    response.status(204).end();
  });

  return router;
};
