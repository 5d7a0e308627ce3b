import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {Measurements} from '@bhunadi/common/src/limits';

export const CAPTURE_SAMPLE_COUNT = 5;
const LINE_WINDOW_SIZE = 20;

type LineQuality = 'good' | 'bad';

/** Both arrays are ordered oldest first. */
type SampleState = {
  recentSamples: Measurements[];
  recentLineQualities: LineQuality[];
  hasNoData: boolean;
};

const initialState: SampleState = {
  recentSamples: [],
  recentLineQualities: [],
  hasNoData: false,
};

const pushToWindow = <Item>(
  items: Item[],
  item: Item,
  windowSize: number,
): void => {
  items.push(item);
  if (items.length > windowSize) {
    items.shift();
  }
};

export const sampleSlice = createSlice({
  name: 'samples',
  initialState,
  reducers: {
    addSample: (state, {payload}: PayloadAction<Measurements>) => {
      pushToWindow(state.recentSamples, payload, CAPTURE_SAMPLE_COUNT);
      pushToWindow(state.recentLineQualities, 'good', LINE_WINDOW_SIZE);
      state.hasNoData = false;
    },
    countDroppedLine: (state, {payload}: PayloadAction<LineQuality>) => {
      pushToWindow(state.recentLineQualities, payload, LINE_WINDOW_SIZE);
    },
    clearSamples: state => {
      state.recentSamples = [];
      state.hasNoData = false;
    },
    markNoData: state => {
      state.recentSamples = [];
      state.hasNoData = true;
    },
    resetStream: () => initialState,
  },
});

export const {
  addSample,
  countDroppedLine,
  clearSamples,
  markNoData,
  resetStream,
} = sampleSlice.actions;
