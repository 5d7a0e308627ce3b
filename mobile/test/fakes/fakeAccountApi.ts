import type {AccountApi} from '@bhunadi/mobile/src/services/api/AccountApi';
import {AppError} from '@bhunadi/mobile/src/services/AppError';
import {
  buildProfile,
  TEST_PROFILE,
  TEST_SIGN_IN_CODE,
} from '@bhunadi/mobile/test/fixtures/profile';

/** Signs in any address with TEST_SIGN_IN_CODE. Use `jest.spyOn` to observe a call or make it fail. */
export const createFakeAccountApi = (): AccountApi => {
  let profile = TEST_PROFILE;
  return {
    requestCode: async () => {},
    createSession: async ({email, code, language, disclaimerAcceptedAt}) => {
      if (code !== TEST_SIGN_IN_CODE) {
        throw new AppError('invalidCode');
      }
      profile = {...buildProfile(email), language, disclaimerAcceptedAt};
      return {token: `token-${email}`, profile};
    },
    revokeToken: async () => {},
    updateProfile: async (_accountId, update) => {
      profile = {...profile, ...update};
      return profile;
    },
    deleteAccount: async () => {},
  };
};
