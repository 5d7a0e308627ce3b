import {Router, urlencoded, type Request, type RequestHandler} from 'express';
import type {Pool} from 'pg';
import type {Logger} from 'pino';
import * as v from 'valibot';

import {sessionRequestSchema} from '@bhunadi/common/src/api/account';
import {normalizeEmail} from '@bhunadi/common/src/email';
import {
  isLanguage,
  LANGUAGES,
  type Language,
} from '@bhunadi/common/src/languages';
import {
  deleteAccount,
  findAccountId,
} from '@bhunadi/server/src/account/accountRepository';
import {
  renderDeletionPage,
  type DeletionStep,
} from '@bhunadi/server/src/account/deletionPage/renderDeletionPage';
import type {CodeService} from '@bhunadi/server/src/auth/codeService';
import {
  BODY_LIMIT_BYTES,
  createErrorHandler,
  type ErrorSender,
} from '@bhunadi/server/src/http/errorHandler';
import {parseInput} from '@bhunadi/server/src/http/parseInput';

const emailFormSchema = v.pick(sessionRequestSchema, ['email']);
const codeFormSchema = v.pick(sessionRequestSchema, ['email', 'code']);

const getLanguage = (request: Request): Language =>
  [request.query.language, request.acceptsLanguages(...LANGUAGES)].find(
    isLanguage,
  ) ?? 'en';

const showEmailForm: RequestHandler = (request, response) => {
  response.send(
    renderDeletionPage({step: 'email', language: getLanguage(request)}),
  );
};

/** Shows the form of the step again, with the error and the address that was typed. */
const createFormErrorSender =
  (step: DeletionStep): ErrorSender =>
  (error, request, response) => {
    const email: unknown = request.body?.email;
    response.send(
      renderDeletionPage({
        step,
        language: getLanguage(request),
        email: typeof email === 'string' ? email : '',
        errorCode: error.code,
      }),
    );
  };

/** Google Play requires a way to delete an account without the app. */
export const createDeletionPageRouter = (
  pool: Pool,
  codeService: CodeService,
  logger: Logger,
): Router => {
  const sendDeletionCode: RequestHandler = async (request, response) => {
    const email = normalizeEmail(
      parseInput(emailFormSchema, request.body).email,
    );
    const language = getLanguage(request);
    await codeService.sendCode({
      email,
      purpose: 'deletion',
      language,
      ipAddress: request.ip,
    });
    response.send(renderDeletionPage({step: 'code', language, email}));
  };

  const confirmDeletion: RequestHandler = async (request, response) => {
    const form = parseInput(codeFormSchema, request.body);
    const email = normalizeEmail(form.email);
    await codeService.verifyCode({email, purpose: 'deletion', code: form.code});
    const accountId = await findAccountId(pool, email);
    if (accountId) {
      await deleteAccount(pool, accountId);
    }
    response.send(
      renderDeletionPage({step: 'done', language: getLanguage(request), email}),
    );
  };

  const parseForm = urlencoded({limit: BODY_LIMIT_BYTES});
  const router = Router();
  // A browser that restores a tab requests a form's target with GET.
  router.get(
    [
      '/account/deletion',
      '/account/deletion/code',
      '/account/deletion/confirmation',
    ],
    showEmailForm,
  );
  router.post(
    '/account/deletion/code',
    parseForm,
    sendDeletionCode,
    createErrorHandler(logger, createFormErrorSender('email')),
  );
  router.post(
    '/account/deletion/confirmation',
    parseForm,
    confirmDeletion,
    createErrorHandler(logger, createFormErrorSender('code')),
  );
  return router;
};
