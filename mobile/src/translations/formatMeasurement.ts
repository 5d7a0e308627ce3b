import type {TFunction} from 'i18next';

import type {MeasurementName} from '@bhunadi/common/src/limits';
import {roundToDecimals} from '@bhunadi/common/src/rounding';

export const MEASUREMENT_UNITS: Record<MeasurementName, string> = {
  moisturePct: '%',
  ecDsM: 'dS/m',
  tempC: '°C',
};

const DECIMAL_COUNTS: Record<MeasurementName, number> = {
  moisturePct: 1,
  ecDsM: 2,
  tempC: 1,
};

export const roundMeasurement = (
  name: MeasurementName,
  value: number,
): number => roundToDecimals(value, DECIMAL_COUNTS[name]);

export const formatMeasurementValue = (
  name: MeasurementName,
  value: number,
): string => roundMeasurement(name, value).toFixed(DECIMAL_COUNTS[name]);

/** A no-break space joins the value and its unit. */
export const formatMeasurement = (
  name: MeasurementName,
  value: number,
): string =>
  `${formatMeasurementValue(name, value)}\u00A0${MEASUREMENT_UNITS[name]}`;

/** ECe is an estimate, so it has one decimal fewer than the measured EC. */
export const formatEce = (eceDsM: number): string =>
  `${eceDsM.toFixed(1)}\u00A0${MEASUREMENT_UNITS.ecDsM}`;

export const formatMeasurementLabel = (
  name: MeasurementName,
  t: TFunction,
): string => `${t(`measurements.${name}`)}, ${MEASUREMENT_UNITS[name]}`;
