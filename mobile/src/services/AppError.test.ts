import {AppError, getErrorCode} from '@bhunadi/mobile/src/services/AppError';

test.each([
  [new AppError('timeout'), 'timeout'],
  [{code: 'storage', message: 'Disk full'}, 'storage'],
  [{code: 'ENOENT'}, 'unexpected'],
  [new TypeError('Not a function'), 'unexpected'],
  [null, 'unexpected'],
])('the code of %p is %s', (error, expectedCode) => {
  expect(getErrorCode(error)).toBe(expectedCode);
});
