import type {CropId} from '@bhunadi/common/src/crops';

export const DEFAULT_DEPLETION_FRACTION = 0.5;

/**
 * FAO-56 table 22: the fraction of available water that a crop extracts without stress.
 * For rice it is a fraction of saturation. Substituted rows are listed in docs/engine.md.
 */
export const DEPLETION_FRACTIONS: Partial<Record<CropId, number>> = {
  rice: 0.2,
  wheat: 0.55,
  maize: 0.55,
  sorghum: 0.55,
  pearlMillet: 0.55,
  fingerMillet: 0.55,
  chickpea: 0.5,
  pigeonPea: 0.45,
  greenGram: 0.45,
  blackGram: 0.45,
  soybean: 0.5,
  groundnut: 0.5,
  mustard: 0.6,
  cotton: 0.65,
  sugarcane: 0.65,
  potato: 0.35,
  tomato: 0.4,
  brinjal: 0.45,
  chilli: 0.3,
  onion: 0.3,
  okra: 0.45,
  banana: 0.35,
  grape: 0.35,
  pomegranate: 0.5,
  citrus: 0.5,
  mango: 0.5,
  ginger: 0.35,
  turmeric: 0.35,
  cucumber: 0.5,
  cabbage: 0.45,
  cauliflower: 0.45,
};

export const getDepletionFraction = (cropId: CropId | null): number =>
  (cropId && DEPLETION_FRACTIONS[cropId]) ?? DEFAULT_DEPLETION_FRACTION;

export const isPaddy = (cropId: CropId | null): boolean => cropId === 'rice';
