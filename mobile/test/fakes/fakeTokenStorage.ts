import type {
  Credentials,
  TokenStorage,
} from '@bhunadi/mobile/src/services/TokenStorage';

export const createFakeTokenStorage = (): TokenStorage => {
  let storedCredentials: Credentials | null = null;
  return {
    loadCredentials: async () => storedCredentials,
    saveCredentials: async credentials => {
      storedCredentials = credentials;
    },
    deleteCredentials: async () => {
      storedCredentials = null;
    },
  };
};
