import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Profile} from '@bhunadi/common/src/api/account';

export type PendingSignIn = {email: string; disclaimerAcceptedAt: string};
export type SignOutReason = 'sessionExpired' | 'accountDeleted';

type AccountState = {
  profile: Profile | null;
  /** Set while the app waits for the emailed code. */
  pendingSignIn: PendingSignIn | null;
  signOutReason: SignOutReason | null;
  /** Increases at each sign-in, which identifies a response to an earlier session. */
  sessionNumber: number;
};

const initialState: AccountState = {
  profile: null,
  pendingSignIn: null,
  signOutReason: null,
  sessionNumber: 0,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    setPendingSignIn: (state, action: PayloadAction<PendingSignIn | null>) => {
      state.pendingSignIn = action.payload;
    },
    markSignedIn: (state, action: PayloadAction<Profile>) => {
      state.profile = action.payload;
      state.pendingSignIn = null;
      state.signOutReason = null;
      state.sessionNumber += 1;
    },
    replaceProfile: (state, action: PayloadAction<Profile>) => {
      state.profile = action.payload;
    },
    markSignedOut: (state, action: PayloadAction<SignOutReason | null>) => {
      state.profile = null;
      state.signOutReason = action.payload;
    },
  },
});

export const {setPendingSignIn, markSignedIn, replaceProfile, markSignedOut} =
  accountSlice.actions;
