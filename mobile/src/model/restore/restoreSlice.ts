import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import {markSignedOut} from '@bhunadi/mobile/src/model/account/accountSlice';

/** Counts analyses. `totalCount` is null until the first page arrives. */
export type RestoreProgress = {
  restoredCount: number;
  totalCount: number | null;
};

export type RestoreState = RestoreProgress & {
  status: 'idle' | 'running' | 'interrupted';
};

const initialState: RestoreState = {
  status: 'idle',
  restoredCount: 0,
  totalCount: null,
};

export const restoreSlice = createSlice({
  name: 'restore',
  initialState,
  reducers: {
    mergeRestoreState: (
      state,
      action: PayloadAction<Partial<RestoreState>>,
    ) => {
      Object.assign(state, action.payload);
    },
  },
  extraReducers: builder => builder.addCase(markSignedOut, () => initialState),
});

export const {mergeRestoreState} = restoreSlice.actions;
