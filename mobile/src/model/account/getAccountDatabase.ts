import type {AppThunk} from '@bhunadi/mobile/src/model/appThunk';
import {
  scopeToAccount,
  type AccountDatabase,
} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {AppError} from '@bhunadi/mobile/src/services/AppError';

/** Throws while signed out. The result stays bound to its account after another signs in. */
export const getAccountDatabase =
  (): AppThunk<AccountDatabase> =>
  (_dispatch, getState, {database}) => {
    const {profile} = getState().account;
    if (!profile) {
      throw new AppError('unauthorized', 'No account is signed in');
    }
    return scopeToAccount(database, profile.id);
  };
