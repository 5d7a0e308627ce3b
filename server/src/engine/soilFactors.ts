import {isPaddy} from '@bhunadi/common/src/cropWater';
import {WATERLOGGED_EXCESS_FRACTION} from '@bhunadi/common/src/waterStatus';
import type {Conditions} from '@bhunadi/server/src/engine/conditions';
import {
  COARSE_SOIL_TYPES,
  FACTOR_LIMITS,
  LEACHING_MIN_RAIN_MM,
  type SoilFactor,
} from '@bhunadi/server/src/engine/parameters/nutrients';

type SoilFactorFlags = Record<SoilFactor, boolean>;

export const isFloodedPaddy = ({
  cropId,
  excessWaterFraction,
}: Conditions): boolean =>
  isPaddy(cropId) && excessWaterFraction >= WATERLOGGED_EXCESS_FRACTION;

export const hasSodicPh = ({ph}: Conditions): boolean =>
  ph !== null && ph >= FACTOR_LIMITS.sodicMinPh;

export const detectSoilFactors = (conditions: Conditions): SoilFactorFlags => {
  const {soilType, ph, eceDsM, rain7dMm, availableWaterFraction} = conditions;
  const flooded = isFloodedPaddy(conditions);
  // Rain adds little percolation to a field that is already flooded.
  const leaching =
    !flooded && (rain7dMm ?? 0) >= LEACHING_MIN_RAIN_MM[soilType];
  return {
    flooded,
    waterlogged: conditions.waterStatus === 'waterlogged',
    leaching,
    coarseLeaching: leaching && COARSE_SOIL_TYPES.includes(soilType),
    acid: ph !== null && ph <= FACTOR_LIMITS.acidMaxPh,
    alkaline: ph !== null && ph >= FACTOR_LIMITS.alkalineMinPh,
    sodic: hasSodicPh(conditions),
    saline: eceDsM !== null && eceDsM >= FACTOR_LIMITS.salineMinEceDsM,
    dry: availableWaterFraction <= FACTOR_LIMITS.dryMaxAvailableWaterFraction,
    cold: conditions.tempC <= FACTOR_LIMITS.coldMaxTempC,
  };
};
