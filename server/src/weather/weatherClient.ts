import type {Coordinates} from '@bhunadi/common/src/coordinates';

/** The dates are YYYY-MM-DD in UTC, both inclusive. */
export type WeatherQuery = {
  cell: Coordinates;
  startDate: string;
  endDate: string;
};

/** rainMm and et0Mm are totals of the hour that ends at the timestamp. */
export type WeatherHour = {
  airTempC: number | null;
  humidityPct: number | null;
  rainMm: number | null;
  et0Mm: number | null;
};

/** Keyed by Unix time in milliseconds. */
export type HourlyWeather = Map<number, WeatherHour>;

export type WeatherClient = {
  fetchHourlyWeather: (query: WeatherQuery) => Promise<HourlyWeather>;
};

export class WeatherResponseError extends Error {
  readonly name = 'WeatherResponseError';
  readonly responseCode: number;
  /** Set when the provider asks for a pause. */
  readonly retryAfterSeconds: number | null;

  constructor(responseCode: number, retryAfterSeconds: number | null) {
    super(`The weather provider responded with status ${responseCode}`);
    this.responseCode = responseCode;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
