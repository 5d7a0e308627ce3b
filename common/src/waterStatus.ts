import type {CropId} from '@bhunadi/common/src/crops';
import {getDepletionFraction, isPaddy} from '@bhunadi/common/src/cropWater';
import {roundToDecimals} from '@bhunadi/common/src/rounding';
import {SOIL_WATER_LIMITS, type SoilType} from '@bhunadi/common/src/soilTypes';

export type WaterStatus = 'dry' | 'adequate' | 'wet' | 'waterlogged';

/** The moisture interval [minPct, maxPct) of one status. */
export type WaterBand = {status: WaterStatus; minPct: number; maxPct: number};

/** Fractions of the interval from field capacity to saturation at which each status starts. */
export const WET_EXCESS_FRACTION = 0.25;
export const WATERLOGGED_EXCESS_FRACTION = 0.7;

const createBand = (
  status: WaterStatus,
  minPct: number,
  maxPct: number,
): WaterBand => ({
  status,
  minPct: roundToDecimals(minPct, 1),
  maxPct: roundToDecimals(maxPct, 1),
});

/** Returns contiguous bands from 0% to saturation. Flooding is normal for paddy, which has only two. */
export const getWaterBands = (
  soilType: SoilType,
  cropId: CropId | null,
): WaterBand[] => {
  const {wiltingPointPct, fieldCapacityPct, saturationPct} =
    SOIL_WATER_LIMITS[soilType];
  const depletionFraction = getDepletionFraction(cropId);

  if (isPaddy(cropId)) {
    const stressPct = saturationPct * (1 - depletionFraction);
    return [
      createBand('dry', 0, stressPct),
      createBand('adequate', stressPct, saturationPct),
    ];
  }

  const stressPct =
    fieldCapacityPct - depletionFraction * (fieldCapacityPct - wiltingPointPct);
  const drainablePct = saturationPct - fieldCapacityPct;
  const wetPct = fieldCapacityPct + WET_EXCESS_FRACTION * drainablePct;
  const waterloggedPct =
    fieldCapacityPct + WATERLOGGED_EXCESS_FRACTION * drainablePct;
  return [
    createBand('dry', 0, stressPct),
    createBand('adequate', stressPct, wetPct),
    createBand('wet', wetPct, waterloggedPct),
    createBand('waterlogged', waterloggedPct, saturationPct),
  ];
};

/** A moisturePct above saturation has the status of the last band. */
export const getWaterStatus = (
  moisturePct: number,
  soilType: SoilType,
  cropId: CropId | null,
): WaterStatus => {
  const bands = getWaterBands(soilType, cropId);
  const band =
    bands.find(({maxPct}) => moisturePct < maxPct) ?? bands[bands.length - 1];
  return band.status;
};
