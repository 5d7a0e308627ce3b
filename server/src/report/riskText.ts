import {roundToDecimals} from '@bhunadi/common/src/rounding';
import type {Assessment} from '@bhunadi/server/src/engine/assessReading';
import type {
  RaisedRisk,
  RiskAssessment,
} from '@bhunadi/server/src/engine/diseaseRisk';
import {describeIrrigationAction} from '@bhunadi/server/src/report/irrigationText';
import {
  includeIf,
  type Sentence,
  type SentenceKey,
} from '@bhunadi/server/src/report/sentences';

const describeAggravator = ({aggravator}: RaisedRisk): SentenceKey[] =>
  aggravator ? [`risk.aggravator.${aggravator}`] : [];

const describeStep = (
  {step}: RaisedRisk,
  {conditions}: Assessment,
): SentenceKey => {
  if (step === 'drain') {
    return describeIrrigationAction(step, conditions);
  }
  return `risk.step.${step}`;
};

export const describeRisk = (
  risk: RiskAssessment,
  assessment: Assessment,
): Sentence[] => {
  const {conditions, isSoilTypeAssumed, isRecentWateringSuspected} = assessment;
  const values = {
    tempC: roundToDecimals(conditions.tempC, 1),
    moisturePct: roundToDecimals(conditions.moisturePct, 1),
  };
  const soilCaveat = includeIf(isSoilTypeAssumed, 'caveat.assumedSoil');

  if (risk.level === 'low') {
    const key = `risk.low.${risk.reason}` as const;
    return risk.reason === 'bacterialWilt.nonHost'
      ? [key]
      : [{key, values}, ...soilCaveat];
  }
  return [
    ...includeIf(isRecentWateringSuspected, 'action.measureAgainIfWatered'),
    {key: `risk.raised.${risk.syndrome}`, values},
    ...describeAggravator(risk),
    ...soilCaveat,
    ...includeIf(conditions.cropId === null, 'caveat.assumedCrop'),
    'caveat.conditionsOnly',
    `risk.check.${risk.fieldCheck}`,
    describeStep(risk, assessment),
  ];
};
