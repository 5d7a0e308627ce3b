export const HOURS_PER_DAY = 24;
export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = HOURS_PER_DAY * HOUR_MS;

export const floorToHour = (timeMs: number): number =>
  Math.floor(timeMs / HOUR_MS) * HOUR_MS;

export const formatUtcDate = (timeMs: number): string =>
  new Date(timeMs).toISOString().slice(0, 'YYYY-MM-DD'.length);
