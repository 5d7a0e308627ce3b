import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export const analysisQueueSlice = createSlice({
  name: 'analysisQueue',
  initialState: {isOffline: false},
  reducers: {
    setOffline: (state, action: PayloadAction<boolean>) => {
      state.isOffline = action.payload;
    },
  },
});

export const {setOffline} = analysisQueueSlice.actions;
