import type {CropId} from '@bhunadi/common/src/crops';
import {
  DISEASES,
  type Disease,
  type IrrigationAction,
} from '@bhunadi/common/src/diagnosis';
import {getRiskLevel} from '@bhunadi/common/src/riskLevel';
import type {Conditions} from '@bhunadi/server/src/engine/conditions';
import {getCropValue} from '@bhunadi/server/src/engine/cropTable';
import {isWateringAction} from '@bhunadi/server/src/engine/irrigation';
import {
  findLowRiskReason,
  type LowRiskReason,
} from '@bhunadi/server/src/engine/lowRiskReason';
import {
  FIELD_CHECKS,
  NEMATODE_STEPS,
  type FieldCheck,
  type NematodeStep,
} from '@bhunadi/server/src/engine/parameters/fieldChecks';
import type {
  Pathway,
  Syndrome,
} from '@bhunadi/server/src/engine/parameters/pathways';
import {
  AGGRAVATORS,
  REPORTED_MIN_ODDS_RATIO,
  type Aggravator,
} from '@bhunadi/server/src/engine/parameters/riskModifiers';
import {
  findDominantPathway,
  getOddsRatio,
  scorePathways,
} from '@bhunadi/server/src/engine/pathwayScore';
import {capUnconfirmedScore} from '@bhunadi/server/src/engine/soilAgreement';

type DiseaseStep =
  | NematodeStep
  | 'drain'
  | 'delayWatering'
  | 'keepStemsDry'
  | 'irrigate'
  | 'mulch'
  | 'removePlants';

type LowRisk = {
  disease: Disease;
  score: number;
  level: 'low';
  reason: LowRiskReason;
};

export type RaisedRisk = {
  disease: Disease;
  score: number;
  level: 'moderate' | 'high';
  syndrome: Syndrome;
  aggravator: Aggravator | null;
  fieldCheck: FieldCheck;
  step: DiseaseStep;
};

export type RiskAssessment = LowRisk | RaisedRisk;

const findMainAggravator = (
  {aggravators}: Pathway,
  conditions: Conditions,
): Aggravator | null => {
  const oddsRatios = aggravators.map(name =>
    getOddsRatio(AGGRAVATORS[name], conditions),
  );
  const maxOddsRatio = Math.max(...oddsRatios);
  return maxOddsRatio >= REPORTED_MIN_ODDS_RATIO
    ? aggravators[oddsRatios.indexOf(maxOddsRatio)]
    : null;
};

/** A step adds, withholds or removes water only where irrigationAction does. */
const selectStep = (
  syndrome: Syndrome,
  cropId: CropId | null,
  irrigationAction: IrrigationAction | null,
): DiseaseStep => {
  switch (syndrome) {
    case 'wetRot':
      if (irrigationAction === 'drain') {
        return 'drain';
      }
      return irrigationAction === 'none' ? 'delayWatering' : 'keepStemsDry';
    case 'collarRot':
      return 'keepStemsDry';
    case 'dryRot':
      return isWateringAction(irrigationAction) ? 'irrigate' : 'mulch';
    case 'bacterialWilt':
      return 'removePlants';
    case 'nematode':
      return getCropValue(NEMATODE_STEPS, cropId);
  }
};

export const assessRisks = (
  conditions: Conditions,
  alternatives: Conditions[],
  irrigationAction: IrrigationAction | null,
): RiskAssessment[] =>
  DISEASES.map(disease => {
    const pathwayScores = scorePathways(disease, conditions);
    const dominant = findDominantPathway(pathwayScores);
    const score = capUnconfirmedScore(
      dominant.score,
      alternatives,
      alternative =>
        findDominantPathway(scorePathways(disease, alternative)).score,
    );
    const level = getRiskLevel(score);
    if (level === 'low') {
      return {
        disease,
        score,
        level,
        reason: findLowRiskReason(disease, pathwayScores, conditions),
      };
    }
    const {syndrome} = dominant.pathway;
    return {
      disease,
      score,
      level,
      syndrome,
      aggravator: findMainAggravator(dominant.pathway, conditions),
      fieldCheck: getCropValue(FIELD_CHECKS[syndrome], conditions.cropId),
      step: selectStep(syndrome, conditions.cropId, irrigationAction),
    };
  });
