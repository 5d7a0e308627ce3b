import * as SecureStore from 'expo-secure-store';

import {throwStorageError} from '@bhunadi/mobile/src/services/AppError';

/** The token is stored with its account's id, so that no other account can use it. */
export type Credentials = {accountId: string; token: string};

export type TokenStorage = {
  loadCredentials: () => Promise<Credentials | null>;
  saveCredentials: (credentials: Credentials) => Promise<void>;
  deleteCredentials: () => Promise<void>;
};

const CREDENTIALS_KEY = 'credentials';

export const createTokenStorage = (): TokenStorage => ({
  loadCredentials: () =>
    SecureStore.getItemAsync(CREDENTIALS_KEY)
      .then(json => (json === null ? null : JSON.parse(json)))
      .catch(throwStorageError),
  saveCredentials: credentials =>
    SecureStore.setItemAsync(
      CREDENTIALS_KEY,
      JSON.stringify(credentials),
    ).catch(throwStorageError),
  deleteCredentials: () =>
    SecureStore.deleteItemAsync(CREDENTIALS_KEY).catch(throwStorageError),
});
