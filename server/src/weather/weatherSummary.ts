import type {Climate, Weather} from '@bhunadi/common/src/api/analysisResult';
import {roundToDecimals} from '@bhunadi/common/src/rounding';
import {formatUtcDate, HOUR_MS, HOURS_PER_DAY} from '@bhunadi/server/src/time';
import type {
  HourlyWeather,
  WeatherHour,
  WeatherQuery,
} from '@bhunadi/server/src/weather/weatherClient';

export type WeatherSummary = {weather: Weather | null; climate: Climate | null};

export const EMPTY_SUMMARY: WeatherSummary = {weather: null, climate: null};

const PAST_RAIN_HOURS = 7 * HOURS_PER_DAY;
const FORECAST_HOURS = 3 * HOURS_PER_DAY;
const CLIMATE_HOURS = 30 * HOURS_PER_DAY;
const DEGREE_DAY_BASE_C = 10;

/** Keeps the aridity index finite in a month without evaporation. */
const MIN_ET0_MM = 1;

/** A missing value becomes NaN, which propagates to every result that depends on it. */
const listValues = (
  hours: HourlyWeather,
  variable: keyof WeatherHour,
  lastHourMs: number,
  hourCount: number,
): number[] =>
  Array.from(
    {length: hourCount},
    (_, index) => hours.get(lastHourMs - index * HOUR_MS)?.[variable] ?? NaN,
  );

const sumValues = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);

const isComplete = (parameters: Weather | Climate): boolean =>
  Object.values(parameters).every(Number.isFinite);

const calculateWeather = (
  hours: HourlyWeather,
  captureHourMs: number,
): Weather => {
  const forecastEndMs = captureHourMs + FORECAST_HOURS * HOUR_MS;
  const pastRain = listValues(hours, 'rainMm', captureHourMs, PAST_RAIN_HOURS);
  const forecastRain = listValues(
    hours,
    'rainMm',
    forecastEndMs,
    FORECAST_HOURS,
  );
  return {
    airTempC: hours.get(captureHourMs)?.airTempC ?? NaN,
    humidityPct: hours.get(captureHourMs)?.humidityPct ?? NaN,
    rain7dMm: roundToDecimals(sumValues(pastRain), 1),
    forecastRain3dMm: roundToDecimals(sumValues(forecastRain), 1),
  };
};

const calculateClimate = (
  hours: HourlyWeather,
  captureHourMs: number,
): Climate => {
  const listMonthValues = (variable: keyof WeatherHour): number[] =>
    listValues(hours, variable, captureHourMs, CLIMATE_HOURS);
  const degreeHours = sumValues(
    listMonthValues('airTempC').map(tempC =>
      Math.max(tempC - DEGREE_DAY_BASE_C, 0),
    ),
  );
  const rainMm = sumValues(listMonthValues('rainMm'));
  const et0Mm = Math.max(sumValues(listMonthValues('et0Mm')), MIN_ET0_MM);
  return {
    degreeDays30d: roundToDecimals(degreeHours / HOURS_PER_DAY, 1),
    aridityIndex30d: roundToDecimals(rainMm / et0Mm, 2),
  };
};

export const getRequiredDates = (
  captureHourMs: number,
): Omit<WeatherQuery, 'cell'> => ({
  startDate: formatUtcDate(captureHourMs - CLIMATE_HOURS * HOUR_MS),
  endDate: formatUtcDate(captureHourMs + FORECAST_HOURS * HOUR_MS),
});

/** A gap that affects only the climate leaves the weather usable. */
export const summarizeWeather = (
  hours: HourlyWeather,
  captureHourMs: number,
): WeatherSummary => {
  const weather = calculateWeather(hours, captureHourMs);
  if (!isComplete(weather)) {
    return EMPTY_SUMMARY;
  }
  const climate = calculateClimate(hours, captureHourMs);
  return {weather, climate: isComplete(climate) ? climate : null};
};
