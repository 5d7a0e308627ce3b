import {isPaddy} from '@bhunadi/common/src/cropWater';
import {MAX_LOW_SCORE} from '@bhunadi/common/src/riskLevel';
import {WATERLOGGED_EXCESS_FRACTION} from '@bhunadi/common/src/waterStatus';
import type {Conditions} from '@bhunadi/server/src/engine/conditions';
import {
  COARSE_SOIL_TYPES,
  FACTOR_LIMITS,
  LEACHING_MIN_RAIN_MM,
  type SoilFactor,
} from '@bhunadi/server/src/engine/parameters/nutrients';
import {getNaClIndex, hasSodicPh} from '@bhunadi/server/src/engine/salinity';

type SoilFactorFlags = Record<SoilFactor, boolean>;

export const isFloodedPaddy = ({
  cropId,
  excessWaterFraction,
}: Conditions): boolean =>
  isPaddy(cropId) && excessWaterFraction >= WATERLOGGED_EXCESS_FRACTION;

/** Salinity that the crop tolerates does not count, so no row contradicts a low Na/Cl index. */
const isSalineForCrop = ({eceDsM, cropId}: Conditions): boolean =>
  eceDsM !== null &&
  eceDsM >= FACTOR_LIMITS.salineMinEceDsM &&
  getNaClIndex(eceDsM, cropId) > MAX_LOW_SCORE;

const detectSoilFactors = (conditions: Conditions): SoilFactorFlags => {
  const {soilType, ph, rain7dMm, availableWaterFraction} = conditions;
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
    saline: isSalineForCrop(conditions),
    dry: availableWaterFraction <= FACTOR_LIMITS.dryMaxAvailableWaterFraction,
    cold: conditions.tempC <= FACTOR_LIMITS.coldMaxTempC,
  };
};

/** Returns the factors that apply to conditions and to every alternative soil type. */
export const listSoilFactors = (
  conditions: Conditions,
  alternatives: Conditions[],
): SoilFactor[] => {
  const flags = detectSoilFactors(conditions);
  return (Object.keys(flags) as SoilFactor[]).filter(
    factor =>
      flags[factor] &&
      alternatives.every(alternative => detectSoilFactors(alternative)[factor]),
  );
};
