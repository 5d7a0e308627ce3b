type SoilLayer = {
  moisturePct: number;
  /** The moisture that irrigation restores; field capacity for an upland crop. */
  upperLimitPct: number;
  /** The moisture at which no water is available; the wilting point for an upland crop. */
  lowerLimitPct: number;
  depthM: number;
  depletionFraction: number;
};

/** TAW, RAW and Dr in the notation of FAO-56. */
export type WaterBalance = {
  totalAvailableMm: number;
  readilyAvailableMm: number;
  depletionMm: number;
};

/** 1% by volume in a layer 1 m deep. */
const WATER_MM_PER_PCT_M = 10;

export const getWaterBalance = ({
  moisturePct,
  upperLimitPct,
  lowerLimitPct,
  depthM,
  depletionFraction,
}: SoilLayer): WaterBalance => {
  const mmPerPct = WATER_MM_PER_PCT_M * depthM;
  const totalAvailableMm = (upperLimitPct - lowerLimitPct) * mmPerPct;
  const deficitMm = Math.max(upperLimitPct - moisturePct, 0) * mmPerPct;
  return {
    totalAvailableMm,
    readilyAvailableMm: depletionFraction * totalAvailableMm,
    depletionMm: Math.min(deficitMm, totalAvailableMm),
  };
};
