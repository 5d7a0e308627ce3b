import type {TokenStorage} from '@bhunadi/mobile/src/services/TokenStorage';

const STORAGE_KEY = 'credentials';

export const browserTokenStorage: TokenStorage = {
  loadCredentials: async () =>
    JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null'),
  saveCredentials: async credentials =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials)),
  deleteCredentials: async () => localStorage.removeItem(STORAGE_KEY),
};
