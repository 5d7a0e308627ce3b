import type {
  QueuedAnalysis,
  RetrySchedule,
} from '@bhunadi/mobile/src/model/analysisQueue/QueueItem';
import type {ErrorCode} from '@bhunadi/mobile/src/services/AppError';

const RETRY_DELAYS_MS = [10_000, 60_000, 300_000];
const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

/** Returns Infinity when no automatic retry is left. */
export const getRetryDelayMs = (retryCount: number): number =>
  RETRY_DELAYS_MS[retryCount] ?? Infinity;

export const scheduleRetry = ({retryCount}: RetrySchedule): RetrySchedule =>
  retryCount < RETRY_DELAYS_MS.length
    ? {
        retryCount: retryCount + 1,
        dueAtMs: Date.now() + getRetryDelayMs(retryCount),
      }
    : {retryCount, dueAtMs: null};

/** Returns 0 for an item that is due, and Infinity for one that is absent or not scheduled. */
export const getTimeUntilDueMs = (item: RetrySchedule | null): number => {
  if (!item || item.dueAtMs === null) {
    return Infinity;
  }
  const remainingMs = item.dueAtMs - Date.now();
  // More than the longest delay can remain only if the phone's clock was set back.
  return remainingMs > MAX_RETRY_DELAY_MS ? 0 : Math.max(remainingMs, 0);
};

/** Returns the state of `request` after an attempt that failed with `errorCode`. */
export const applyFailure = (
  request: QueuedAnalysis,
  errorCode: ErrorCode,
  isOffline: boolean,
): QueuedAnalysis => {
  const isNetworkError = errorCode === 'connection' || errorCode === 'timeout';
  if (errorCode === 'unauthorized' || (isNetworkError && isOffline)) {
    return {...request, status: 'pending', errorCode: null, dueAtMs: 0};
  }
  if (errorCode === 'incompleteResult' || errorCode === 'requestRejected') {
    return {...request, status: 'failed', errorCode, dueAtMs: null};
  }
  const status = errorCode === 'connection' ? 'pending' : 'failed';
  return {...request, status, errorCode, ...scheduleRetry(request)};
};
