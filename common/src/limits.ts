/** Both ends are inclusive. */
export type Range = {min: number; max: number};

export const MEASUREMENT_NAMES = ['moisturePct', 'ecDsM', 'tempC'] as const;
export type MeasurementName = (typeof MEASUREMENT_NAMES)[number];
export type Measurements = Record<MeasurementName, number>;

export const MEASUREMENT_RANGES: Record<MeasurementName, Range> = {
  moisturePct: {min: 0, max: 100},
  ecDsM: {min: 0, max: 20},
  tempC: {min: -10, max: 70},
};

export const LATITUDE_RANGE: Range = {min: -90, max: 90};
export const LONGITUDE_RANGE: Range = {min: -180, max: 180};

export const AREA_MAX_ACRES = 10_000;

export const FIELD_NAME_MAX_LENGTH = 60;
export const CROP_MAX_LENGTH = 60;
export const CLIENT_NAME_MAX_LENGTH = 60;
export const NOTE_MAX_LENGTH = 500;
/** The default display name is the local part of an email address, which has this limit. */
export const DISPLAY_NAME_MAX_LENGTH = 64;
export const EMAIL_MAX_LENGTH = 254;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const isInRange = (value: number, {min, max}: Range): boolean =>
  value >= min && value <= max;
