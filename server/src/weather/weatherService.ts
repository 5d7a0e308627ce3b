import type {Pool} from 'pg';
import type {Logger} from 'pino';

import type {AnalysisRequest} from '@bhunadi/common/src/api/analysisRequest';
import {getCoordinates} from '@bhunadi/common/src/coordinates';
import {coalesceCalls} from '@bhunadi/server/src/weather/coalesceCalls';
import {
  WeatherResponseError,
  type HourlyWeather,
  type WeatherClient,
  type WeatherQuery,
} from '@bhunadi/server/src/weather/weatherClient';
import {
  createSummaryKey,
  findSummary,
  isProviderPaused,
  pauseProvider,
  saveSummary,
  type SummaryKey,
} from '@bhunadi/server/src/weather/weatherRepository';
import {
  EMPTY_SUMMARY,
  getRequiredDates,
  summarizeWeather,
  type WeatherSummary,
} from '@bhunadi/server/src/weather/weatherSummary';

export type WeatherService = {
  /** Describes the field's location at the capture time. A provider failure gives nulls, not an error. */
  getSummary: (request: AnalysisRequest) => Promise<WeatherSummary>;
};

type Dependencies = {pool: Pool; weatherClient: WeatherClient; logger: Logger};

export const createWeatherService = ({
  pool,
  weatherClient,
  logger,
}: Dependencies): WeatherService => {
  // All capture hours of one UTC day have the same query.
  const fetchHours = coalesceCalls(
    async (query: WeatherQuery): Promise<HourlyWeather | null> => {
      if (await isProviderPaused(pool)) {
        return null;
      }
      try {
        return await weatherClient.fetchHourlyWeather(query);
      } catch (error) {
        logger.warn({error}, 'Weather request failed');
        if (error instanceof WeatherResponseError && error.retryAfterSeconds) {
          await pauseProvider(pool, error.retryAfterSeconds);
        }
        return null;
      }
    },
  );

  const loadSummary = coalesceCalls(
    async (key: SummaryKey): Promise<WeatherSummary> => {
      const cachedSummary = await findSummary(pool, key);
      if (cachedSummary) {
        return cachedSummary;
      }
      const {cell, captureHourMs} = key;
      const hours = await fetchHours({
        cell,
        ...getRequiredDates(captureHourMs),
      });
      if (!hours) {
        return EMPTY_SUMMARY;
      }
      const summary = summarizeWeather(hours, captureHourMs);
      if (summary.weather && summary.climate) {
        await saveSummary(pool, key, summary);
      } else {
        logger.warn('Weather data lacks a required hour');
      }
      return summary;
    },
  );

  return {
    getSummary: async ({field, reading}) => {
      const coordinates = getCoordinates(field);
      return coordinates
        ? loadSummary(createSummaryKey(coordinates, reading.capturedAt))
        : EMPTY_SUMMARY;
    },
  };
};
