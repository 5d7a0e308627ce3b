export const DISEASES = ['rootRot', 'bacterialWilt', 'nematode'] as const;
export type Disease = (typeof DISEASES)[number];

export const NUTRIENTS = [
  'N',
  'P',
  'K',
  'Ca',
  'Mg',
  'S',
  'Zn',
  'Fe',
  'Mn',
  'Cu',
  'B',
  'Mo',
] as const;
export type Nutrient = (typeof NUTRIENTS)[number];

export const NUTRIENT_STATUSES = [
  'deficient',
  'low',
  'adequate',
  'high',
  'excess',
] as const;
export type NutrientStatus = (typeof NUTRIENT_STATUSES)[number];

export const NUTRIENT_DATA_SOURCES = ['labTest', 'estimate'] as const;
export type NutrientDataSource = (typeof NUTRIENT_DATA_SOURCES)[number];

export const IRRIGATION_ACTIONS = [
  'irrigateNow',
  'irrigateSoon',
  'waitForRain',
  'none',
  'drain',
] as const;
export type IrrigationAction = (typeof IRRIGATION_ACTIONS)[number];
