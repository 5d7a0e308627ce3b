import {sendAuthorized} from '@bhunadi/mobile/src/model/account/session';
import type {AppThunk} from '@bhunadi/mobile/src/model/appThunk';
import {
  createWorker,
  type Worker,
} from '@bhunadi/mobile/src/model/createWorker';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {waitForDuration} from '@bhunadi/mobile/src/services/timers';
import type {AppDispatch} from '@bhunadi/mobile/src/store/createStore';

/** Gives queued analysis requests priority on the network. */
const START_DELAY_MS = 3_000;

const sendLanguage =
  (database: AccountDatabase): AppThunk<Promise<void>> =>
  async (dispatch, getState, {accountApi}) => {
    const {analysisQueue, settings} = getState();
    if (!analysisQueue.isOffline) {
      await dispatch(
        sendAuthorized(database, accountId =>
          accountApi.updateProfile(accountId, {language: settings.language}),
        ),
      );
    }
  };

/**
 * Sends the app's language to the server. The response also tells a phone with
 * an empty queue that its account was deleted elsewhere.
 */
export const createProfileWorker = (
  dispatch: AppDispatch,
  database: AccountDatabase,
  signal: AbortSignal,
): Worker =>
  createWorker(signal, async () => {
    await waitForDuration(START_DELAY_MS);
    if (!signal.aborted) {
      // sendAuthorized has handled a 401. After any other failure, the next wake repeats the request.
      await dispatch(sendLanguage(database)).catch(() => {});
    }
    return Infinity;
  });
