import {readFileSync} from 'node:fs';
import path from 'node:path';

import mustache from 'mustache';

import type {ApiErrorCode} from '@bhunadi/common/src/api/apiError';
import {
  LANGUAGE_NAMES,
  LANGUAGES,
  type Language,
} from '@bhunadi/common/src/languages';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@bhunadi/common/src/limits';
import {getTranslator} from '@bhunadi/server/src/translations/translator';

export type DeletionStep = 'email' | 'code' | 'done';

type DeletionPage = {
  step: DeletionStep;
  language: Language;
  email?: string;
  errorCode?: ApiErrorCode;
};

type ErrorKey =
  | 'invalidEmail'
  | 'invalidCode'
  | 'rateLimited'
  | 'mailUnavailable'
  | 'unavailable';

const template = readFileSync(path.join(__dirname, 'page.mustache'), 'utf8');
const styles = readFileSync(path.join(__dirname, 'page.css'), 'utf8');

const getErrorKey = (errorCode: ApiErrorCode, step: DeletionStep): ErrorKey => {
  switch (errorCode) {
    case 'invalidRequest':
    case 'payloadTooLarge':
      return step === 'email' ? 'invalidEmail' : 'invalidCode';
    case 'invalidCode':
    case 'rateLimited':
    case 'mailUnavailable':
      return errorCode;
    default:
      return 'unavailable';
  }
};

export const renderDeletionPage = ({
  step,
  language,
  email,
  errorCode,
}: DeletionPage): string => {
  const t = getTranslator(language, 'account');
  const text = t('deletionPage', {
    returnObjects: true,
    minutes: SIGN_IN_CODE_LIFETIME_MINUTES,
  });
  const view = {
    text,
    language,
    email,
    step: {[step]: true},
    error: errorCode && text.errors[getErrorKey(errorCode, step)],
    codeLength: SIGN_IN_CODE_LENGTH,
    languageLinks: LANGUAGES.map(id => ({
      id,
      name: LANGUAGE_NAMES[id],
      isCurrent: id === language,
    })),
  };
  return mustache.render(template, view, {styles});
};
