import {getDepletionFraction, isPaddy} from '@bhunadi/common/src/cropWater';
import type {Measurements} from '@bhunadi/common/src/limits';
import {roundToDecimals} from '@bhunadi/common/src/rounding';
import {SOIL_WATER_LIMITS} from '@bhunadi/common/src/soilTypes';
import {getMeanAirTempC} from '@bhunadi/dev/server/fakeWeatherClient';
import {getNoise} from '@bhunadi/dev/server/noise';
import type {SampleField} from '@bhunadi/dev/server/sampleData/sampleFields';
import {DAY_MS} from '@bhunadi/server/src/time';

const IRRIGATION_INTERVAL_DAYS = 19;
const PROBLEM_DURATION_DAYS = 60;

/** Bulk EC rises with water content. */
const EC_PER_MOISTURE_PCT = 0.008;

/** Falls from field capacity to about the crop's stress point, and then the field is irrigated. */
const getHealthyMoisturePct = (
  {name, crop, soilType}: SampleField,
  ageDays: number,
): number => {
  const {wiltingPointPct, fieldCapacityPct, saturationPct} =
    SOIL_WATER_LIMITS[soilType];
  const cycleFraction =
    1 - ((ageDays / IRRIGATION_INTERVAL_DAYS + getNoise(name)) % 1);
  if (isPaddy(crop)) {
    return saturationPct - 3 * cycleFraction;
  }
  const readilyAvailablePct =
    getDepletionFraction(crop) * (fieldCapacityPct - wiltingPointPct);
  return fieldCapacityPct - readilyAvailablePct * cycleFraction;
};

/** Returns the values of the fully developed problem. */
const applyProblem = (
  {problem, soilType}: SampleField,
  healthy: Measurements,
): Measurements => {
  const {wiltingPointPct, saturationPct} = SOIL_WATER_LIMITS[soilType];
  switch (problem) {
    case 'saline':
      return {...healthy, ecDsM: healthy.ecDsM * 7};
    case 'waterlogged':
      return {...healthy, moisturePct: saturationPct - 0.4};
    case 'hotAndDry':
      return {
        moisturePct: wiltingPointPct + 0.3,
        ecDsM: 0.07,
        tempC: Math.max(healthy.tempC + 6, 34.6),
      };
    default:
      return healthy;
  }
};

export const simulateMeasurements = (
  field: SampleField,
  captureTimeMs: number,
  seasonEndMs: number,
): Measurements => {
  const ageDays = (seasonEndMs - captureTimeMs) / DAY_MS;
  const noise = getNoise(field.name, captureTimeMs);
  const moisturePct = getHealthyMoisturePct(field, ageDays);
  const healthy = {
    moisturePct,
    ecDsM: moisturePct * EC_PER_MOISTURE_PCT * (0.9 + 0.2 * noise),
    tempC: getMeanAirTempC(field, captureTimeMs) - 1 + 2 * noise,
  };
  const affected = applyProblem(field, healthy);
  const severity = Math.max(1 - ageDays / PROBLEM_DURATION_DAYS, 0);
  const interpolateValue = (name: keyof Measurements): number =>
    healthy[name] + severity * (affected[name] - healthy[name]);
  return {
    moisturePct: roundToDecimals(interpolateValue('moisturePct'), 1),
    ecDsM: roundToDecimals(interpolateValue('ecDsM'), 2),
    tempC: roundToDecimals(interpolateValue('tempC'), 1),
  };
};
