import type {Disease} from '@bhunadi/common/src/diagnosis';
import type {Conditions} from '@bhunadi/server/src/engine/conditions';
import {HOST_WEIGHTS} from '@bhunadi/server/src/engine/parameters/hosts';
import {LIMITING_TERM_MAX} from '@bhunadi/server/src/engine/parameters/pathways';
import {
  findDominantPathway,
  type PathwayScore,
} from '@bhunadi/server/src/engine/pathwayScore';
import {isFloodedPaddy} from '@bhunadi/server/src/engine/soilFactors';

export type LowRiskReason =
  | `${Disease}.${'minorHost' | 'tooCool' | 'tooHot' | 'moisture' | 'combinedTerms'}`
  | 'rootRot.floodedPaddy'
  | 'nematode.floodedPaddy'
  | 'bacterialWilt.nonHost'
  | 'nematode.saturated'
  | 'nematode.fineTexture';

const getMaxTerm = (
  pathwayScores: PathwayScore[],
  termName: 'temperature' | 'moisture',
): number =>
  pathwayScores.reduce((max, {terms}) => Math.max(max, terms[termName]), 0);

/** Names the smallest term, or combinedTerms if every term exceeds LIMITING_TERM_MAX. */
export const findLowRiskReason = (
  disease: Disease,
  pathwayScores: PathwayScore[],
  conditions: Conditions,
): LowRiskReason => {
  const {pathway, terms} = findDominantPathway(pathwayScores);
  if (disease !== 'bacterialWilt' && isFloodedPaddy(conditions)) {
    return `${disease}.floodedPaddy`;
  }
  if (disease === 'bacterialWilt' && terms.host === HOST_WEIGHTS.N) {
    return 'bacterialWilt.nonHost';
  }

  // The host weight of an unknown crop is an assumption, so it is never the reason.
  const host = conditions.cropId ? terms.host : Infinity;
  // These two must limit every pathway: heat that slows collar rot favours dry rot.
  const temperature = getMaxTerm(pathwayScores, 'temperature');
  const moisture = getMaxTerm(pathwayScores, 'moisture');
  const {aeration, texture} = terms;
  const minTerm = Math.min(temperature, moisture, host, aeration, texture);
  if (minTerm > LIMITING_TERM_MAX) {
    return `${disease}.combinedTerms`;
  }
  switch (minTerm) {
    case temperature:
      return conditions.tempC < pathway.cardinalTemps.optimumC
        ? `${disease}.tooCool`
        : `${disease}.tooHot`;
    case moisture:
      return `${disease}.moisture`;
    case host:
      return `${disease}.minorHost`;
    case aeration:
      return 'nematode.saturated';
    default:
      return 'nematode.fineTexture';
  }
};
