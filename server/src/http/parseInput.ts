import {inspect} from 'node:util';

import {ObjectSchema, ValidationError, type AnyObject, type Schema} from 'yup';

import {ApiError} from '@bhunadi/server/src/http/apiError';

const VALUE_MAX_LENGTH = 80;

export const formatValue = (value: unknown): string => {
  const text = inspect(value, {depth: 0, breakLength: Infinity, compact: true});
  return text.length > VALUE_MAX_LENGTH
    ? `${text.slice(0, VALUE_MAX_LENGTH)}...`
    : text;
};

const formatValidationError = ({message, params}: ValidationError): string =>
  // yup calls the root value "this".
  `${message.replace(/^this /, 'body ')}; received ${formatValue(params?.value)}`;

// yup's stripUnknown needs a cast, which throws on a property named "constructor".
const omitUnknownProperties = (
  schema: unknown,
  value: AnyObject,
): AnyObject => {
  if (!(schema instanceof ObjectSchema) || value === null) {
    return value;
  }
  const knownProperties: AnyObject = {};
  for (const name of Object.keys(value)) {
    if (Object.hasOwn(schema.fields, name)) {
      knownProperties[name] = omitUnknownProperties(
        schema.fields[name],
        value[name],
      );
    }
  }
  return knownProperties;
};

/** Returns the properties that a strict schema declares, or throws a 400 that names the parameter and its value. */
export const parseInput = <Input extends AnyObject>(
  schema: Schema<Input>,
  input: unknown,
): Input => {
  try {
    return omitUnknownProperties(schema, schema.validateSync(input)) as Input;
  } catch (error) {
    throw ValidationError.isError(error)
      ? new ApiError('invalidRequest', formatValidationError(error))
      : error;
  }
};
