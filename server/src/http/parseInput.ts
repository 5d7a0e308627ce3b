import {inspect} from 'node:util';

import * as v from 'valibot';

import {ApiError} from '@bhunadi/server/src/http/apiError';

const STRING_MAX_LENGTH = 80;

/** Truncates a long string, and omits the contents of an object or array. */
export const formatValue = (value: unknown): string =>
  inspect(value, {
    depth: -1,
    breakLength: Infinity,
    maxStringLength: STRING_MAX_LENGTH,
  });

const formatPath = (path: v.IssuePathItem[]): string =>
  path.map(({key}) => key).join('.') || 'body';

const formatIssue = (issue: v.BaseIssue<unknown>): string => {
  const path = issue.path ?? [];
  const parent = path.at(-1)?.input;
  // v.object reports an array as an object with a missing property. No request has an array.
  if (Array.isArray(parent)) {
    return `${formatPath(path.slice(0, -1))} must be an object; received ${formatValue(parent)}`;
  }
  // The input of a forwarded issue is the parent object.
  const value = path.length > 0 ? path[path.length - 1].value : issue.input;
  return value === undefined
    ? `${formatPath(path)} is required`
    : `${formatPath(path)} ${issue.message}; received ${formatValue(value)}`;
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
