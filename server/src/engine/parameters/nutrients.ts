import type {CropId} from '@bhunadi/common/src/crops';
import type {Nutrient} from '@bhunadi/common/src/diagnosis';
import type {SoilTestParameter} from '@bhunadi/common/src/soilTest';
import type {SoilType} from '@bhunadi/common/src/soilTypes';

/** A value from min to max inclusive is adequate, and a larger one is high. */
type LabRating = {
  parameter: SoilTestParameter;
  min: number;
  max: number;
  /** The Soil Health Card's own term for a value below min. */
  statusBelowMin: 'low' | 'deficient';
};

// prettier-ignore
export const LAB_RATINGS: Partial<Record<Nutrient, LabRating>> = {
  N: {parameter: 'nitrogenKgHa', min: 280, max: 560, statusBelowMin: 'low'},
  P: {parameter: 'phosphorusKgHa', min: 10, max: 24.6, statusBelowMin: 'low'},
  K: {parameter: 'potassiumKgHa', min: 108, max: 280, statusBelowMin: 'low'},
  S: {parameter: 'sulfurMgKg', min: 10, max: 40, statusBelowMin: 'deficient'},
  Zn: {parameter: 'zincMgKg', min: 0.6, max: 1.8, statusBelowMin: 'deficient'},
  Fe: {parameter: 'ironMgKg', min: 4.5, max: 10.5, statusBelowMin: 'deficient'},
  Mn: {parameter: 'manganeseMgKg', min: 2, max: 9, statusBelowMin: 'deficient'},
  Cu: {parameter: 'copperMgKg', min: 0.2, max: 1, statusBelowMin: 'deficient'},
  B: {parameter: 'boronMgKg', min: 0.5, max: 1.1, statusBelowMin: 'deficient'},
};

export const NITROGEN_FIXING_CROP_IDS: CropId[] = [
  'chickpea',
  'pigeonPea',
  'greenGram',
  'blackGram',
  'soybean',
  'groundnut',
];

export type RaisingFactor = 'waterlogged' | 'flooded' | 'acid' | 'alkaline';
export type SoilFactor =
  | RaisingFactor
  | 'sodic'
  | 'saline'
  | 'leaching'
  | 'coarseLeaching'
  | 'dry'
  | 'cold';

/** Factors that change each nutrient's availability. The report names them in this order. */
export const FACTOR_EFFECTS: Record<
  Nutrient,
  {loweredBy: SoilFactor[]; raisedBy: RaisingFactor[]}
> = {
  N: {
    loweredBy: ['leaching', 'waterlogged', 'acid', 'dry', 'cold'],
    raisedBy: [],
  },
  P: {
    loweredBy: ['acid', 'alkaline', 'waterlogged', 'dry', 'cold'],
    raisedBy: [],
  },
  K: {
    loweredBy: ['coarseLeaching', 'saline', 'waterlogged', 'dry'],
    raisedBy: [],
  },
  Ca: {loweredBy: ['acid', 'sodic', 'coarseLeaching', 'saline'], raisedBy: []},
  Mg: {loweredBy: ['acid', 'sodic', 'coarseLeaching'], raisedBy: []},
  S: {loweredBy: ['leaching', 'flooded', 'cold'], raisedBy: []},
  Zn: {loweredBy: ['alkaline', 'flooded', 'waterlogged', 'cold'], raisedBy: []},
  Fe: {loweredBy: ['alkaline'], raisedBy: ['acid', 'flooded', 'waterlogged']},
  Mn: {loweredBy: ['alkaline'], raisedBy: ['acid', 'flooded', 'waterlogged']},
  Cu: {loweredBy: ['sodic'], raisedBy: []},
  B: {loweredBy: ['alkaline', 'leaching', 'dry'], raisedBy: []},
  Mo: {loweredBy: ['acid'], raisedBy: ['alkaline']},
};

/** These end with the next watering or warm day, so they never make an estimate deficient. */
export const TRANSIENT_FACTORS: SoilFactor[] = ['dry', 'cold'];

/** An estimate is deficient or excess only where this many lasting factors agree. */
export const EXTREME_STATUS_MIN_FACTOR_COUNT = 2;

/** Every limit is inclusive. */
export const FACTOR_LIMITS = {
  acidMaxPh: 5.5,
  alkalineMinPh: 8,
  sodicMinPh: 8.5,
  salineMinEceDsM: 4,
  coldMaxTempC: 12,
  dryMaxAvailableWaterFraction: 0.25,
};

/** The seven-day rain that leaches nitrate, sulfate and borate. */
export const LEACHING_MIN_RAIN_MM: Record<SoilType, number> = {
  sand: 50,
  sandyLoam: 50,
  loam: 75,
  clayLoam: 75,
  clay: 100,
  blackCotton: 100,
};

/** These have too little clay to retain K, Ca and Mg under leaching rain. */
export const COARSE_SOIL_TYPES: SoilType[] = ['sand', 'sandyLoam'];
