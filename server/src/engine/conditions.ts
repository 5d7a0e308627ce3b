import type {SoilTest} from '@bhunadi/common/src/api/analysisRequest';
import type {Climate, Weather} from '@bhunadi/common/src/api/analysisResult';
import type {CropId} from '@bhunadi/common/src/crops';
import type {Measurements} from '@bhunadi/common/src/limits';
import {SOIL_WATER_LIMITS, type SoilType} from '@bhunadi/common/src/soilTypes';
import type {StateId} from '@bhunadi/common/src/states';
import {
  getWaterStatus,
  type WaterStatus,
} from '@bhunadi/common/src/waterStatus';
import {estimateEce} from '@bhunadi/server/src/engine/ece';
import {ECE_MIN_MOISTURE_PCT} from '@bhunadi/server/src/engine/parameters/salinity';

export type EngineInput = Measurements & {
  capturedAt: Date;
  analysedAt: Date;
  cropId: CropId | null;
  soilType: SoilType | null;
  stateId: StateId | null;
  soilTest: SoilTest | null;
  weather: Weather | null;
  climate: Climate | null;
};

/** The values that a parameter table can refer to by name. Null means unknown. */
type ConditionVariables = {
  /** Moisture divided by field capacity. */
  fieldCapacityRatio: number;
  /** 0 at the wilting point and 1 at field capacity; not clamped. */
  availableWaterFraction: number;
  /** 0 at field capacity and 1 at saturation; not clamped. */
  excessWaterFraction: number;
  eceDsM: number | null;
  ph: number | null;
  humidityPct: number | null;
  vapourPressureDeficitKPa: number | null;
  rain7dMm: number | null;
  forecastRain3dMm: number | null;
  degreeDays30d: number | null;
  aridityIndex30d: number | null;
};
export type ConditionVariable = keyof ConditionVariables;

/** One reading, interpreted for one soil type. */
export type Conditions = Measurements &
  ConditionVariables & {
    cropId: CropId | null;
    soilType: SoilType;
    waterStatus: WaterStatus;
  };

/** FAO-56 equations 10 and 11. */
const getVapourPressureDeficitKPa = ({
  airTempC,
  humidityPct,
}: Weather): number => {
  const saturationKPa =
    0.6108 * Math.exp((17.27 * airTempC) / (airTempC + 237.3));
  return saturationKPa * (1 - humidityPct / 100);
};

export const deriveConditions = (
  input: EngineInput,
  soilType: SoilType,
): Conditions => {
  const {moisturePct, ecDsM, tempC, cropId, weather, climate} = input;
  const {wiltingPointPct, fieldCapacityPct, saturationPct} =
    SOIL_WATER_LIMITS[soilType];
  return {
    moisturePct,
    ecDsM,
    tempC,
    cropId,
    soilType,
    waterStatus: getWaterStatus(moisturePct, soilType, cropId),
    fieldCapacityRatio: moisturePct / fieldCapacityPct,
    availableWaterFraction:
      (moisturePct - wiltingPointPct) / (fieldCapacityPct - wiltingPointPct),
    excessWaterFraction:
      (moisturePct - fieldCapacityPct) / (saturationPct - fieldCapacityPct),
    eceDsM:
      moisturePct > ECE_MIN_MOISTURE_PCT
        ? estimateEce(ecDsM, moisturePct, soilType)
        : null,
    ph: input.soilTest?.ph ?? null,
    humidityPct: weather && weather.humidityPct,
    vapourPressureDeficitKPa: weather && getVapourPressureDeficitKPa(weather),
    rain7dMm: weather && weather.rain7dMm,
    forecastRain3dMm: weather && weather.forecastRain3dMm,
    degreeDays30d: climate && climate.degreeDays30d,
    aridityIndex30d: climate && climate.aridityIndex30d,
  };
};
