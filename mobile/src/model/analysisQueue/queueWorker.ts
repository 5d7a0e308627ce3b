import {sendAuthorized} from '@bhunadi/mobile/src/model/account/session';
import {scheduleRefresh} from '@bhunadi/mobile/src/model/analysisQueue/queueActions';
import type {QueuedDeletion} from '@bhunadi/mobile/src/model/analysisQueue/QueueItem';
import {
  getTimeUntilDueMs,
  scheduleRetry,
} from '@bhunadi/mobile/src/model/analysisQueue/retryPolicy';
import {sendAnalysis} from '@bhunadi/mobile/src/model/analysisQueue/sendAnalysis';
import type {AppThunk} from '@bhunadi/mobile/src/model/appThunk';
import {
  createWorker,
  type Worker,
} from '@bhunadi/mobile/src/model/createWorker';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {
  getNextAnalysisRequest,
  rescheduleAnalysisRequests,
} from '@bhunadi/mobile/src/persistence/analysisRequestRepository';
import {
  dequeueDeletion,
  getNextDeletionRequest,
  rescheduleDeletionRequests,
  updateDeletionRequest,
} from '@bhunadi/mobile/src/persistence/deletionRequestRepository';
import type {AppDispatch} from '@bhunadi/mobile/src/store/createStore';

type QueueWorker = Worker & {
  /** Like `wake`, but also sends the items that have used their automatic retries. */
  resume: () => void;
};

const STORAGE_RETRY_DELAY_MS = 60_000;

const sendDeletion =
  (
    database: AccountDatabase,
    deletion: QueuedDeletion,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {analysisApi}) => {
    try {
      await dispatch(
        sendAuthorized(database, accountId =>
          analysisApi.deleteReading(accountId, deletion.readingId),
        ),
      );
      await dequeueDeletion(database, deletion.readingId);
    } catch {
      await updateDeletionRequest(database, {
        ...deletion,
        ...scheduleRetry(deletion),
      });
    }
  };

/** Sends at most one item. Resolves to the delay in milliseconds before the next. */
const sendNextItem =
  (database: AccountDatabase): AppThunk<Promise<number>> =>
  async (dispatch, getState) => {
    if (getState().analysisQueue.isOffline) {
      return Infinity;
    }
    const analysis = await getNextAnalysisRequest(database);
    if (analysis && getTimeUntilDueMs(analysis) === 0) {
      await dispatch(sendAnalysis(database, analysis));
      return 0;
    }
    const deletion = await getNextDeletionRequest(database);
    if (deletion && getTimeUntilDueMs(deletion) === 0) {
      await dispatch(sendDeletion(database, deletion));
      return 0;
    }
    return Math.min(getTimeUntilDueMs(analysis), getTimeUntilDueMs(deletion));
  };

export const createQueueWorker = (
  dispatch: AppDispatch,
  database: AccountDatabase,
  signal: AbortSignal,
): QueueWorker => {
  let shouldReschedule = true;

  const {wake} = createWorker(signal, async () => {
    try {
      if (shouldReschedule) {
        shouldReschedule = false;
        await rescheduleDeletionRequests(database);
        if ((await rescheduleAnalysisRequests(database)) > 0) {
          dispatch(scheduleRefresh());
        }
      }
      return await dispatch(sendNextItem(database));
    } catch {
      // The database failed, which can leave a request marked as sending.
      shouldReschedule = true;
      return STORAGE_RETRY_DELAY_MS;
    }
  });

  return {
    wake,
    resume: () => {
      shouldReschedule = true;
      wake();
    },
  };
};
