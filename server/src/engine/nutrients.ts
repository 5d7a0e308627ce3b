import {
  NUTRIENTS,
  type Nutrient,
  type NutrientDataSource,
  type NutrientStatus,
} from '@bhunadi/common/src/diagnosis';
import type {StateId} from '@bhunadi/common/src/states';
import type {
  Conditions,
  EngineInput,
} from '@bhunadi/server/src/engine/conditions';
import {
  isSoilTestCurrent,
  rateLabValue,
} from '@bhunadi/server/src/engine/labRating';
import {
  EXTREME_STATUS_MIN_FACTOR_COUNT,
  FACTOR_EFFECTS,
  NITROGEN_FIXING_CROP_IDS,
  TRANSIENT_FACTORS,
  type RaisingFactor,
  type SoilFactor,
} from '@bhunadi/server/src/engine/parameters/nutrients';
import {
  INDIA_LOW_SAMPLE_PCTS,
  REGIONAL_SHORTAGE_MIN_PCT,
  STATE_LOW_SAMPLE_PCTS,
} from '@bhunadi/server/src/engine/parameters/regionalNutrients';
import {listSoilFactors} from '@bhunadi/server/src/engine/soilFactors';

/** The evidence that starts an estimate at a status other than adequate. */
type Prior = 'lowInState' | 'lowInIndia' | 'lowInOldTest' | 'highInOldTest';

export type NutrientAssessment = {
  nutrient: Nutrient;
  status: NutrientStatus;
  dataSource: NutrientDataSource;
  prior: Prior | null;
  loweredBy: SoilFactor[];
  raisedBy: RaisingFactor[];
  isFixedByCrop: boolean;
};

const PRIOR_DIRECTIONS: Record<Prior, number> = {
  lowInState: -1,
  lowInIndia: -1,
  lowInOldTest: -1,
  highInOldTest: 1,
};

export const isShortage = (status: NutrientStatus): boolean =>
  status === 'low' || status === 'deficient';

const getRegionalPrior = (
  nutrient: Nutrient,
  stateId: StateId | null,
): Prior | null => {
  const statePcts = stateId && STATE_LOW_SAMPLE_PCTS[stateId];
  const lowSamplePct = (statePcts ?? INDIA_LOW_SAMPLE_PCTS)[nutrient] ?? 0;
  if (lowSamplePct < REGIONAL_SHORTAGE_MIN_PCT) {
    return null;
  }
  return statePcts ? 'lowInState' : 'lowInIndia';
};

const getPrior = (
  nutrient: Nutrient,
  oldLabStatus: NutrientStatus | null,
  stateId: StateId | null,
): Prior | null => {
  if (oldLabStatus === null) {
    return getRegionalPrior(nutrient, stateId);
  }
  if (oldLabStatus === 'adequate') {
    return null;
  }
  return isShortage(oldLabStatus) ? 'lowInOldTest' : 'highInOldTest';
};

/** The prior and each factor count once; opposite directions cancel. */
const estimateStatus = (
  prior: Prior | null,
  loweredBy: SoilFactor[],
  raisedBy: RaisingFactor[],
): NutrientStatus => {
  const factorSum = raisedBy.length - loweredBy.length;
  const totalSum = factorSum + (prior ? PRIOR_DIRECTIONS[prior] : 0);
  const transientCount = loweredBy.filter(factor =>
    TRANSIENT_FACTORS.includes(factor),
  ).length;

  if (totalSum + transientCount <= -EXTREME_STATUS_MIN_FACTOR_COUNT) {
    return 'deficient';
  }
  // A high laboratory rating is no evidence of toxicity, so the prior cannot complete an excess.
  if (Math.min(factorSum, totalSum) >= EXTREME_STATUS_MIN_FACTOR_COUNT) {
    return 'excess';
  }
  if (totalSum === 0) {
    return 'adequate';
  }
  return totalSum < 0 ? 'low' : 'high';
};

export const assessNutrients = (
  {soilTest, stateId, cropId, capturedAt}: EngineInput,
  conditions: Conditions,
  alternatives: Conditions[],
): NutrientAssessment[] => {
  const factors = listSoilFactors(conditions, alternatives);
  const hasCurrentTest =
    soilTest !== null && isSoilTestCurrent(soilTest, capturedAt);

  return NUTRIENTS.map(nutrient => {
    const effects = FACTOR_EFFECTS[nutrient];
    const loweredBy = effects.loweredBy.filter(factor =>
      factors.includes(factor),
    );
    const raisedBy = effects.raisedBy.filter(factor =>
      factors.includes(factor),
    );
    const labStatus = rateLabValue(nutrient, soilTest);
    const isLabResult = hasCurrentTest && labStatus !== null;
    const prior = isLabResult ? null : getPrior(nutrient, labStatus, stateId);
    return {
      nutrient,
      status: isLabResult
        ? labStatus
        : estimateStatus(prior, loweredBy, raisedBy),
      dataSource: isLabResult ? 'labTest' : 'estimate',
      prior,
      loweredBy,
      raisedBy,
      isFixedByCrop:
        nutrient === 'N' && NITROGEN_FIXING_CROP_IDS.some(id => id === cropId),
    };
  });
};
