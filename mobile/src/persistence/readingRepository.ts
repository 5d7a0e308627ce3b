import type {Field} from '@bhunadi/mobile/src/model/field/Field';
import type {
  Reading,
  ReadingCursor,
  ReadingFilter,
  ReadingInput,
  ReadingListItem,
  ReadingSummary,
} from '@bhunadi/mobile/src/model/reading/Reading';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {createPage, type Page} from '@bhunadi/mobile/src/persistence/Page';
import {buildReadingSelection} from '@bhunadi/mobile/src/persistence/readingFilterSql';

/** The status is derived from the analysis request and the diagnosis, so it cannot contradict them. */
const SUMMARY_COLUMNS = `
  readings.id AS id, field_id AS fieldId, device_id AS deviceId,
  moisture_pct AS moisturePct, ec_ds_m AS ecDsM, temp_c AS tempC, sample_count AS sampleCount,
  readings.lat AS lat, readings.lon AS lon, note, captured_at AS capturedAt,
  coalesce(requests.status, iif(diagnosis_id IS NULL, 'saved', 'analysed')) AS status,
  requests.error_code AS errorMessage, requests.language AS requestedLanguage,
  diagnosis_id AS diagnosisId, highest_risk_score AS highestRiskScore`;

const REQUEST_JOIN = `
  LEFT JOIN analysis_requests AS requests
    ON requests.owner_id = :ownerId AND requests.reading_id = readings.id`;

export const getReading = async (
  database: AccountDatabase,
  readingId: string,
): Promise<ReadingSummary | null> => {
  const [reading] = await database.queryRows<ReadingSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM readings ${REQUEST_JOIN}
     WHERE readings.owner_id = :ownerId AND readings.id = :readingId`,
    {readingId},
  );
  return reading ?? null;
};

/** Lists the newest first. */
export const listReadings = async (
  database: AccountDatabase,
  filter: ReadingFilter,
  cursor: ReadingCursor | null,
  pageSize: number,
): Promise<Page<ReadingListItem, ReadingCursor>> => {
  const {table, condition, parameters} = buildReadingSelection(filter, cursor);
  const rows = await database.queryRows<
    ReadingSummary & Pick<Field, 'name' | 'crop' | 'soilType'>
  >(
    `SELECT ${SUMMARY_COLUMNS}, name, crop, soil_type AS soilType
     FROM ${table}
     JOIN fields ON fields.owner_id = :ownerId AND fields.id = field_id ${REQUEST_JOIN}
     WHERE ${condition}
     ORDER BY captured_at DESC, readings.id DESC LIMIT :pageSize + 1`,
    {...parameters, pageSize},
  );
  const items = rows.map(({name, crop, soilType, ...reading}) => ({
    ...reading,
    field: {name, crop, soilType},
  }));
  return createPage(items, pageSize, ({capturedAt, id}) => ({capturedAt, id}));
};

export const countMatchingReadings = async (
  database: AccountDatabase,
  filter: ReadingFilter,
): Promise<number> => {
  const {table, condition, parameters} = buildReadingSelection(filter, null);
  const [{rowCount}] = await database.queryRows<{rowCount: number}>(
    `SELECT count(*) AS rowCount FROM ${table} WHERE ${condition}`,
    parameters,
  );
  return rowCount;
};

/** The server stores a reading only together with a diagnosis. */
export const countLocalOnlyReadings = async (
  database: AccountDatabase,
): Promise<number> => {
  const [{rowCount}] = await database.queryRows<{rowCount: number}>(
    `SELECT count(*) AS rowCount FROM readings
     WHERE owner_id = :ownerId AND diagnosis_id IS NULL`,
  );
  return rowCount;
};

/** Does nothing if `reading.id` is already stored. */
export const insertReadingRow = async (
  database: AccountDatabase,
  reading: ReadingInput & Pick<Reading, 'id' | 'capturedAt'>,
): Promise<void> => {
  await database.runStatement(
    `INSERT INTO readings (
       owner_id, id, field_id, device_id, moisture_pct, ec_ds_m, temp_c, sample_count,
       lat, lon, note, captured_at)
     VALUES (
       :ownerId, :id, :fieldId, :deviceId, :moisturePct, :ecDsM, :tempC, :sampleCount,
       :lat, :lon, :note, :capturedAt)
     ON CONFLICT DO NOTHING`,
    reading,
  );
};

/** Cascades to the reading's diagnoses and analysis request. */
export const deleteReadingRow = async (
  database: AccountDatabase,
  readingId: string,
): Promise<void> => {
  await database.runStatement(
    'DELETE FROM readings WHERE owner_id = :ownerId AND id = :readingId',
    {readingId},
  );
};
