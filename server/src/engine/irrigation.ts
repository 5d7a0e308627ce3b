import {getDepletionFraction, isPaddy} from '@bhunadi/common/src/cropWater';
import type {IrrigationAction} from '@bhunadi/common/src/diagnosis';
import {SOIL_WATER_LIMITS} from '@bhunadi/common/src/soilTypes';
import type {Conditions} from '@bhunadi/server/src/engine/conditions';
import {
  DRY_AIR_MIN_DEFICIT_KPA,
  EFFECTIVE_RAIN_MIN_MM,
  IRRIGATE_SOON_FRACTIONS,
  MEASURED_LAYER_DEPTH_M,
} from '@bhunadi/server/src/engine/parameters/water';
import {
  getWaterBalance,
  type WaterBalance,
} from '@bhunadi/server/src/engine/waterBalance';

export type IrrigationPlan = {action: IrrigationAction; depthMm: number | null};

export const isWateringAction = (action: IrrigationAction | null): boolean =>
  action === 'irrigateNow' || action === 'irrigateSoon';

const getMeasuredLayerBalance = ({
  moisturePct,
  soilType,
  cropId,
}: Conditions): WaterBalance => {
  const {wiltingPointPct, fieldCapacityPct, saturationPct} =
    SOIL_WATER_LIMITS[soilType];
  // FAO-56 defines the depletion fraction of rice relative to saturation.
  return getWaterBalance({
    moisturePct,
    upperLimitPct: isPaddy(cropId) ? saturationPct : fieldCapacityPct,
    lowerLimitPct: isPaddy(cropId) ? 0 : wiltingPointPct,
    depthM: MEASURED_LAYER_DEPTH_M,
    depletionFraction: getDepletionFraction(cropId),
  });
};

const isNearStress = (
  {vapourPressureDeficitKPa}: Conditions,
  {depletionMm, readilyAvailableMm}: WaterBalance,
): boolean => {
  const fraction =
    (vapourPressureDeficitKPa ?? 0) >= DRY_AIR_MIN_DEFICIT_KPA
      ? IRRIGATE_SOON_FRACTIONS.dryAir
      : IRRIGATE_SOON_FRACTIONS.ordinaryAir;
  return depletionMm >= fraction * readilyAvailableMm;
};

const selectAction = (conditions: Conditions): IrrigationAction => {
  const {waterStatus, forecastRain3dMm} = conditions;
  if (waterStatus === 'waterlogged') {
    return 'drain';
  }
  const balance = getMeasuredLayerBalance(conditions);
  if (waterStatus !== 'dry' && !isNearStress(conditions, balance)) {
    return 'none';
  }
  if (
    (forecastRain3dMm ?? 0) >=
    Math.max(balance.depletionMm, EFFECTIVE_RAIN_MIN_MM)
  ) {
    return 'waitForRain';
  }
  return waterStatus === 'dry' ? 'irrigateNow' : 'irrigateSoon';
};

/** Returns null if an alternative soil type needs another action. Only a known soil type gets a depth. */
export const planIrrigation = (
  conditions: Conditions,
  alternatives: Conditions[],
): IrrigationPlan | null => {
  const action = selectAction(conditions);
  if (alternatives.some(alternative => selectAction(alternative) !== action)) {
    return null;
  }
  const hasDepth = isWateringAction(action) && alternatives.length === 0;
  return {
    action,
    depthMm: hasDepth
      ? Math.round(getMeasuredLayerBalance(conditions).depletionMm)
      : null,
  };
};
