import * as v from 'valibot';

import {
  analysisPageSchema,
  analysisSchema,
} from '@bhunadi/common/src/api/analysisPage';
import {sendAuthorized} from '@bhunadi/mobile/src/model/account/session';
import {
  scheduleRefresh,
  wakeQueue,
} from '@bhunadi/mobile/src/model/analysisQueue/queueActions';
import {getRetryDelayMs} from '@bhunadi/mobile/src/model/analysisQueue/retryPolicy';
import type {AppThunk} from '@bhunadi/mobile/src/model/appThunk';
import {
  createWorker,
  type Worker,
} from '@bhunadi/mobile/src/model/createWorker';
import {restoreAnalysis} from '@bhunadi/mobile/src/model/restore/restoreAnalysis';
import {
  mergeRestoreState,
  type RestoreState,
} from '@bhunadi/mobile/src/model/restore/restoreSlice';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {
  deleteRestoreCheckpoint,
  getRestoreCheckpoint,
  updateRestoreCheckpoint,
  type RestoreCheckpoint,
} from '@bhunadi/mobile/src/persistence/restoreRepository';
import {parseResponse} from '@bhunadi/mobile/src/services/api/parseResponse';
import {AppError} from '@bhunadi/mobile/src/services/AppError';
import type {AppDispatch} from '@bhunadi/mobile/src/store/createStore';

/** Items are validated one at a time, so that an incomplete result does not block the others. */
const pageSchema = v.object({
  ...analysisPageSchema.entries,
  items: v.array(v.unknown()),
});

/** Resolves to the checkpoint after the page, whose cursor is null if that page was the last. */
const restorePage =
  (
    database: AccountDatabase,
    checkpoint: RestoreCheckpoint,
  ): AppThunk<Promise<RestoreCheckpoint>> =>
  async (dispatch, getState, {analysisApi}) => {
    if (getState().analysisQueue.isOffline) {
      throw new AppError('connection', 'The network is offline');
    }
    const body = await dispatch(
      sendAuthorized(database, accountId =>
        analysisApi.listAnalyses(accountId, checkpoint.cursor),
      ),
    );
    const page = parseResponse(pageSchema, body, 'serverError');
    // A commit waits for the disk, so the whole page shares one.
    await database.runTransaction(async transaction => {
      for (const item of page.items) {
        if (v.is(analysisSchema, item)) {
          await restoreAnalysis(transaction, item);
        }
      }
    });
    dispatch(scheduleRefresh());
    dispatch(wakeQueue());
    return {
      cursor: page.nextCursor,
      restoredCount: checkpoint.restoredCount + page.items.length,
      totalCount: page.totalCount ?? checkpoint.totalCount,
    };
  };

export const createRestoreWorker = (
  dispatch: AppDispatch,
  database: AccountDatabase,
  signal: AbortSignal,
): Worker => {
  let retryCount = 0;

  // After `signal` aborts, the state and the checkpoint can belong to another session.
  const reportState = (state: Partial<RestoreState>): void => {
    if (!signal.aborted) {
      dispatch(mergeRestoreState(state));
    }
  };

  const restoreNextPage = async (): Promise<number> => {
    const checkpoint = await getRestoreCheckpoint(database);
    if (!checkpoint) {
      reportState({status: 'idle'});
      return Infinity;
    }
    const {restoredCount, totalCount} = checkpoint;
    reportState({status: 'running', restoredCount, totalCount});

    const {cursor, ...progress} = await dispatch(
      restorePage(database, checkpoint),
    );
    if (!signal.aborted) {
      await (cursor === null
        ? deleteRestoreCheckpoint(database)
        : updateRestoreCheckpoint(database, {cursor, ...progress}));
    }
    reportState(progress);
    retryCount = 0;
    return 0;
  };

  const worker = createWorker(signal, () =>
    restoreNextPage().catch(() => {
      reportState({status: 'interrupted'});
      return getRetryDelayMs(retryCount++);
    }),
  );
  return {
    wake: () => {
      retryCount = 0;
      worker.wake();
    },
  };
};
