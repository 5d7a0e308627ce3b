import type {
  Conditions,
  ConditionVariable,
} from '@bhunadi/server/src/engine/conditions';

export type CardinalTemps = {minC: number; optimumC: number; maxC: number};

/** A linear response to one variable, constant beyond both ends. oneAt may be below zeroAt. */
export type Ramp = {variable: ConditionVariable; zeroAt: number; oneAt: number};

/** The beta function of Magarey et al. 2005: 1 at optimumC, and 0 outside minC to maxC. */
export const getTempResponse = (
  tempC: number,
  {minC, optimumC, maxC}: CardinalTemps,
): number => {
  if (tempC <= minC || tempC >= maxC) {
    return 0;
  }
  const rise = (tempC - minC) / (optimumC - minC);
  const fall = (maxC - tempC) / (maxC - optimumC);
  return fall * rise ** ((optimumC - minC) / (maxC - optimumC));
};

/** Returns a value from 0 to 1. A variable that is null gives 0. */
export const getRampResponse = (
  conditions: Conditions,
  {variable, zeroAt, oneAt}: Ramp,
): number => {
  const value = conditions[variable] ?? zeroAt;
  return Math.min(Math.max((value - zeroAt) / (oneAt - zeroAt), 0), 1);
};

/** Multiplies the odds of a fraction, so that the result stays between 0 and 1 without clamping. */
export const applyOddsRatio = (fraction: number, oddsRatio: number): number =>
  (fraction * oddsRatio) / (1 - fraction + fraction * oddsRatio);
