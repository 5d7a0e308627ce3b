import type {Disease} from '@bhunadi/common/src/diagnosis';
import type {Conditions} from '@bhunadi/server/src/engine/conditions';
import {HOST_WEIGHTS} from '@bhunadi/server/src/engine/parameters/hosts';
import type {PathwayScore} from '@bhunadi/server/src/engine/pathwayScore';
import {isFloodedPaddy} from '@bhunadi/server/src/engine/soilFactors';

export type LowRiskReason =
  | `${Disease}.${'minorHost' | 'tooCool' | 'tooHot' | 'moisture'}`
  | 'rootRot.floodedPaddy'
  | 'nematode.floodedPaddy'
  | 'bacterialWilt.nonHost'
  | 'nematode.saturated'
  | 'nematode.fineTexture';

/** Names the term that limits the dominant pathway most. */
export const findLowRiskReason = (
  disease: Disease,
  {pathway, terms}: PathwayScore,
  conditions: Conditions,
): LowRiskReason => {
  if (disease !== 'bacterialWilt' && isFloodedPaddy(conditions)) {
    return `${disease}.floodedPaddy`;
  }
  if (disease === 'bacterialWilt' && terms.host === HOST_WEIGHTS.N) {
    return 'bacterialWilt.nonHost';
  }

  // The host weight of an unknown crop is an assumption, so it is never the reason.
  const host = conditions.cropId ? terms.host : Infinity;
  const {temperature, moisture, aeration, texture} = terms;
  switch (Math.min(temperature, moisture, host, aeration, texture)) {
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
