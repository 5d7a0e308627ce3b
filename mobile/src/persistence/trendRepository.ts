import type {TrendPoint} from '@bhunadi/mobile/src/model/reading/Reading';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';

type TimeRange = {startTime: string; endTime: string};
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

const INTERVAL_READINGS = `${FIELD_READINGS} AND captured_at BETWEEN value ->> 0 AND value ->> 1`;

/** Each point costs at most two index seeks, whatever the number of readings. */
const SAMPLED_POINTS_SQL = `
  SELECT ${POINT_COLUMNS} FROM readings WHERE rowid IN (
    SELECT coalesce(
      (SELECT rowid FROM ${INTERVAL_READINGS} AND highest_risk_score IS NOT NULL
       ORDER BY captured_at DESC LIMIT 1),
      (SELECT rowid FROM ${INTERVAL_READINGS} ORDER BY captured_at DESC LIMIT 1))
    FROM json_each(:intervals))
  ORDER BY captured_at, id`;

/** Returns equal [start, end] intervals, plus one of zero length for the reading at each end. */
const listSampleIntervals = ({startTime, endTime}: TimeRange): string[][] => {
  const intervalCount = MAX_POINT_COUNT - 2;
  const startMs = Date.parse(startTime);
  const intervalMs = (Date.parse(endTime) - startMs) / intervalCount;
  const boundaries = Array.from({length: intervalCount + 1}, (_, index) =>
    new Date(startMs + Math.round(index * intervalMs)).toISOString(),
  );
  return [
    [startTime, startTime],
    ...boundaries.slice(1).map((end, index) => [boundaries[index], end]),
    [endTime, endTime],
  ];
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
  const [range] = await database.queryRows<TimeRange>(
    `SELECT (SELECT min(captured_at) FROM ${FIELD_READINGS}) AS startTime,
            (SELECT max(captured_at) FROM ${FIELD_READINGS}) AS endTime
     FROM ${FIELD_READINGS} LIMIT 1 OFFSET ${MAX_POINT_COUNT}`,
    {fieldId},
  );
  const rows = range
    ? await database.queryRows<TrendRow>(SAMPLED_POINTS_SQL, {
        fieldId,
        intervals: JSON.stringify(listSampleIntervals(range)),
      })
    : await database.queryRows<TrendRow>(ALL_POINTS_SQL, {fieldId});

  return rows.map(row => ({
    ...row,
    riskScores: row.riskScores === null ? null : JSON.parse(row.riskScores),
  }));
};
