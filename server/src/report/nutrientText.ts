import {
  isShortage,
  type NutrientAssessment,
} from '@bhunadi/server/src/engine/nutrients';
import type {
  RaisingFactor,
  SoilFactor,
} from '@bhunadi/server/src/engine/parameters/nutrients';
import {
  includeIf,
  type SentenceKey,
} from '@bhunadi/server/src/report/sentences';

const ESTIMATE_MAX_REASON_COUNT = 2;
const LAB_RESULT_MAX_REASON_COUNT = 1;

const LOWERING_KEYS: Record<SoilFactor, SentenceKey> = {
  waterlogged: 'nutrient.lowered.waterlogged',
  flooded: 'nutrient.lowered.flooded',
  leaching: 'nutrient.lowered.leaching',
  coarseLeaching: 'nutrient.lowered.leaching',
  acid: 'nutrient.lowered.acid',
  alkaline: 'nutrient.lowered.alkaline',
  sodic: 'nutrient.lowered.alkaline',
  saline: 'nutrient.lowered.saline',
  dry: 'nutrient.lowered.dry',
  cold: 'nutrient.lowered.cold',
};

const RAISING_KEYS: Record<RaisingFactor, SentenceKey> = {
  waterlogged: 'nutrient.raised.saturated',
  flooded: 'nutrient.raised.saturated',
  acid: 'nutrient.raised.acid',
  alkaline: 'nutrient.raised.alkaline',
};

const listShortageReasons = ({
  prior,
  loweredBy,
}: NutrientAssessment): SentenceKey[] => {
  const keys = loweredBy.map(factor => LOWERING_KEYS[factor]);
  return prior && prior !== 'highInOldTest'
    ? [`nutrient.prior.${prior}`, ...keys]
    : keys;
};

const listSurplusReasons = ({
  prior,
  raisedBy,
}: NutrientAssessment): SentenceKey[] => [
  ...raisedBy.map(factor => RAISING_KEYS[factor]),
  ...includeIf(prior === 'highInOldTest', 'nutrient.prior.highInOldTest'),
];

const describeLabResult = (row: NutrientAssessment): SentenceKey[] => {
  const reasons = listShortageReasons(row).slice(
    0,
    LAB_RESULT_MAX_REASON_COUNT,
  );
  if (isShortage(row.status)) {
    return [
      ...reasons,
      `nutrient.symptom.${row.nutrient}`,
      'nutrient.lab.shortage',
    ];
  }
  return row.status === 'high'
    ? ['nutrient.lab.high']
    : ['nutrient.lab.adequate', ...reasons];
};

const describeEstimate = (row: NutrientAssessment): SentenceKey[] => {
  if (row.status === 'adequate') {
    return ['nutrient.estimate.adequate'];
  }
  if (isShortage(row.status)) {
    return [
      ...listShortageReasons(row).slice(0, ESTIMATE_MAX_REASON_COUNT),
      `nutrient.symptom.${row.nutrient}`,
      'action.testSoil',
    ];
  }
  return [
    ...listSurplusReasons(row).slice(0, ESTIMATE_MAX_REASON_COUNT),
    ...includeIf(row.status === 'excess', 'nutrient.estimate.excess'),
    'nutrient.estimate.high',
  ];
};

export const describeNutrient = (row: NutrientAssessment): SentenceKey[] => [
  ...(row.dataSource === 'labTest'
    ? describeLabResult(row)
    : describeEstimate(row)),
  ...includeIf(
    row.isFixedByCrop && isShortage(row.status),
    'nutrient.fixedByCrop',
  ),
];
