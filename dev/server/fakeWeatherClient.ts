import type {AnalysisRequest} from '@bhunadi/common/src/api/analysisRequest';
import {
  getCoordinates,
  type Coordinates,
} from '@bhunadi/common/src/coordinates';
import {roundToDecimals} from '@bhunadi/common/src/rounding';
import {getNoise} from '@bhunadi/dev/server/noise';
import {DAY_MS, HOUR_MS, HOURS_PER_DAY} from '@bhunadi/server/src/time';
import type {
  HourlyWeather,
  WeatherClient,
  WeatherHour,
  WeatherQuery,
} from '@bhunadi/server/src/weather/weatherClient';
import {createSummaryKey} from '@bhunadi/server/src/weather/weatherRepository';
import {
  EMPTY_SUMMARY,
  getRequiredDates,
  summarizeWeather,
  type WeatherSummary,
} from '@bhunadi/server/src/weather/weatherSummary';

// Synthetic monthly values, January first. They resemble India's seasons and are not measurements.
const TEMPERATURE_ANOMALIES = [
  -1.2, -0.8, -0.1, 0.6, 1, 0.9, 0.5, 0.4, 0.4, 0.1, -0.5, -1,
];
const SOUTHWEST_MONSOON_RAIN_DAYS = [1, 1, 1, 1, 3, 12, 19, 17, 11, 4, 1, 1];
const NORTHEAST_MONSOON_RAIN_DAYS = [2, 1, 1, 2, 4, 4, 5, 7, 8, 14, 17, 10];

const SHOWER_UTC_HOURS = [10, 11, 12];
const WARMEST_UTC_HOUR = 9;

const getRainProbability = (
  {lat, lon}: Coordinates,
  timeMs: number,
): number => {
  const isSoutheast = lat < 15 && lon > 78;
  const isDesert = lat > 23 && lon < 74;
  const rainDays = isSoutheast
    ? NORTHEAST_MONSOON_RAIN_DAYS
    : SOUTHWEST_MONSOON_RAIN_DAYS;
  return (
    (rainDays[new Date(timeMs).getUTCMonth()] / 30) * (isDesert ? 0.35 : 1)
  );
};

/** The seasonal amplitude grows from south to north. */
export const getMeanAirTempC = ({lat}: Coordinates, timeMs: number): number => {
  const date = new Date(timeMs - 15 * DAY_MS);
  const previousAnomaly = TEMPERATURE_ANOMALIES[date.getUTCMonth()];
  const nextAnomaly = TEMPERATURE_ANOMALIES[(date.getUTCMonth() + 1) % 12];
  const anomaly =
    previousAnomaly +
    ((nextAnomaly - previousAnomaly) * date.getUTCDate()) / 31;
  const northFraction = Math.min(Math.max((lat - 10) / 20, 0), 1);
  return 27.5 - 3.5 * northFraction + (2 + 7 * northFraction) * anomaly;
};

const createDay = (cell: Coordinates, dayMs: number): WeatherHour[] => {
  const getDayNoise = (name: string): number =>
    getNoise(name, cell.lat, cell.lon, dayMs);
  const rainProbability = getRainProbability(cell, dayMs);
  const isRainy = getDayNoise('rain') < rainProbability;
  const showerMmPerHour = isRainy ? 1 + 8 * getDayNoise('intensity') : 0;
  const meanTempC =
    getMeanAirTempC(cell, dayMs) + 3 * (getDayNoise('temperature') - 0.5);
  const meanHumidityPct = 50 + 35 * rainProbability + (isRainy ? 12 : 0);
  const peakEt0Mm = meanTempC * (isRainy ? 0.014 : 0.024);

  return Array.from({length: HOURS_PER_DAY}, (_, hour) => {
    const diurnalFactor = Math.cos(
      (2 * Math.PI * (hour - WARMEST_UTC_HOUR)) / HOURS_PER_DAY,
    );
    return {
      airTempC: roundToDecimals(meanTempC + 6 * diurnalFactor, 1),
      humidityPct: Math.round(meanHumidityPct - 15 * diurnalFactor),
      rainMm: SHOWER_UTC_HOURS.includes(hour) ? showerMmPerHour : 0,
      et0Mm: peakEt0Mm * Math.max(diurnalFactor, 0),
    };
  });
};

const createHourlyWeather = ({
  cell,
  startDate,
  endDate,
}: WeatherQuery): HourlyWeather => {
  const hours: HourlyWeather = new Map();
  const endMs = Date.parse(endDate);
  for (let dayMs = Date.parse(startDate); dayMs <= endMs; dayMs += DAY_MS) {
    createDay(cell, dayMs).forEach((values, hour) =>
      hours.set(dayMs + hour * HOUR_MS, values),
    );
  }
  return hours;
};

export const fakeWeatherClient: WeatherClient = {
  fetchHourlyWeather: async query => createHourlyWeather(query),
};

/** Returns the summary that a server with fakeWeatherClient calculates for the request. */
export const getFakeWeatherSummary = ({
  field,
  reading,
}: AnalysisRequest): WeatherSummary => {
  const coordinates = getCoordinates(field);
  if (!coordinates) {
    return EMPTY_SUMMARY;
  }
  const {cell, captureHourMs} = createSummaryKey(
    coordinates,
    reading.capturedAt,
  );
  return summarizeWeather(
    createHourlyWeather({cell, ...getRequiredDates(captureHourMs)}),
    captureHourMs,
  );
};
