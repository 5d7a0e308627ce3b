import type {Ramp} from '@bhunadi/server/src/engine/responseCurves';

/** Multiplies a pathway's odds by 1 at zeroAt, changing linearly to oddsRatio at oneAt. */
export type RiskModifier = Ramp & {oddsRatio: number};

// prettier-ignore
export const AGGRAVATORS = {
  recentRain: {variable: 'rain7dMm', zeroAt: 20, oneAt: 120, oddsRatio: 1.6},
  forecastRain: {variable: 'forecastRain3dMm', zeroAt: 10, oneAt: 60, oddsRatio: 1.2},
  humidAir: {variable: 'humidityPct', zeroAt: 70, oneAt: 95, oddsRatio: 1.15},
  dryAir: {variable: 'vapourPressureDeficitKPa', zeroAt: 1.5, oneAt: 3.5, oddsRatio: 1.1},
  wetMonth: {variable: 'aridityIndex30d', zeroAt: 1, oneAt: 2, oddsRatio: 1.2},
  dryMonth: {variable: 'aridityIndex30d', zeroAt: 0.5, oneAt: 0.05, oddsRatio: 1.2},
  // 600 degree-days above 10 °C complete one generation of Meloidogyne incognita.
  warmMonth: {variable: 'degreeDays30d', zeroAt: 300, oneAt: 600, oddsRatio: 1.3},
  salinity: {variable: 'eceDsM', zeroAt: 2, oneAt: 6, oddsRatio: 1.7},
  acidSoil: {variable: 'ph', zeroAt: 6.5, oneAt: 5.5, oddsRatio: 1.5},
} satisfies Record<string, RiskModifier>;
export type Aggravator = keyof typeof AGGRAVATORS;

// prettier-ignore
export const MITIGATORS = {
  coolMonth: {variable: 'degreeDays30d', zeroAt: 300, oneAt: 100, oddsRatio: 0.7},
  neutralSoil: {variable: 'ph', zeroAt: 6, oneAt: 7, oddsRatio: 0.75},
} satisfies Record<string, RiskModifier>;
export type Mitigator = keyof typeof MITIGATORS;

/** The report names the strongest aggravator if its odds ratio reaches this value. */
export const REPORTED_MIN_ODDS_RATIO = 1.1;
