import {
  createListenerMiddleware,
  isAnyOf,
  type Middleware,
} from '@reduxjs/toolkit';

import {markSignedOut} from '@bhunadi/mobile/src/model/account/accountSlice';
import {getAccountDatabase} from '@bhunadi/mobile/src/model/account/getAccountDatabase';
import {createProfileWorker} from '@bhunadi/mobile/src/model/account/profileWorker';
import {setOffline} from '@bhunadi/mobile/src/model/analysisQueue/analysisQueueSlice';
import {
  scheduleRefresh,
  startSync,
  stopSync,
  wakeQueue,
} from '@bhunadi/mobile/src/model/analysisQueue/queueActions';
import {createQueueWorker} from '@bhunadi/mobile/src/model/analysisQueue/queueWorker';
import {
  createWorker,
  type Worker,
} from '@bhunadi/mobile/src/model/createWorker';
import {fieldApi} from '@bhunadi/mobile/src/model/field/fieldApi';
import {readingApi} from '@bhunadi/mobile/src/model/reading/readingApi';
import {recordsApi} from '@bhunadi/mobile/src/model/recordsApi';
import {resumeRestore} from '@bhunadi/mobile/src/model/restore/restoreActions';
import {createRestoreWorker} from '@bhunadi/mobile/src/model/restore/restoreWorker';
import {mergeSettings} from '@bhunadi/mobile/src/model/settings/settingsSlice';
import type {Services} from '@bhunadi/mobile/src/services/Services';
import {waitForDuration} from '@bhunadi/mobile/src/services/timers';
import type {
  AppDispatch,
  RootState,
} from '@bhunadi/mobile/src/store/createStore';

const MIN_REFRESH_INTERVAL_MS = 500;

const isQueueChange = isAnyOf(
  wakeQueue,
  fieldApi.endpoints.deleteField.matchFulfilled,
  readingApi.endpoints.deleteReading.matchFulfilled,
);

const createRefreshWorker = (
  dispatch: AppDispatch,
  signal: AbortSignal,
): Worker =>
  createWorker(signal, async () => {
    dispatch(recordsApi.util.invalidateTags(['Records']));
    await waitForDuration(MIN_REFRESH_INTERVAL_MS);
    return Infinity;
  });

/** Owns the workers and the network subscription from `startSync` until `stopSync` or sign-out. */
export const createSyncMiddleware = ({
  networkMonitor,
}: Services): Middleware => {
  const {middleware, startListening} = createListenerMiddleware<
    RootState,
    AppDispatch
  >();
  let controller = new AbortController();

  const startWorkers = (dispatch: AppDispatch, signal: AbortSignal): void => {
    const database = dispatch(getAccountDatabase());
    const queue = createQueueWorker(dispatch, database, signal);
    const restore = createRestoreWorker(dispatch, database, signal);
    const profile = createProfileWorker(dispatch, database, signal);
    const refresh = createRefreshWorker(dispatch, signal);

    const subscriptions = [
      startListening({matcher: isQueueChange, effect: queue.wake}),
      startListening({actionCreator: resumeRestore, effect: restore.wake}),
      startListening({actionCreator: scheduleRefresh, effect: refresh.wake}),
      startListening({actionCreator: mergeSettings, effect: profile.wake}),
      networkMonitor.addListener(isOffline => {
        dispatch(setOffline(isOffline));
        queue.resume();
        restore.wake();
        profile.wake();
      }),
    ];
    signal.addEventListener('abort', () =>
      subscriptions.forEach(unsubscribe => unsubscribe()),
    );
  };

  startListening({
    matcher: isAnyOf(startSync, stopSync, markSignedOut),
    effect: (action, {dispatch, getState}) => {
      controller.abort();
      if (startSync.match(action) && getState().account.profile) {
        controller = new AbortController();
        startWorkers(dispatch, controller.signal);
      }
    },
  });
  return middleware;
};
