import {roundToDecimals} from '@bhunadi/common/src/rounding';
import type {Assessment} from '@bhunadi/server/src/engine/assessReading';
import type {SalinityAssessment} from '@bhunadi/server/src/engine/salinity';
import {
  includeIf,
  type Sentence,
  type SentenceKey,
} from '@bhunadi/server/src/report/sentences';

export const describeSalinityLevel = ({
  eceDsM,
  level,
}: SalinityAssessment): SentenceKey =>
  eceDsM === null ? 'salt.tooDry' : `salt.level.${level}`;

export const describeSalinityCheck = ({
  eceDsM,
}: SalinityAssessment): SentenceKey =>
  eceDsM === null ? 'salt.measureAgain' : 'salt.confirmInLab';

const describeAmount = ({
  level,
  eceDsM,
  thresholdDsM,
}: SalinityAssessment): Sentence[] =>
  level === 'low' || eceDsM === null
    ? []
    : [
        {
          key: 'salt.amount',
          values: {eceDsM: roundToDecimals(eceDsM, 1), thresholdDsM},
        },
      ];

const describeStep = ({step}: SalinityAssessment): SentenceKey[] =>
  step ? [`salt.step.${step}`] : [];

export const describeSalinity = ({
  conditions,
  salinity,
  isSoilTypeAssumed,
  isRecentWateringSuspected,
}: Assessment): Sentence[] => [
  ...includeIf(
    isRecentWateringSuspected && salinity.step === 'drainFirst',
    'action.measureAgainIfWatered',
  ),
  describeSalinityLevel(salinity),
  ...describeAmount(salinity),
  ...includeIf(
    isSoilTypeAssumed && salinity.eceDsM !== null,
    'caveat.assumedSoil',
  ),
  ...includeIf(
    conditions.cropId === null && salinity.step !== null,
    'caveat.assumedCrop',
  ),
  ...describeStep(salinity),
  ...includeIf(
    salinity.level !== 'low' || salinity.eceDsM === null,
    describeSalinityCheck(salinity),
  ),
  'salt.totalSalts',
  ...includeIf(salinity.isSodicitySuspected, 'salt.sodicity'),
];
