import {inspect} from 'node:util';

import * as v from 'valibot';

import {ApiError} from '@bhunadi/server/src/http/apiError';

const VALUE_MAX_LENGTH = 80;

export const formatValue = (value: unknown): string => {
  const text = inspect(value, {depth: 0, breakLength: Infinity, compact: true});
  return text.length > VALUE_MAX_LENGTH
    ? `${text.slice(0, VALUE_MAX_LENGTH)}...`
    : text;
};

const formatIssue = (issue: v.BaseIssue<unknown>): string => {
  const path = v.getDotPath(issue) ?? 'body';
  return issue.input === undefined
    ? `${path} is required`
    : `${path} ${issue.message}; received ${formatValue(issue.input)}`;
};

/** Only the object schemas have no message of their own. */
const PARSE_CONFIG = {abortEarly: true, message: 'must be an object'};

/** Returns the properties that `schema` declares, or throws a 400 that names the parameter and its value. */
export const parseInput = <Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
): Output => {
  const result = v.safeParse(schema, input, PARSE_CONFIG);
  if (!result.success) {
    throw new ApiError('invalidRequest', formatIssue(result.issues[0]));
  }
  return result.output;
};
