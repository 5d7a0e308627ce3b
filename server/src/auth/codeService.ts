import type {Language} from '@bhunadi/common/src/languages';
import {SIGN_IN_CODE_LIFETIME_MINUTES} from '@bhunadi/common/src/limits';
import {
  redeemCode,
  saveCode,
  type CodePurpose,
  type EmailCode,
} from '@bhunadi/server/src/auth/codeRepository';
import type {AppDependencies} from '@bhunadi/server/src/createApp';
import {ApiError} from '@bhunadi/server/src/http/apiError';
import {createRateLimiter} from '@bhunadi/server/src/http/rateLimiter';
import type {Mail} from '@bhunadi/server/src/mailer';
import {getTranslator} from '@bhunadi/server/src/translations/translator';

type CodeDelivery = {
  email: string;
  purpose: CodePurpose;
  language: Language;
  ipAddress: string | undefined;
};

/** Expects normalised addresses. It never reads accounts, so it cannot reveal whether one exists. */
export type CodeService = {
  sendCode: (delivery: CodeDelivery) => Promise<void>;
  /** Consumes the code, or throws invalidCode. */
  verifyCode: (emailCode: EmailCode) => Promise<void>;
};

const SECONDS_PER_HOUR = 3600;

const createCodeMail = (
  {email, purpose, code}: EmailCode,
  language: Language,
): Mail => {
  const t = getTranslator(language, 'account');
  const paragraphs = [
    t(`email.${purpose}.instruction`),
    code,
    t('email.expiry', {minutes: SIGN_IN_CODE_LIFETIME_MINUTES}),
    t(`email.${purpose}.notRequested`),
  ];
  return {
    to: email,
    subject: t(`email.${purpose}.subject`, {code}),
    text: paragraphs.join('\n\n'),
  };
};

export const createCodeService = ({
  pool,
  mailer,
  generateCode,
  rateLimits,
}: AppDependencies): CodeService => {
  const ipLimiter = createRateLimiter(pool, {
    name: 'codesPerIpPerHour',
    limit: rateLimits.codesPerIpPerHour,
    windowSeconds: SECONDS_PER_HOUR,
  });
  const emailLimiter = createRateLimiter(pool, {
    name: 'codesPerEmailPerHour',
    limit: rateLimits.codesPerEmailPerHour,
    windowSeconds: SECONDS_PER_HOUR,
  });

  return {
    sendCode: async ({email, purpose, language, ipAddress = 'unknown'}) => {
      await ipLimiter.countRequest(ipAddress);
      const {refundRequest} = await emailLimiter.countRequest(email);
      const emailCode = {email, purpose, code: generateCode(email)};
      try {
        await mailer.sendMail(createCodeMail(emailCode, language));
      } catch (cause) {
        await refundRequest();
        throw new ApiError(
          'mailUnavailable',
          'The mail server did not accept the message',
          {cause},
        );
      }
      // Saved last, so that a refunded request neither replaces a delivered code nor resets its attempts.
      await saveCode(pool, emailCode);
    },

    verifyCode: async emailCode => {
      if (!(await redeemCode(pool, emailCode))) {
        throw new ApiError(
          'invalidCode',
          `code is wrong, used or expired; received '${emailCode.code}'`,
        );
      }
    },
  };
};
