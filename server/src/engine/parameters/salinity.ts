import type {SoilType} from '@bhunadi/common/src/soilTypes';
import type {CropTable} from '@bhunadi/server/src/engine/cropTable';

/** Water in a saturated paste, in % of dry soil mass. */
export const PASTE_SATURATION_PCTS: Record<SoilType, number> = {
  sand: 30,
  sandyLoam: 30,
  loam: 45,
  clayLoam: 45,
  clay: 60,
  blackCotton: 60,
};

/** At 25 °C, the temperature to which the sensor compensates EC. */
export const WATER_PERMITTIVITY = 78.45;
export const HILHORST_PERMITTIVITY_OFFSET = 4.1;

/** The conversion to ECe is invalid at or below this moisture. */
export const ECE_MIN_MOISTURE_PCT = 10;

/** The relative yield loss at which the Na/Cl index becomes high. */
export const HIGH_INDEX_YIELD_LOSS_PCT = 25;

/** Maas-Hoffman model: yield falls by slopePct for each dS/m of ECe above thresholdDsM. */
type SaltTolerance = {thresholdDsM: number; slopePct: number};

// Design values for crops that have a tolerance rating but no published curve.
const SENSITIVE: SaltTolerance = {thresholdDsM: 1, slopePct: 12};
const MODERATELY_SENSITIVE: SaltTolerance = {thresholdDsM: 1.7, slopePct: 12};
const MODERATELY_TOLERANT: SaltTolerance = {thresholdDsM: 4, slopePct: 12};

/** FAO-56 table 23 and Maas 1990. */
export const SALT_TOLERANCES: CropTable<SaltTolerance> = {
  default: MODERATELY_SENSITIVE,
  rice: {thresholdDsM: 3, slopePct: 12},
  wheat: {thresholdDsM: 6, slopePct: 7.1},
  maize: {thresholdDsM: 1.7, slopePct: 12},
  sorghum: {thresholdDsM: 6.8, slopePct: 16},
  pearlMillet: MODERATELY_SENSITIVE,
  fingerMillet: MODERATELY_SENSITIVE,
  chickpea: MODERATELY_SENSITIVE,
  pigeonPea: SENSITIVE,
  greenGram: {thresholdDsM: 1.8, slopePct: 20.7},
  blackGram: SENSITIVE,
  soybean: {thresholdDsM: 5, slopePct: 20},
  groundnut: {thresholdDsM: 3.2, slopePct: 29},
  mustard: MODERATELY_TOLERANT,
  cotton: {thresholdDsM: 7.7, slopePct: 5.2},
  sugarcane: {thresholdDsM: 1.7, slopePct: 5.9},
  potato: {thresholdDsM: 1.7, slopePct: 12},
  tomato: {thresholdDsM: 2.5, slopePct: 9.9},
  brinjal: {thresholdDsM: 1.1, slopePct: 6.9},
  chilli: {thresholdDsM: 1.5, slopePct: 14},
  onion: {thresholdDsM: 1.2, slopePct: 16},
  okra: SENSITIVE,
  banana: MODERATELY_SENSITIVE,
  grape: {thresholdDsM: 1.5, slopePct: 9.6},
  pomegranate: MODERATELY_TOLERANT,
  citrus: {thresholdDsM: 1.7, slopePct: 16},
  mango: SENSITIVE,
  ginger: SENSITIVE,
  turmeric: SENSITIVE,
  cucumber: {thresholdDsM: 2.5, slopePct: 13},
  cabbage: {thresholdDsM: 1.8, slopePct: 9.7},
  cauliflower: {thresholdDsM: 1.8, slopePct: 6.2},
};
