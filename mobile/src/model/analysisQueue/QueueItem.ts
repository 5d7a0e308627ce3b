import type {Language} from '@bhunadi/common/src/languages';
import type {ErrorCode} from '@bhunadi/mobile/src/services/AppError';

export type RetrySchedule = {
  /** The number of automatic retries that have been scheduled. */
  retryCount: number;
  /** Unix time of the next attempt: 0 is at once, and null is not scheduled. */
  dueAtMs: number | null;
};

export type QueuedAnalysis = RetrySchedule & {
  readingId: string;
  requestId: string;
  language: Language;
  status: 'pending' | 'sending' | 'failed';
  errorCode: ErrorCode | null;
};

export type QueuedDeletion = RetrySchedule & {readingId: string};

/** `waitingCount` includes the reading that is being sent. */
export type QueueCounts = {waitingCount: number; failedCount: number};
