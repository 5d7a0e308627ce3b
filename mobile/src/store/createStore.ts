import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import {accountSlice} from '@bhunadi/mobile/src/model/account/accountSlice';
import {analysisQueueSlice} from '@bhunadi/mobile/src/model/analysisQueue/analysisQueueSlice';
import {createSyncMiddleware} from '@bhunadi/mobile/src/model/analysisQueue/syncMiddleware';
import {recordsApi} from '@bhunadi/mobile/src/model/recordsApi';
import {restoreSlice} from '@bhunadi/mobile/src/model/restore/restoreSlice';
import {sampleSlice} from '@bhunadi/mobile/src/model/sensor/sampleSlice';
import {createSensorMiddleware} from '@bhunadi/mobile/src/model/sensor/sensorMiddleware';
import {sensorSlice} from '@bhunadi/mobile/src/model/sensor/sensorSlice';
import {settingsSlice} from '@bhunadi/mobile/src/model/settings/settingsSlice';
import type {Services} from '@bhunadi/mobile/src/services/Services';

const rootReducer = combineSlices(
  accountSlice,
  analysisQueueSlice,
  recordsApi,
  restoreSlice,
  sampleSlice,
  sensorSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = {dispatch: AppDispatch} & Store<RootState>;

export const createStore = (services: Services): AppStore =>
  configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // These development checks stay on; their duration warnings depend on the machine's load.
        immutableCheck: {warnAfter: Infinity},
        serializableCheck: {warnAfter: Infinity},
      }).concat(
        recordsApi.middleware,
        createSyncMiddleware(services),
        createSensorMiddleware(services),
      ),
    // The default waits for an animation frame, which React Native suspends in the background.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });
