import type {MeasurementName, Measurements} from '@bhunadi/common/src/limits';
import {roundToDecimals} from '@bhunadi/common/src/rounding';

const STABLE_SPREAD_LIMITS: Measurements = {
  moisturePct: 2,
  ecDsM: 0.05,
  tempC: 0.3,
};

/** Removes floating-point error: 1.15 - 1.1 evaluates to slightly less than 0.05. */
const SPREAD_DECIMAL_COUNT = 9;

const AIR_MOISTURE_LIMIT_PCT = 3;
const AIR_EC_LIMIT_DS_M = 0.02;

export const isSpreadStable = (
  samples: Measurements[],
  name: MeasurementName,
): boolean => {
  const values = samples.map(sample => sample[name]);
  const spread = Math.max(...values) - Math.min(...values);
  return (
    roundToDecimals(spread, SPREAD_DECIMAL_COUNT) < STABLE_SPREAD_LIMITS[name]
  );
};

const calculateMean = (
  samples: Measurements[],
  name: MeasurementName,
): number =>
  samples.reduce((sum, sample) => sum + sample[name], 0) / samples.length;

export const averageSamples = (samples: Measurements[]): Measurements => ({
  moisturePct: roundToDecimals(calculateMean(samples, 'moisturePct'), 2),
  ecDsM: roundToDecimals(calculateMean(samples, 'ecDsM'), 3),
  tempC: roundToDecimals(calculateMean(samples, 'tempC'), 2),
});

export const isSensorInAir = ({moisturePct, ecDsM}: Measurements): boolean =>
  moisturePct < AIR_MOISTURE_LIMIT_PCT && ecDsM < AIR_EC_LIMIT_DS_M;
