import type {TrendPoint} from '@bhunadi/mobile/src/model/reading/Reading';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';

type TrendRow = Omit<TrendPoint, 'riskScores'> & {riskScores: string | null};

/** About one point per 6 dp of a chart on the narrowest phone. */
const MAX_POINT_COUNT = 40;

const FIELD_READINGS =
  'readings WHERE owner_id = :ownerId AND field_id = :fieldId';

const POINT_COLUMNS = `
  captured_at AS capturedAt, moisture_pct AS moisturePct, ec_ds_m AS ecDsM, temp_c AS tempC,
  risk_scores_json AS riskScores`;

const ALL_POINTS_SQL = `
  SELECT ${POINT_COLUMNS} FROM ${FIELD_READINGS} ORDER BY captured_at, id`;

/** Each point costs at most two index seeks, whatever the number of readings. */
const SAMPLED_POINTS_SQL = `
  WITH intervals AS (
    SELECT value ->> 0 AS start_time, value ->> 1 AS end_time FROM json_each(:intervals))
  SELECT ${POINT_COLUMNS} FROM readings WHERE rowid IN (
    SELECT (SELECT rowid FROM ${FIELD_READINGS} ORDER BY captured_at, id LIMIT 1)
    UNION ALL
    SELECT (SELECT rowid FROM ${FIELD_READINGS} ORDER BY captured_at DESC, id DESC LIMIT 1)
    UNION ALL
    SELECT coalesce(
      (SELECT rowid FROM ${FIELD_READINGS} AND captured_at BETWEEN start_time AND end_time
       AND highest_risk_score IS NOT NULL ORDER BY captured_at DESC, id DESC LIMIT 1),
      (SELECT rowid FROM ${FIELD_READINGS} AND captured_at BETWEEN start_time AND end_time
       ORDER BY captured_at DESC, id DESC LIMIT 1))
    FROM intervals)
  ORDER BY captured_at, id`;

const splitTimeRange = (
  startTime: string,
  endTime: string,
  intervalCount: number,
): [string, string][] => {
  const startMs = Date.parse(startTime);
  const intervalMs = (Date.parse(endTime) - startMs) / intervalCount;
  const boundaries = Array.from({length: intervalCount + 1}, (_, index) =>
    new Date(startMs + Math.round(index * intervalMs)).toISOString(),
  );
  return boundaries
    .slice(1)
    .map((boundary, index) => [boundaries[index], boundary]);
};

/**
 * Lists a field's readings, oldest first. Above MAX_POINT_COUNT it lists a sample: the first,
 * the last, and the newest of each equal time interval, preferring one with a diagnosis.
 */
export const listTrendPoints = async (
  database: AccountDatabase,
  fieldId: string,
): Promise<TrendPoint[]> => {
  // This query has a row only if the field has more than MAX_POINT_COUNT readings.
  const [range] = await database.queryRows<{
    startTime: string;
    endTime: string;
  }>(
    `SELECT (SELECT min(captured_at) FROM ${FIELD_READINGS}) AS startTime,
            (SELECT max(captured_at) FROM ${FIELD_READINGS}) AS endTime
     FROM ${FIELD_READINGS} LIMIT 1 OFFSET ${MAX_POINT_COUNT}`,
    {fieldId},
  );
  const rows = range
    ? await database.queryRows<TrendRow>(SAMPLED_POINTS_SQL, {
        fieldId,
        intervals: JSON.stringify(
          splitTimeRange(range.startTime, range.endTime, MAX_POINT_COUNT - 2),
        ),
      })
    : await database.queryRows<TrendRow>(ALL_POINTS_SQL, {fieldId});

  return rows.map(row => ({
    ...row,
    riskScores: row.riskScores === null ? null : JSON.parse(row.riskScores),
  }));
};
