import type {ProfileUpdate} from '@bhunadi/common/src/api/account';
import {normalizeEmail} from '@bhunadi/common/src/email';
import {SIGN_IN_CODE_LIFETIME_MINUTES} from '@bhunadi/common/src/limits';
import {
  markSignedIn,
  replaceProfile,
  setPendingSignIn,
} from '@bhunadi/mobile/src/model/account/accountSlice';
import {getAccountDatabase} from '@bhunadi/mobile/src/model/account/getAccountDatabase';
import {
  beginSession,
  endSession,
  sendAuthorized,
  wipeAccount,
} from '@bhunadi/mobile/src/model/account/session';
import type {AppThunk} from '@bhunadi/mobile/src/model/appThunk';
import {scopeToAccount} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {
  getProfile,
  setProfile,
} from '@bhunadi/mobile/src/persistence/accountRepository';
import {
  deletePendingSignIn,
  getPendingSignIn,
  savePendingSignIn,
} from '@bhunadi/mobile/src/persistence/pendingSignInRepository';
import {AppError} from '@bhunadi/mobile/src/services/AppError';

const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * 60_000;

/** Loads the stored session or code step. Makes no request. */
export const loadSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {database, tokenStorage}) => {
    // Android's keystore can fail to decrypt the token. Signing in again replaces it.
    const credentials = await tokenStorage.loadCredentials().catch(() => null);
    const profile =
      credentials &&
      (await getProfile(scopeToAccount(database, credentials.accountId)));
    if (profile) {
      dispatch(markSignedIn(profile));
    } else {
      dispatch(setPendingSignIn(await getPendingSignIn(database)));
    }
  };

/** The caller must have obtained the user's acceptance of the disclaimer. */
export const requestSignInCode =
  (email: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {accountApi, database}) => {
    const pendingSignIn = {
      email: normalizeEmail(email),
      disclaimerAcceptedAt: new Date().toISOString(),
    };
    await accountApi.requestCode({
      email: pendingSignIn.email,
      language: getState().settings.language,
    });
    await savePendingSignIn(
      database,
      pendingSignIn,
      Date.now() + CODE_LIFETIME_MS,
    );
    dispatch(setPendingSignIn(pendingSignIn));
  };

export const verifySignInCode =
  (code: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, {accountApi}) => {
    const {account, settings} = getState();
    if (!account.pendingSignIn) {
      throw new AppError('invalidCode', 'No sign-in code has been requested');
    }
    const session = await accountApi.createSession({
      ...account.pendingSignIn,
      code,
      language: settings.language,
    });
    await dispatch(beginSession(session));
  };

export const cancelSignIn =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {database}) => {
    dispatch(setPendingSignIn(null));
    await deletePendingSignIn(database);
  };

export const updateProfile =
  (update: ProfileUpdate): AppThunk<Promise<void>> =>
  async (dispatch, getState, {accountApi}) => {
    const database = dispatch(getAccountDatabase());
    const profile = await dispatch(
      sendAuthorized(database, accountId =>
        accountApi.updateProfile(accountId, update),
      ),
    );
    if (getState().account.profile?.id === database.ownerId) {
      dispatch(replaceProfile(profile));
      await setProfile(database, profile);
    }
  };

export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {accountApi, tokenStorage}) => {
    const database = dispatch(getAccountDatabase());
    const credentials = await tokenStorage.loadCredentials().catch(() => null);
    await dispatch(endSession(database, null));
    if (credentials) {
      // Not awaited, because sign-out works offline. The phone no longer has the token either way.
      dispatch(
        sendAuthorized(database, () =>
          accountApi.revokeToken(credentials.token),
        ),
      ).catch(() => {});
    }
  };

/** Wipes the local records only after the server has confirmed the deletion. */
export const deleteAccount =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {accountApi}) => {
    const database = dispatch(getAccountDatabase());
    await dispatch(sendAuthorized(database, accountApi.deleteAccount));
    await dispatch(wipeAccount(database));
  };
