import {DISEASES} from '@bhunadi/common/src/diagnosis';
import type {TrendPoint} from '@bhunadi/mobile/src/model/reading/Reading';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';

type TimeRange = {startTime: string; endTime: string};
type TrendRow = Omit<TrendPoint, 'riskScores'> & {riskScores: string | null};

const RECENT_READING_COUNT = 40;
/** About one point per 7 dp of a chart on the narrowest phone. */
const INTERVAL_COUNT = 30;

const FIELD_READINGS =
  'readings WHERE owner_id = :ownerId AND field_id = :fieldId';
const INTERVAL_READINGS = `${FIELD_READINGS} AND captured_at BETWEEN value ->> 0 AND value ->> 1`;

/** Each expression has an index, so its minimum and maximum cost one seek each. */
const AXIS_EXPRESSIONS = [
  'captured_at',
  'moisture_pct',
  'ec_ds_m',
  'temp_c',
  ...DISEASES.map(disease => `risk_scores_json ->> '${disease}'`),
];

const EXTREME_ROW_IDS = AXIS_EXPRESSIONS.flatMap(expression =>
  ['ASC', 'DESC'].map(
    direction => `
    SELECT (SELECT rowid FROM ${FIELD_READINGS} AND ${expression} IS NOT NULL
            ORDER BY ${expression} ${direction} LIMIT 1)`,
  ),
).join(' UNION ALL ');

const POINTS_SQL = `
  SELECT captured_at AS capturedAt, moisture_pct AS moisturePct, ec_ds_m AS ecDsM, temp_c AS tempC,
         risk_scores_json AS riskScores
  FROM readings WHERE rowid IN (
    SELECT * FROM (SELECT rowid FROM ${FIELD_READINGS} ORDER BY captured_at DESC LIMIT ${RECENT_READING_COUNT})
    UNION ALL ${EXTREME_ROW_IDS}
    UNION ALL
    SELECT coalesce(
      (SELECT rowid FROM ${INTERVAL_READINGS} AND highest_risk_score IS NOT NULL
       ORDER BY captured_at DESC LIMIT 1),
      (SELECT rowid FROM ${INTERVAL_READINGS} ORDER BY captured_at DESC LIMIT 1))
    FROM json_each(:intervals))
  ORDER BY captured_at, id`;

/** Returns equal [start, end] intervals. */
const listSampleIntervals = ({startTime, endTime}: TimeRange): string[][] => {
  const startMs = Date.parse(startTime);
  const intervalMs = (Date.parse(endTime) - startMs) / INTERVAL_COUNT;
  const boundaries = Array.from({length: INTERVAL_COUNT + 1}, (_, index) =>
    new Date(startMs + Math.round(index * intervalMs)).toISOString(),
  );
  return boundaries.slice(1).map((end, index) => [boundaries[index], end]);
};

/**
 * Lists a bounded number of a field's readings, oldest first: the recent ones, those with the minimum
 * or maximum of a series, and the newest of each equal time interval, preferring one with a diagnosis.
 */
export const listTrendPoints = async (
  database: AccountDatabase,
  fieldId: string,
): Promise<TrendPoint[]> => {
  const [range] = await database.queryRows<TimeRange>(
    `SELECT (SELECT min(captured_at) FROM ${FIELD_READINGS}) AS startTime,
            (SELECT max(captured_at) FROM ${FIELD_READINGS}) AS endTime
     FROM ${FIELD_READINGS} LIMIT 1`,
    {fieldId},
  );
  if (!range) {
    return [];
  }
  const rows = await database.queryRows<TrendRow>(POINTS_SQL, {
    fieldId,
    intervals: JSON.stringify(listSampleIntervals(range)),
  });
  return rows.map(row => ({
    ...row,
    riskScores: row.riskScores === null ? null : JSON.parse(row.riskScores),
  }));
};
