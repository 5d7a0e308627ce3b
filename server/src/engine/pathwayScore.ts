import type {CropId} from '@bhunadi/common/src/crops';
import type {Disease} from '@bhunadi/common/src/diagnosis';
import {MAX_SCORE} from '@bhunadi/common/src/riskLevel';
import type {Conditions} from '@bhunadi/server/src/engine/conditions';
import {
  HOST_GRADES,
  HOST_WEIGHTS,
  UNKNOWN_CROP_HOST_WEIGHT,
} from '@bhunadi/server/src/engine/parameters/hosts';
import {
  PATHWAYS,
  type Pathway,
} from '@bhunadi/server/src/engine/parameters/pathways';
import {
  AGGRAVATORS,
  MITIGATORS,
  type RiskModifier,
} from '@bhunadi/server/src/engine/parameters/riskModifiers';
import {
  applyOddsRatio,
  getRampResponse,
  getTempResponse,
  type Ramp,
} from '@bhunadi/server/src/engine/responseCurves';

/** Each term is between 0 (prevents the disease) and 1 (does not limit it). */
type PathwayTerms = {
  host: number;
  temperature: number;
  moisture: number;
  aeration: number;
  texture: number;
};

export type PathwayScore = {
  pathway: Pathway;
  terms: PathwayTerms;
  /** From 0 to 1, before rounding. */
  favourability: number;
  score: number;
};

const SATURATION_RAMP: Ramp = {
  variable: 'excessWaterFraction',
  zeroAt: 0,
  oneAt: 1,
};

const appliesToCrop = (
  {onlyCropId, excludedCropIds}: Pathway,
  cropId: CropId | null,
): boolean =>
  onlyCropId
    ? onlyCropId === cropId
    : !(cropId && excludedCropIds?.includes(cropId));

const getTerms = (pathway: Pathway, conditions: Conditions): PathwayTerms => {
  const {cropId, tempC, soilType} = conditions;
  const {hostColumn, moistureRamp, saturationLoss = 0} = pathway;
  return {
    host: cropId
      ? HOST_WEIGHTS[HOST_GRADES[cropId][hostColumn]]
      : UNKNOWN_CROP_HOST_WEIGHT,
    temperature: getTempResponse(tempC, pathway.cardinalTemps),
    moisture: getRampResponse(conditions, moistureRamp),
    aeration: 1 - saturationLoss * getRampResponse(conditions, SATURATION_RAMP),
    texture: pathway.textureWeights?.[soilType] ?? 1,
  };
};

export const getOddsRatio = (
  modifier: RiskModifier,
  conditions: Conditions,
): number =>
  1 + (modifier.oddsRatio - 1) * getRampResponse(conditions, modifier);

const getCombinedOddsRatio = (
  {aggravators, mitigators = []}: Pathway,
  conditions: Conditions,
): number => {
  let oddsRatio = 1;
  for (const name of aggravators) {
    oddsRatio *= getOddsRatio(AGGRAVATORS[name], conditions);
  }
  for (const name of mitigators) {
    oddsRatio *= getOddsRatio(MITIGATORS[name], conditions);
  }
  return oddsRatio;
};

const scorePathway = (
  pathway: Pathway,
  conditions: Conditions,
): PathwayScore => {
  const terms = getTerms(pathway, conditions);
  const {host, temperature, moisture, aeration, texture} = terms;
  const base =
    pathway.weight * host * temperature * moisture * aeration * texture;
  // Many pathways have a base of 0, which no modifier changes.
  const favourability =
    base === 0
      ? 0
      : applyOddsRatio(base, getCombinedOddsRatio(pathway, conditions));
  return {
    pathway,
    terms,
    favourability,
    score: Math.round(MAX_SCORE * favourability),
  };
};

export const scorePathways = (
  disease: Disease,
  conditions: Conditions,
): PathwayScore[] =>
  PATHWAYS[disease]
    .filter(pathway => appliesToCrop(pathway, conditions.cropId))
    .map(pathway => scorePathway(pathway, conditions));

export const findDominantPathway = (
  pathwayScores: PathwayScore[],
): PathwayScore =>
  pathwayScores.reduce((dominant, candidate) =>
    candidate.favourability > dominant.favourability ? candidate : dominant,
  );
