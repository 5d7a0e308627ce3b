import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

import {getAccountDatabase} from '@bhunadi/mobile/src/model/account/getAccountDatabase';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {
  getErrorCode,
  type ErrorCode,
} from '@bhunadi/mobile/src/services/AppError';
import type {AppDispatch} from '@bhunadi/mobile/src/store/createStore';

type RecordsError = {code: ErrorCode; message: string};

type QueryFn<Argument, Result> = (
  argument: Argument,
  api: {dispatch: AppDispatch},
) => Promise<{data: Result} | {error: RecordsError}>;

export const PAGE_SIZE = 30;

/**
 * Most queries join several tables, so each provides 'Records' and each mutation invalidates it.
 * A query that shows one reading's status also provides 'Reading' with that id.
 */
export const recordsApi = createApi({
  reducerPath: 'records',
  baseQuery: fakeBaseQuery<RecordsError>(),
  tagTypes: ['Records', 'Reading'],
  // Reading SQLite again is cheaper than keeping the results of closed screens in memory.
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** Runs `read` on the signed-in account's records. */
export const createQueryFn =
  <Argument, Result>(
    read: (database: AccountDatabase, argument: Argument) => Promise<Result>,
  ): QueryFn<Argument, Result> =>
  async (argument, {dispatch}) => {
    try {
      return {data: await read(dispatch(getAccountDatabase()), argument)};
    } catch (error) {
      return {error: {code: getErrorCode(error), message: String(error)}};
    }
  };

/** Runs `write` on the signed-in account's records, in one transaction. */
export const createMutationFn = <Argument>(
  write: (transaction: AccountDatabase, argument: Argument) => Promise<void>,
): QueryFn<Argument, null> =>
  createQueryFn(async (database, argument: Argument) => {
    await database.runTransaction(transaction => write(transaction, argument));
    return null;
  });
