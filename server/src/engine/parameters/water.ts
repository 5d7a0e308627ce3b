import type {SoilType} from '@bhunadi/common/src/soilTypes';

export const ASSUMED_SOIL_TYPE: SoilType = 'loam';

/** One reading describes no more than this layer, whatever the crop's root depth. */
export const MEASURED_LAYER_DEPTH_M = 0.3;

export const READING_MAX_AGE_HOURS = 48;

/** Irrigation is due soon once this fraction of the readily available water is depleted. */
export const IRRIGATE_SOON_FRACTIONS = {ordinaryAir: 0.75, dryAir: 0.5};
export const DRY_AIR_MIN_DEFICIT_KPA = 2.5;

/** A smaller three-day total evaporates before it reaches the roots. */
export const EFFECTIVE_RAIN_MIN_MM = 5;

/** A smaller seven-day total does not explain wet soil. */
export const WETTING_RAIN_MIN_MM = 20;
