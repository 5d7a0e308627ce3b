import {createAction} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';

import type {Language} from '@bhunadi/common/src/languages';
import {getAccountDatabase} from '@bhunadi/mobile/src/model/account/getAccountDatabase';
import type {AppThunk} from '@bhunadi/mobile/src/model/appThunk';
import {recordsApi} from '@bhunadi/mobile/src/model/recordsApi';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {
  getAnalysisRequest,
  listUnsuccessfulRequests,
  replaceAnalysisRequest,
} from '@bhunadi/mobile/src/persistence/analysisRequestRepository';

type AnalysisTarget = {readingId: string; language: Language};

/** Runs the signed-in account's queue and restore until `stopSync` or sign-out. */
export const startSync = createAction('analysisQueue/startSync');
export const stopSync = createAction('analysisQueue/stopSync');

export const wakeQueue = createAction('analysisQueue/wakeQueue');

/** Invalidates all record queries, throttled so that a long queue does not refetch the lists for every item. */
export const scheduleRefresh = createAction('analysisQueue/scheduleRefresh');

const enqueueAnalysis = async (
  database: AccountDatabase,
  {readingId, language}: AnalysisTarget,
): Promise<void> => {
  const queued = await getAnalysisRequest(database, readingId);
  const isRepeat = queued?.language === language;
  if (isRepeat && queued.status === 'sending') {
    return;
  }
  // The server answers a known requestId with its stored result. That prevents a second
  // diagnosis after a lost response, but would also repeat an incomplete result.
  const requestId =
    isRepeat && queued.errorCode !== 'incompleteResult'
      ? queued.requestId
      : createUuid();
  await replaceAnalysisRequest(database, {readingId, requestId, language});
};

const updateQueue =
  (
    write: (transaction: AccountDatabase) => Promise<void>,
  ): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(getAccountDatabase()).runTransaction(write);
    dispatch(wakeQueue());
    dispatch(recordsApi.util.invalidateTags(['Records']));
  };

/** Handles Analyse, Re-run and Retry. Resolves once the request is stored. */
export const requestAnalysis = (
  target: AnalysisTarget,
): AppThunk<Promise<void>> =>
  updateQueue(transaction => enqueueAnalysis(transaction, target));

export const retryAllAnalyses = (): AppThunk<Promise<void>> =>
  updateQueue(async transaction => {
    for (const request of await listUnsuccessfulRequests(transaction)) {
      await enqueueAnalysis(transaction, request);
    }
  });
