import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Language} from '@bhunadi/common/src/languages';
import type {FieldSortOrder} from '@bhunadi/mobile/src/model/field/fieldSort';

export type Settings = {
  language: Language;
  /** False until the user continues from the first-launch language screen. */
  isLanguageConfirmed: boolean;
  fieldSortOrder: FieldSortOrder;
};

const initialState: Settings = {
  language: 'en',
  isLanguageConfirmed: false,
  fieldSortOrder: 'latestReading',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    mergeSettings: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
});

export const {mergeSettings} = settingsSlice.actions;
