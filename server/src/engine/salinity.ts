import type {CropId} from '@bhunadi/common/src/crops';
import type {IrrigationAction} from '@bhunadi/common/src/diagnosis';
import {
  getRiskLevel,
  MAX_LOW_SCORE,
  MAX_MODERATE_SCORE,
  MAX_SCORE,
  type RiskLevel,
} from '@bhunadi/common/src/riskLevel';
import {roundToDecimals} from '@bhunadi/common/src/rounding';
import type {Conditions} from '@bhunadi/server/src/engine/conditions';
import {getCropValue} from '@bhunadi/server/src/engine/cropTable';
import {estimateEce} from '@bhunadi/server/src/engine/ece';
import {isWateringAction} from '@bhunadi/server/src/engine/irrigation';
import {FACTOR_LIMITS} from '@bhunadi/server/src/engine/parameters/nutrients';
import {
  HIGH_INDEX_YIELD_LOSS_PCT,
  SALT_TOLERANCES,
} from '@bhunadi/server/src/engine/parameters/salinity';
import {capUnconfirmedScore} from '@bhunadi/server/src/engine/soilAgreement';

type SalinityStep = 'leach' | 'drainFirst' | 'useFreshWater';

export type SalinityAssessment = {
  naClIndex: number;
  level: RiskLevel;
  /** Null when the soil is too dry for the conversion. */
  eceDsM: number | null;
  thresholdDsM: number;
  /** Null when the level is low or eceDsM is null. */
  step: SalinityStep | null;
  isSodicitySuspected: boolean;
};

const MIN_HIGH_SCORE = MAX_MODERATE_SCORE + 1;

export const getNaClIndex = (eceDsM: number, cropId: CropId | null): number => {
  const {thresholdDsM, slopePct} = getCropValue(SALT_TOLERANCES, cropId);
  if (eceDsM <= thresholdDsM) {
    return Math.round((MAX_LOW_SCORE * eceDsM) / thresholdDsM);
  }
  const yieldLossPct = slopePct * (eceDsM - thresholdDsM);
  const pointsPerLossPct =
    (MIN_HIGH_SCORE - MAX_LOW_SCORE) / HIGH_INDEX_YIELD_LOSS_PCT;
  return Math.min(
    Math.round(MAX_LOW_SCORE + pointsPerLossPct * yieldLossPct),
    MAX_SCORE,
  );
};

const scoreSalinity = ({
  eceDsM,
  ecDsM,
  moisturePct,
  soilType,
  cropId,
}: Conditions): number =>
  getNaClIndex(eceDsM ?? estimateEce(ecDsM, moisturePct, soilType), cropId);

export const hasSodicPh = ({ph}: Conditions): boolean =>
  ph !== null && ph >= FACTOR_LIMITS.sodicMinPh;

const selectStep = (
  irrigationAction: IrrigationAction | null,
): SalinityStep => {
  if (irrigationAction === 'drain') {
    return 'drainFirst';
  }
  return isWateringAction(irrigationAction) ? 'leach' : 'useFreshWater';
};

export const assessSalinity = (
  conditions: Conditions,
  alternatives: Conditions[],
  irrigationAction: IrrigationAction | null,
): SalinityAssessment => {
  const {eceDsM, cropId} = conditions;
  const naClIndex = capUnconfirmedScore(
    scoreSalinity(conditions),
    alternatives,
    scoreSalinity,
  );
  const level = getRiskLevel(naClIndex);
  return {
    naClIndex,
    level,
    eceDsM: eceDsM === null ? null : roundToDecimals(eceDsM, 2),
    thresholdDsM: getCropValue(SALT_TOLERANCES, cropId).thresholdDsM,
    step:
      level === 'low' || eceDsM === null ? null : selectStep(irrigationAction),
    isSodicitySuspected: hasSodicPh(conditions),
  };
};
