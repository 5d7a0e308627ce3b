import type {Measurements} from '@bhunadi/common/src/limits';
import {selectCanCapture} from '@bhunadi/mobile/src/model/sensor/sampleSelectors';
import {averageSamples} from '@bhunadi/mobile/src/model/sensor/sampleStatistics';
import type {RootState} from '@bhunadi/mobile/src/store/createStore';

type Capture = Measurements & {sampleCount: number; deviceId: string | null};

const selectDeviceId = (state: RootState): string | null => {
  const {savedDevice, selectedDevice} = state.sensor;
  return savedDevice && savedDevice.address === selectedDevice?.address
    ? savedDevice.id
    : null;
};

/** Returns a new object on each call, so it suits a thunk and not useSelector. */
export const selectCapture = (state: RootState): Capture | null => {
  if (!selectCanCapture(state)) {
    return null;
  }
  const {recentSamples} = state.samples;
  return {
    ...averageSamples(recentSamples),
    sampleCount: recentSamples.length,
    deviceId: selectDeviceId(state),
  };
};
