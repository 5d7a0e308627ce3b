import type {Range} from '@bhunadi/common/src/limits';

/** In the order of the Soil Health Card. P and K are elements, not oxides. */
export const SOIL_TEST_PARAMETERS = [
  'ph',
  'nitrogenKgHa',
  'phosphorusKgHa',
  'potassiumKgHa',
  'sulfurMgKg',
  'zincMgKg',
  'boronMgKg',
  'ironMgKg',
  'manganeseMgKg',
  'copperMgKg',
] as const;
export type SoilTestParameter = (typeof SOIL_TEST_PARAMETERS)[number];

/** Plausibility limits. A value outside them is a typing or unit error. */
export const SOIL_TEST_RANGES: Record<SoilTestParameter, Range> = {
  ph: {min: 3, max: 11},
  nitrogenKgHa: {min: 0, max: 2000},
  phosphorusKgHa: {min: 0, max: 500},
  potassiumKgHa: {min: 0, max: 3000},
  sulfurMgKg: {min: 0, max: 500},
  zincMgKg: {min: 0, max: 50},
  boronMgKg: {min: 0, max: 20},
  ironMgKg: {min: 0, max: 500},
  manganeseMgKg: {min: 0, max: 300},
  copperMgKg: {min: 0, max: 50},
};

/** An older laboratory value counts as an estimate. */
export const SOIL_TEST_MAX_AGE_YEARS = 3;
