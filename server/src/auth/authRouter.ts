import {Router, type RequestHandler} from 'express';
import type {Pool} from 'pg';

import {
  codeRequestSchema,
  sessionRequestSchema,
  type Session,
} from '@bhunadi/common/src/api/account';
import {normalizeEmail} from '@bhunadi/common/src/email';
import {upsertAccount} from '@bhunadi/server/src/account/accountRepository';
import {
  authenticateRequest,
  getBearerToken,
} from '@bhunadi/server/src/auth/authentication';
import type {CodeService} from '@bhunadi/server/src/auth/codeService';
import {generateToken} from '@bhunadi/server/src/auth/secrets';
import {
  deleteSession,
  insertSession,
} from '@bhunadi/server/src/auth/sessionRepository';
import {runTransaction} from '@bhunadi/server/src/database/pool';
import {parseInput} from '@bhunadi/server/src/http/parseInput';

export const createAuthRouter = (
  pool: Pool,
  codeService: CodeService,
): Router => {
  const sendSignInCode: RequestHandler = async (request, response) => {
    const {email, language} = parseInput(codeRequestSchema, request.body);
    await codeService.sendCode({
      email: normalizeEmail(email),
      purpose: 'signIn',
      language,
      ipAddress: request.ip,
    });
    response.status(202).json({});
  };

  const createSession: RequestHandler = async (request, response) => {
    const body = parseInput(sessionRequestSchema, request.body);
    const email = normalizeEmail(body.email);
    await codeService.verifyCode({email, purpose: 'signIn', code: body.code});

    const session = await runTransaction<Session>(pool, async client => {
      const profile = await upsertAccount(client, {...body, email});
      const token = generateToken();
      await insertSession(client, token, profile.id);
      return {token, profile};
    });
    response.json(session);
  };

  const router = Router();

  router.post('/auth/session', (request, response, next) =>
    request.body?.code === undefined
      ? sendSignInCode(request, response, next)
      : createSession(request, response, next),
  );

  router.delete('/auth/session', async (request, response) => {
    await authenticateRequest(pool, request);
    await deleteSession(pool, getBearerToken(request));
    response.status(204).end();
  });

  return router;
};
