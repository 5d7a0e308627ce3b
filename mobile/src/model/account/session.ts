import type {Session} from '@bhunadi/common/src/api/account';
import {
  markSignedIn,
  markSignedOut,
  type SignOutReason,
} from '@bhunadi/mobile/src/model/account/accountSlice';
import type {AppThunk} from '@bhunadi/mobile/src/model/appThunk';
import {recordsApi} from '@bhunadi/mobile/src/model/recordsApi';
import {
  scopeToAccount,
  type AccountDatabase,
} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {
  deleteAccountRecords,
  insertAccount,
  setProfile,
} from '@bhunadi/mobile/src/persistence/accountRepository';
import {deletePendingSignIn} from '@bhunadi/mobile/src/persistence/pendingSignInRepository';
import {resetRestoreCheckpoint} from '@bhunadi/mobile/src/persistence/restoreRepository';
import {getErrorCode} from '@bhunadi/mobile/src/services/AppError';

export const beginSession =
  ({token, profile}: Session): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {database, tokenStorage}) => {
    await tokenStorage.saveCredentials({accountId: profile.id, token});
    await scopeToAccount(database, profile.id).runTransaction(
      async transaction => {
        await insertAccount(transaction);
        await setProfile(transaction, profile);
        await resetRestoreCheckpoint(transaction);
        await deletePendingSignIn(transaction);
      },
    );
    dispatch(recordsApi.util.resetApiState());
    dispatch(markSignedIn(profile));
  };

/** Keeps the account's records. Does nothing unless that account is signed in. */
export const endSession =
  (
    database: AccountDatabase,
    reason: SignOutReason | null,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, {tokenStorage}) => {
    if (getState().account.profile?.id !== database.ownerId) {
      return;
    }
    dispatch(markSignedOut(reason));
    dispatch(recordsApi.util.resetApiState());

    // Start-up needs both the token and the profile, so removing either one ends the session.
    const [tokenRemoval, profileRemoval] = await Promise.allSettled([
      tokenStorage.deleteCredentials(),
      setProfile(database, null),
    ]);
    if (
      tokenRemoval.status === 'rejected' &&
      profileRemoval.status === 'rejected'
    ) {
      throw tokenRemoval.reason;
    }
  };

/** Keeps the token if the records cannot be deleted, so that the next request repeats the wipe. */
export const wipeAccount =
  (database: AccountDatabase): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {shareSheet}) => {
    shareSheet.deleteSharedFiles();
    await deleteAccountRecords(database);
    await dispatch(endSession(database, 'accountDeleted'));
  };

/** Sends a request of the account that owns `database`, and applies a 401 before rejecting with it. */
export const sendAuthorized =
  <Result>(
    database: AccountDatabase,
    sendRequest: (accountId: string) => Promise<Result>,
  ): AppThunk<Promise<Result>> =>
  async (dispatch, getState) => {
    const {sessionNumber} = getState().account;
    try {
      return await sendRequest(database.ownerId);
    } catch (error) {
      const code = getErrorCode(error);
      const isSameSession = getState().account.sessionNumber === sessionNumber;
      if (code === 'accountDeleted') {
        await dispatch(wipeAccount(database));
      } else if (code === 'unauthorized' && isSameSession) {
        await dispatch(endSession(database, 'sessionExpired'));
      }
      throw error;
    }
  };
