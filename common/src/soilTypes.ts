export const SOIL_TYPES = [
  'sand',
  'sandyLoam',
  'loam',
  'clayLoam',
  'clay',
  'blackCotton',
] as const;
export type SoilType = (typeof SOIL_TYPES)[number];

/** Water content in % by volume. */
type SoilWaterLimits = {
  wiltingPointPct: number;
  fieldCapacityPct: number;
  saturationPct: number;
};

/** Sources: docs/engine.md. */
export const SOIL_WATER_LIMITS: Record<SoilType, SoilWaterLimits> = {
  sand: {wiltingPointPct: 5, fieldCapacityPct: 12, saturationPct: 38},
  sandyLoam: {wiltingPointPct: 11, fieldCapacityPct: 23, saturationPct: 42},
  loam: {wiltingPointPct: 13, fieldCapacityPct: 27, saturationPct: 45},
  clayLoam: {wiltingPointPct: 19, fieldCapacityPct: 33, saturationPct: 48},
  clay: {wiltingPointPct: 22, fieldCapacityPct: 38, saturationPct: 52},
  blackCotton: {wiltingPointPct: 27, fieldCapacityPct: 42, saturationPct: 49},
};
