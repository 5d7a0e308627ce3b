import type {Coordinates} from '@bhunadi/common/src/coordinates';
import {roundToDecimals} from '@bhunadi/common/src/rounding';
import type {Queryable} from '@bhunadi/server/src/database/pool';
import {floorToHour} from '@bhunadi/server/src/time';
import type {WeatherSummary} from '@bhunadi/server/src/weather/weatherSummary';

export type SummaryKey = {cell: Coordinates; captureHourMs: number};

/** Short enough that a later re-run gets the revised rain forecast. */
const SUMMARY_LIFETIME_HOURS = 3;

/** A cell is 0.1 degrees wide, about 11 km, so it does not identify a field. */
export const createSummaryKey = (
  {lat, lon}: Coordinates,
  capturedAt: string,
): SummaryKey => ({
  cell: {lat: roundToDecimals(lat, 1), lon: roundToDecimals(lon, 1)},
  captureHourMs: floorToHour(Date.parse(capturedAt)),
});

const listKeyValues = ({cell, captureHourMs}: SummaryKey): unknown[] => [
  cell.lat,
  cell.lon,
  new Date(captureHourMs).toISOString(),
];

export const findSummary = async (
  database: Queryable,
  key: SummaryKey,
): Promise<WeatherSummary | null> => {
  const {rows} = await database.query<{summary: WeatherSummary}>({
    name: 'findSummary',
    text: `SELECT summary FROM weather_summaries
           WHERE lat = $1 AND lon = $2 AND capture_hour = $3 AND expires_at > now()`,
    values: listKeyValues(key),
  });
  return rows[0]?.summary ?? null;
};

export const saveSummary = async (
  database: Queryable,
  key: SummaryKey,
  summary: WeatherSummary,
): Promise<void> => {
  await database.query(
    `INSERT INTO weather_summaries (lat, lon, capture_hour, summary, expires_at)
     VALUES ($1, $2, $3, $4, now() + make_interval(hours => $5))
     ON CONFLICT (lat, lon, capture_hour) DO UPDATE
     SET summary = excluded.summary, expires_at = excluded.expires_at`,
    [...listKeyValues(key), summary, SUMMARY_LIFETIME_HOURS],
  );
};

export const pauseProvider = async (
  database: Queryable,
  durationSeconds: number,
): Promise<void> => {
  await database.query(
    'INSERT INTO weather_pauses (expires_at) VALUES (now() + make_interval(secs => $1))',
    [durationSeconds],
  );
};

export const isProviderPaused = async (
  database: Queryable,
): Promise<boolean> => {
  const {rowCount} = await database.query(
    'SELECT FROM weather_pauses WHERE expires_at > now() LIMIT 1',
  );
  return rowCount === 1;
};
