import {MAX_MODERATE_SCORE} from '@bhunadi/common/src/riskLevel';
import type {Conditions} from '@bhunadi/server/src/engine/conditions';

/** Keeps a high score only if getScore is also high for every alternative soil type. */
export const capUnconfirmedScore = (
  score: number,
  alternatives: Conditions[],
  getScore: (conditions: Conditions) => number,
): number =>
  score > MAX_MODERATE_SCORE &&
  alternatives.some(conditions => getScore(conditions) <= MAX_MODERATE_SCORE)
    ? MAX_MODERATE_SCORE
    : score;
