import express from 'express';
import * as v from 'valibot';

import {isInRange, type Range} from '@bhunadi/common/src/limits';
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

// The message omits the value, because a URL can contain a password.
const createUrlSchema = (
  pattern: RegExp,
  form: string,
): v.GenericSchema<string> =>
  v.pipe(
    v.string(),
    v.check(
      url => pattern.test(url) && URL.canParse(url),
      `must be a URL of the form ${form}`,
    ),
  );

const createWeatherUrlSchema = (path: string): v.GenericSchema<string> =>
  createUrlSchema(
    new RegExp(`^https?://[^@?#]+${path}$`),
    `https://host${path}`,
  );

const createIntegerSchema = (range: Range): v.GenericSchema<string, number> =>
  v.pipe(
    v.string(),
    v.trim(),
    v.check(
      text => /^\d+$/.test(text) && isInRange(Number(text), range),
      ({input}) =>
        `must be an integer from ${range.min} to ${range.max}; received ${input}`,
    ),
    v.transform(Number),
  );

const configSchema = v.object({
  DATABASE_URL: createUrlSchema(
    /^postgres(ql)?:\/\//,
    'postgresql://user:password@host/database',
  ),
  SMTP_URL: createUrlSchema(/^smtps?:\/\/./, 'smtps://user:password@host'),
  MAIL_FROM: v.pipe(
    v.string(),
    v.regex(
      /\S@\S/,
      ({input}) => `must contain an email address; received ${input}`,
    ),
  ),
  WEATHER_FORECAST_URL: createWeatherUrlSchema('/v1/forecast'),
  WEATHER_ARCHIVE_URL: createWeatherUrlSchema('/v1/archive'),
  WEATHER_API_KEY: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^[!-~]+$/, 'must be printable ASCII without spaces'),
    ),
  ),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: v.optional(createIntegerSchema({min: 0, max: 65_535}), '3000'),
  TRUST_PROXY: v.pipe(
    v.optional(v.string(), 'loopback'),
    v.transform(parseTrustProxy),
    v.check(
      isTrustProxy,
      ({input}) =>
        `must be a value of the Express setting "trust proxy"; received ${input}`,
    ),
  ),
  ANALYSIS_RATE_LIMIT_PER_MINUTE: v.optional(
    createIntegerSchema({min: 1, max: 1_000_000_000}),
    String(DEFAULT_RATE_LIMITS.analysesPerMinute),
  ),
});
type Config = v.InferOutput<typeof configSchema>;

/** Throws an error that names every missing or invalid variable. An empty variable counts as unset. */
export const parseConfig = (environment: NodeJS.ProcessEnv): Config => {
  const variables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = v.safeParse(configSchema, variables, {message: 'is required'});
  if (!result.success) {
    throw new Error(
      result.issues
        .map(issue => `${v.getDotPath(issue)} ${issue.message}`)
        .join('\n'),
    );
  }
  return result.output;
};
