import {isAnyOf} from '@reduxjs/toolkit';

import {
  addSample,
  clearSamples,
  markNoData,
  resetStream,
} from '@bhunadi/mobile/src/model/sensor/sampleSlice';
import {
  createChangePredicate,
  type StartListening,
} from '@bhunadi/mobile/src/model/sensor/sensorListener';
import type {RootState} from '@bhunadi/mobile/src/store/createStore';

const NO_DATA_TIMEOUT_MS = 10_000;

const selectIsConnected = (state: RootState): boolean =>
  state.sensor.connectionStatus === 'connected';

/** Discards the samples when their connection ends or its stream stops. */
export const addSampleListeners = (startListening: StartListening): void => {
  startListening({
    predicate: createChangePredicate(selectIsConnected),
    effect: (_action, api) => {
      api.dispatch(resetStream());
    },
  });

  startListening({
    matcher: isAnyOf(addSample, clearSamples, resetStream),
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      if (selectIsConnected(api.getState())) {
        await api.delay(NO_DATA_TIMEOUT_MS);
        api.dispatch(markNoData());
      }
    },
  });
};
