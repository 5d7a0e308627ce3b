import type {AxiosInstance} from 'axios';

import {
  profileSchema,
  sessionSchema,
  type CodeRequest,
  type Profile,
  type ProfileUpdate,
  type Session,
  type SessionRequest,
} from '@bhunadi/common/src/api/account';
import {parseResponse} from '@bhunadi/mobile/src/services/api/parseResponse';

export type AccountApi = {
  requestCode: (request: CodeRequest) => Promise<void>;
  createSession: (request: SessionRequest) => Promise<Session>;
  /** Takes the token itself, because sign-out has already removed it from storage. */
  revokeToken: (token: string) => Promise<void>;
  updateProfile: (accountId: string, update: ProfileUpdate) => Promise<Profile>;
  deleteAccount: (accountId: string) => Promise<void>;
};

export const createAccountApi = (httpClient: AxiosInstance): AccountApi => ({
  requestCode: async request => {
    await httpClient.post('/auth/session', request, {
      validateStatus: status => status === 202,
    });
  },
  createSession: async request => {
    const {data} = await httpClient.post('/auth/session', request);
    return parseResponse(sessionSchema, data, 'serverError');
  },
  revokeToken: async token => {
    await httpClient.delete('/auth/session', {
      headers: {Authorization: `Bearer ${token}`},
    });
  },
  updateProfile: async (accountId, update) => {
    const {data} = await httpClient.patch('/account/profile', update, {
      accountId,
    });
    return parseResponse(profileSchema, data, 'serverError');
  },
  deleteAccount: async accountId => {
    await httpClient.post(
      '/account/deletion',
      {},
      {accountId, validateStatus: status => status === 204},
    );
  },
});
