import {randomBytes, randomInt} from 'node:crypto';

import {SIGN_IN_CODE_LENGTH} from '@bhunadi/common/src/limits';

const TOKEN_BYTE_COUNT = 32;

export const generateRandomCode = (): string =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );

export const generateToken = (): string =>
  randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
