import type {Assessment} from '@bhunadi/server/src/engine/assessReading';
import type {Finding} from '@bhunadi/server/src/report/findings';
import {
  describeIrrigationAction,
  describeWaterStatus,
} from '@bhunadi/server/src/report/irrigationText';
import {
  includeIf,
  type SentenceKey,
} from '@bhunadi/server/src/report/sentences';

const SUMMARY_MAX_SENTENCE_COUNT = 3;
const MAX_ACTION_COUNT = 3;

const summarizeWater = ({
  irrigation,
  conditions,
  isReadingStale,
}: Assessment): SentenceKey => {
  if (irrigation) {
    return describeWaterStatus(irrigation.action, conditions);
  }
  return isReadingStale ? 'summary.staleReading' : 'summary.unknownSoil';
};

export const createSummary = (
  assessment: Assessment,
  findings: Finding[],
): SentenceKey[] =>
  [
    summarizeWater(assessment),
    ...findings.map(({statement}) => statement),
    ...includeIf(
      assessment.risks.every(({level}) => level === 'low'),
      'summary.lowRisks',
    ),
  ].slice(0, SUMMARY_MAX_SENTENCE_COUNT);

const listWaterActions = ({
  irrigation,
  conditions,
}: Assessment): SentenceKey[] =>
  irrigation && irrigation.action !== 'none'
    ? [describeIrrigationAction(irrigation.action, conditions)]
    : [];

/** Returns one to three actions, most urgent first. */
export const listRecommendedActions = (
  assessment: Assessment,
  findings: Finding[],
): SentenceKey[] => {
  const {conditions, nutrients} = assessment;
  const actions = [
    ...includeIf(assessment.isReadingStale, 'action.takeNewReading'),
    ...includeIf(
      assessment.isRecentWateringSuspected,
      'action.measureAgainIfWatered',
    ),
    ...listWaterActions(assessment),
    ...includeIf(assessment.isSoilTypeAssumed, 'action.setSoilType'),
    ...findings.map(({action}) => action),
    ...includeIf(conditions.cropId === null, 'action.setCrop'),
    ...includeIf(
      nutrients.every(({dataSource}) => dataSource === 'estimate'),
      'action.testSoil',
    ),
  ];
  return actions.length > 0
    ? actions.slice(0, MAX_ACTION_COUNT)
    : ['action.keepMeasuring'];
};
