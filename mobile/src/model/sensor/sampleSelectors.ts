import {
  MEASUREMENT_NAMES,
  type MeasurementName,
} from '@bhunadi/common/src/limits';
import {CAPTURE_SAMPLE_COUNT} from '@bhunadi/mobile/src/model/sensor/sampleSlice';
import {
  averageSamples,
  isSensorInAir,
  isSpreadStable,
} from '@bhunadi/mobile/src/model/sensor/sampleStatistics';
import type {RootState} from '@bhunadi/mobile/src/store/createStore';

const WEAK_CONNECTION_MIN_LINE_COUNT = 5;
const MAX_BAD_LINE_FRACTION = 0.2;

// Each selector returns a primitive, so a sample re-renders only the components whose value changed.

export const selectSampleCount = (state: RootState): number =>
  state.samples.recentSamples.length;

export const selectHasSamples = (state: RootState): boolean =>
  selectSampleCount(state) > 0;

export const selectCanCapture = (state: RootState): boolean =>
  selectSampleCount(state) === CAPTURE_SAMPLE_COUNT;

export const selectHasNoData = (state: RootState): boolean =>
  state.samples.hasNoData;

export const selectLatestValue = (
  state: RootState,
  name: MeasurementName,
): number | null => state.samples.recentSamples.at(-1)?.[name] ?? null;

export const selectIsValueStable = (
  state: RootState,
  name: MeasurementName,
): boolean =>
  selectCanCapture(state) && isSpreadStable(state.samples.recentSamples, name);

export const selectIsConnectionWeak = (state: RootState): boolean => {
  const qualities = state.samples.recentLineQualities;
  const badLineCount = qualities.filter(quality => quality === 'bad').length;
  return (
    qualities.length >= WEAK_CONNECTION_MIN_LINE_COUNT &&
    badLineCount / qualities.length > MAX_BAD_LINE_FRACTION
  );
};

/** Returns the reason why a capture needs the user's confirmation. */
export const selectCaptureWarning = (
  state: RootState,
): 'sensorInAir' | 'unstable' | null => {
  if (!selectCanCapture(state)) {
    return null;
  }
  if (isSensorInAir(averageSamples(state.samples.recentSamples))) {
    return 'sensorInAir';
  }
  const isStable = MEASUREMENT_NAMES.every(name =>
    selectIsValueStable(state, name),
  );
  return isStable ? null : 'unstable';
};

export const selectIsStableInSoil = (state: RootState): boolean =>
  selectCanCapture(state) && selectCaptureWarning(state) === null;
