import * as v from 'valibot';

import {numberSchema} from '@bhunadi/common/src/api/primitives';
import {DAY_MS, formatUtcDate} from '@bhunadi/server/src/time';
import {
  WeatherResponseError,
  type HourlyWeather,
  type WeatherClient,
  type WeatherQuery,
} from '@bhunadi/server/src/weather/weatherClient';

type OpenMeteoConfig = {
  forecastUrl: string;
  archiveUrl: string;
  apiKey?: string;
};

const TIMEOUT_MS = 5000;

/** Open-Meteo answers a date outside these limits with a 400. */
const FORECAST_PAST_DAYS = 92;
const FORECAST_FUTURE_DAYS = 15;
const ARCHIVE_START_DATE = '1940-01-01';

/** A 429 for too many concurrent requests has no Retry-After. */
const DEFAULT_RETRY_AFTER_SECONDS = 5;
const MAX_RETRY_AFTER_SECONDS = 24 * 60 * 60;

const HOURLY_VARIABLES =
  'temperature_2m,relative_humidity_2m,precipitation,et0_fao_evapotranspiration';

/** A value that is not a finite number counts as missing. */
const seriesSchema = v.array(v.fallback(v.nullable(numberSchema), null));

const responseSchema = v.object({
  utc_offset_seconds: v.optional(v.literal(0)),
  hourly: v.object({
    time: v.array(v.string()),
    temperature_2m: seriesSchema,
    relative_humidity_2m: seriesSchema,
    precipitation: seriesSchema,
    et0_fao_evapotranspiration: seriesSchema,
  }),
});

const parseHourlyWeather = (body: unknown): HourlyWeather => {
  const {hourly} = v.parse(responseSchema, body);
  return new Map(
    hourly.time.map((time, index) => [
      // Without the Z, Date.parse would use the server's time zone.
      Date.parse(`${time}Z`),
      {
        airTempC: hourly.temperature_2m[index] ?? null,
        humidityPct: hourly.relative_humidity_2m[index] ?? null,
        rainMm: hourly.precipitation[index] ?? null,
        et0Mm: hourly.et0_fao_evapotranspiration[index] ?? null,
      },
    ]),
  );
};

const getRetryAfterSeconds = ({status, headers}: Response): number | null => {
  if (status !== 429) {
    return null;
  }
  const seconds = Number(headers.get('Retry-After'));
  return seconds > 0
    ? Math.min(seconds, MAX_RETRY_AFTER_SECONDS)
    : DEFAULT_RETRY_AFTER_SECONDS;
};

/** Returns null if neither endpoint covers the dates. */
const selectEndpoint = (
  {forecastUrl, archiveUrl}: OpenMeteoConfig,
  {startDate, endDate}: WeatherQuery,
): string | null => {
  const forecastStartDate = formatUtcDate(
    Date.now() - FORECAST_PAST_DAYS * DAY_MS,
  );
  const forecastEndDate = formatUtcDate(
    Date.now() + FORECAST_FUTURE_DAYS * DAY_MS,
  );
  if (startDate < ARCHIVE_START_DATE || endDate > forecastEndDate) {
    return null;
  }
  return startDate < forecastStartDate ? archiveUrl : forecastUrl;
};

export const createOpenMeteoClient = (
  config: OpenMeteoConfig,
): WeatherClient => ({
  fetchHourlyWeather: async query => {
    const endpoint = selectEndpoint(config, query);
    if (!endpoint) {
      return new Map();
    }
    const parameters = new URLSearchParams({
      latitude: String(query.cell.lat),
      longitude: String(query.cell.lon),
      start_date: query.startDate,
      end_date: query.endDate,
      hourly: HOURLY_VARIABLES,
      timezone: 'GMT',
    });
    const response = await fetch(`${endpoint}?${parameters}`, {
      headers: config.apiKey ? {'X-Api-Key': config.apiKey} : {},
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new WeatherResponseError(
        response.status,
        getRetryAfterSeconds(response),
      );
    }
    return parseHourlyWeather(await response.json());
  },
});
