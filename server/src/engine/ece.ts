import type {SoilType} from '@bhunadi/common/src/soilTypes';
import {
  ECE_MIN_MOISTURE_PCT,
  HILHORST_PERMITTIVITY_OFFSET,
  PASTE_SATURATION_PCTS,
  WATER_PERMITTIVITY,
} from '@bhunadi/server/src/engine/parameters/salinity';

const PARTICLE_DENSITY_G_CM3 = 2.65;

/** In g/cm³. This and the other regressions on pastePct are those of USDA's ESAP-95. */
const estimateBulkDensity = (pastePct: number): number =>
  1.73 - 0.0067 * pastePct;

/** Topp's polynomial. waterContent is a volume fraction. */
const estimateSoilPermittivity = (waterContent: number): number =>
  3.03 +
  9.3 * waterContent +
  146 * waterContent ** 2 -
  76.7 * waterContent ** 3;

const estimateHilhorstPoreEc = (bulkEc: number, waterContent: number): number =>
  (WATER_PERMITTIVITY * bulkEc) /
  (estimateSoilPermittivity(waterContent) - HILHORST_PERMITTIVITY_OFFSET);

/** Solves the dual-pathway model of Rhoades et al. 1989, a quadratic in pore-water EC. */
const estimateRhoadesPoreEc = (
  bulkEc: number,
  waterContent: number,
  pastePct: number,
): number => {
  const solidContent = estimateBulkDensity(pastePct) / PARTICLE_DENSITY_G_CM3;
  const solidEc = 0.019 * pastePct - 0.434;
  const immobileWater = 0.639 * waterContent + 0.011;
  const mobileWater = waterContent - immobileWater;

  const a = solidContent * mobileWater;
  const b =
    ((solidContent + immobileWater) ** 2 + mobileWater * immobileWater) *
      solidEc -
    solidContent * bulkEc;
  const c = -immobileWater * solidEc * bulkEc;
  return (-b + Math.sqrt(b ** 2 - 4 * a * c)) / (2 * a);
};

/**
 * Converts bulk EC to saturated-paste EC (ECe), both in dS/m, as the mean of two models.
 * A moisturePct below ECE_MIN_MOISTURE_PCT is raised to it.
 */
export const estimateEce = (
  bulkEc: number,
  moisturePct: number,
  soilType: SoilType,
): number => {
  const waterContent = Math.max(moisturePct, ECE_MIN_MOISTURE_PCT) / 100;
  const pastePct = PASTE_SATURATION_PCTS[soilType];
  const pasteWaterContent = (estimateBulkDensity(pastePct) * pastePct) / 100;
  const poreEc =
    (estimateHilhorstPoreEc(bulkEc, waterContent) +
      estimateRhoadesPoreEc(bulkEc, waterContent, pastePct)) /
    2;
  return (poreEc * waterContent) / pasteWaterContent;
};
