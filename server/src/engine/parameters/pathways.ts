import type {CropId} from '@bhunadi/common/src/crops';
import type {Disease} from '@bhunadi/common/src/diagnosis';
import type {SoilType} from '@bhunadi/common/src/soilTypes';
import type {HostColumn} from '@bhunadi/server/src/engine/parameters/hosts';
import type {
  Aggravator,
  Mitigator,
} from '@bhunadi/server/src/engine/parameters/riskModifiers';
import type {
  CardinalTemps,
  Ramp,
} from '@bhunadi/server/src/engine/responseCurves';

/** Pathways of one syndrome share their symptoms and their advice. */
export type Syndrome =
  'wetRot' | 'collarRot' | 'dryRot' | 'bacterialWilt' | 'nematode';

/** One group of pathogens and the conditions that favour it. */
export type Pathway = {
  syndrome: Syndrome;
  hostColumn: HostColumn;
  /** Favourability on a major host in ideal conditions. Below 1, so that modifiers can still raise it. */
  weight: number;
  cardinalTemps: CardinalTemps;
  moistureRamp: Ramp;
  /** The fraction of activity that saturated soil suppresses. */
  saturationLoss?: number;
  textureWeights?: Record<SoilType, number>;
  aggravators: Aggravator[];
  mitigators?: Mitigator[];
  onlyCropId?: CropId;
  excludedCropIds?: CropId[];
};

const WARM_PYTHIUM: Pathway = {
  syndrome: 'wetRot',
  hostColumn: 'wetRot',
  weight: 0.9,
  cardinalTemps: {minC: 12, optimumC: 34, maxC: 43},
  moistureRamp: {variable: 'excessWaterFraction', zeroAt: 0, oneAt: 0.8},
  aggravators: ['recentRain', 'forecastRain', 'wetMonth', 'salinity'],
  excludedCropIds: ['rice'],
};

const PHYTOPHTHORA: Pathway = {
  ...WARM_PYTHIUM,
  cardinalTemps: {minC: 8, optimumC: 27, maxC: 37},
};

const COOL_PYTHIUM: Pathway = {
  ...WARM_PYTHIUM,
  weight: 0.7,
  cardinalTemps: {minC: 2, optimumC: 18, maxC: 32},
};

/** Rhizoctonia, Sclerotium and Fusarium. The weight is small because their conditions are ordinary. */
const MOIST_SOIL_FUNGI: Pathway = {
  syndrome: 'collarRot',
  hostColumn: 'wetRot',
  weight: 0.4,
  cardinalTemps: {minC: 12, optimumC: 28, maxC: 38},
  moistureRamp: {variable: 'fieldCapacityRatio', zeroAt: 0.6, oneAt: 1},
  aggravators: ['recentRain', 'humidAir', 'salinity'],
  mitigators: ['neutralSoil'],
};

const MACROPHOMINA: Pathway = {
  syndrome: 'dryRot',
  hostColumn: 'dryRot',
  weight: 0.9,
  cardinalTemps: {minC: 10, optimumC: 37, maxC: 48},
  moistureRamp: {variable: 'availableWaterFraction', zeroAt: 0.7, oneAt: 0.05},
  aggravators: ['dryMonth', 'dryAir', 'salinity'],
};

const WARM_RALSTONIA: Pathway = {
  syndrome: 'bacterialWilt',
  hostColumn: 'wilt',
  weight: 0.95,
  cardinalTemps: {minC: 18, optimumC: 33, maxC: 41},
  moistureRamp: {variable: 'fieldCapacityRatio', zeroAt: 0.4, oneAt: 1.3},
  aggravators: ['acidSoil', 'forecastRain'],
};

const COOL_RALSTONIA: Pathway = {
  ...WARM_RALSTONIA,
  cardinalTemps: {minC: 12, optimumC: 27, maxC: 37},
  onlyCropId: 'potato',
};

const ROOT_KNOT: Pathway = {
  syndrome: 'nematode',
  hostColumn: 'nematode',
  weight: 0.95,
  cardinalTemps: {minC: 10, optimumC: 29, maxC: 40},
  moistureRamp: {variable: 'availableWaterFraction', zeroAt: 0, oneAt: 0.6},
  saturationLoss: 0.8,
  textureWeights: {
    sand: 1,
    sandyLoam: 0.9,
    loam: 0.63,
    clayLoam: 0.5,
    clay: 0.38,
    blackCotton: 0.38,
  },
  aggravators: ['warmMonth'],
  mitigators: ['coolMonth'],
};

const RICE_ROOT_KNOT: Pathway = {
  ...ROOT_KNOT,
  saturationLoss: 0.55,
  onlyCropId: 'rice',
};

const CEREAL_CYST: Pathway = {
  ...ROOT_KNOT,
  weight: 0.75,
  cardinalTemps: {minC: 5, optimumC: 20, maxC: 32},
  aggravators: [],
  mitigators: [],
  onlyCropId: 'wheat',
};

/** The report names a single term as the reason for a low risk only at or below this value. */
export const LIMITING_TERM_MAX = 0.4;

/** A disease scores the maximum of its pathways. */
export const PATHWAYS: Record<Disease, Pathway[]> = {
  rootRot: [
    WARM_PYTHIUM,
    PHYTOPHTHORA,
    COOL_PYTHIUM,
    MOIST_SOIL_FUNGI,
    MACROPHOMINA,
  ],
  bacterialWilt: [WARM_RALSTONIA, COOL_RALSTONIA],
  nematode: [
    {...ROOT_KNOT, excludedCropIds: ['rice', 'wheat']},
    RICE_ROOT_KNOT,
    CEREAL_CYST,
  ],
};
