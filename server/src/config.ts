import express from 'express';
import * as yup from 'yup';

import {DEFAULT_RATE_LIMITS} from '@bhunadi/server/src/http/rateLimiter';

export type TrustProxy = boolean | number | string;

const parseTrustProxy = (text: string): TrustProxy => {
  if (text === 'true' || text === 'false') {
    return text === 'true';
  }
  return /^\d+$/.test(text) ? Number(text) : text;
};

const isTrustProxy = (value: TrustProxy): boolean => {
  try {
    express().set('trust proxy', value);
    return true;
  } catch {
    return false;
  }
};

const requiredSchema = yup.string().required('${path} is required');

// The message omits the value, because a URL can contain a password.
const createUrlSchema = (
  pattern: RegExp,
  form: string,
): yup.StringSchema<string> =>
  requiredSchema.test(
    'url',
    `\${path} must be a URL of the form ${form}`,
    url => pattern.test(url) && URL.canParse(url),
  );

const createWeatherUrlSchema = (path: string): yup.StringSchema<string> =>
  createUrlSchema(
    new RegExp(`^https?://[^@?#]+${path}$`),
    `https://host${path}`,
  );

const createIntegerSchema = (min: number, max: number): yup.NumberSchema => {
  const message = `\${path} must be an integer from ${min} to ${max}; received \${originalValue}`;
  return yup
    .number()
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
};

const configSchema = yup.object({
  DATABASE_URL: createUrlSchema(
    /^postgres(ql)?:\/\//,
    'postgresql://user:password@host/database',
  ),
  SMTP_URL: createUrlSchema(/^smtps?:\/\/./, 'smtps://user:password@host'),
  MAIL_FROM: requiredSchema.matches(
    /\S@\S/,
    '${path} must contain an email address; received ${value}',
  ),
  WEATHER_FORECAST_URL: createWeatherUrlSchema('/v1/forecast'),
  WEATHER_ARCHIVE_URL: createWeatherUrlSchema('/v1/archive'),
  WEATHER_API_KEY: yup
    .string()
    .matches(/^[!-~]+$/, '${path} must be printable ASCII without spaces'),
  HOST: yup.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  TRUST_PROXY: yup
    .mixed<TrustProxy>()
    .transform(parseTrustProxy)
    .default('loopback')
    .test(
      'trustProxy',
      '${path} must be a value of the Express setting "trust proxy"; received ${value}',
      isTrustProxy,
    ),
  ANALYSIS_RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(
    DEFAULT_RATE_LIMITS.analysesPerMinute,
  ),
});
type Config = yup.InferType<typeof configSchema>;

/** Throws an error that names every missing or invalid variable. An empty variable counts as unset. */
export const parseConfig = (environment: NodeJS.ProcessEnv): Config => {
  const variables = Object.fromEntries(
    Object.keys(configSchema.fields).map(name => [
      name,
      environment[name] || undefined,
    ]),
  );
  try {
    return configSchema.validateSync(variables, {abortEarly: false});
  } catch (error) {
    throw yup.ValidationError.isError(error)
      ? new Error(error.errors.join('\n'))
      : error;
  }
};
