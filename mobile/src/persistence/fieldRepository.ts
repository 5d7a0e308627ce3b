import type {StateId} from '@bhunadi/common/src/states';
import type {
  Field,
  FieldSuggestions,
  FieldSummary,
} from '@bhunadi/mobile/src/model/field/Field';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';

type SoilTestColumn = {soilTest: string | null};
type FieldRow<Parsed extends Field> = Omit<Parsed, 'soilTest'> & SoilTestColumn;

const FIELD_COLUMNS = `
  id, owner_id AS ownerId, name, crop, area_acres AS areaAcres, lat, lon,
  client_name AS clientName, soil_type AS soilType, state_id AS stateId,
  soil_test_json AS soilTest, created_at AS createdAt, updated_at AS updatedAt`;

const parseSoilTest = <Row extends SoilTestColumn>(
  row: Row,
): Omit<Row, 'soilTest'> & Pick<Field, 'soilTest'> => ({
  ...row,
  soilTest: row.soilTest === null ? null : JSON.parse(row.soilTest),
});

export const listFieldsByIds = async (
  database: AccountDatabase,
  fieldIds: string[],
): Promise<Field[]> => {
  const rows = await database.queryRows<FieldRow<Field>>(
    `SELECT ${FIELD_COLUMNS} FROM fields
     WHERE owner_id = :ownerId AND id IN (SELECT value FROM json_each(:fieldIds))`,
    {fieldIds: JSON.stringify(fieldIds)},
  );
  return rows.map(parseSoilTest);
};

export const getField = async (
  database: AccountDatabase,
  fieldId: string,
): Promise<Field | null> => {
  const [field] = await listFieldsByIds(database, [fieldId]);
  return field ?? null;
};

export const listFieldSummaries = async (
  database: AccountDatabase,
): Promise<FieldSummary[]> => {
  const rows = await database.queryRows<FieldRow<FieldSummary>>(
    `SELECT ${FIELD_COLUMNS},
       (SELECT max(captured_at) FROM readings
        WHERE owner_id = :ownerId AND field_id = fields.id) AS lastCapturedAt,
       (SELECT highest_risk_score FROM readings
        WHERE owner_id = :ownerId AND field_id = fields.id AND highest_risk_score IS NOT NULL
        ORDER BY captured_at DESC, id DESC LIMIT 1) AS highestRiskScore
     FROM fields WHERE owner_id = :ownerId ORDER BY id`,
  );
  return rows.map(parseSoilTest);
};

export const getFieldSuggestions = async (
  database: AccountDatabase,
): Promise<FieldSuggestions> => {
  const [state] = await database.queryRows<{id: StateId}>(
    `SELECT state_id AS id FROM fields
     WHERE owner_id = :ownerId AND state_id IS NOT NULL
     ORDER BY updated_at DESC LIMIT 1`,
  );
  const clients = await database.queryRows<{name: string}>(
    `SELECT client_name AS name FROM fields
     WHERE owner_id = :ownerId AND client_name IS NOT NULL
     GROUP BY client_name ORDER BY max(updated_at) DESC`,
  );
  return {
    lastStateId: state?.id ?? null,
    clientNames: clients.map(client => client.name),
  };
};

/** Keeps the stored version unless `field.updatedAt` is later. */
export const upsertField = async (
  database: AccountDatabase,
  field: Omit<Field, 'ownerId'>,
): Promise<void> => {
  await database.runStatement(
    `INSERT INTO fields (
       owner_id, id, name, crop, area_acres, lat, lon, client_name, soil_type, state_id,
       soil_test_json, created_at, updated_at)
     VALUES (
       :ownerId, :id, :name, :crop, :areaAcres, :lat, :lon, :clientName, :soilType, :stateId,
       :soilTest, :createdAt, :updatedAt)
     ON CONFLICT DO UPDATE SET
       name = :name, crop = :crop, area_acres = :areaAcres, lat = :lat, lon = :lon,
       client_name = :clientName, soil_type = :soilType, state_id = :stateId,
       soil_test_json = :soilTest, updated_at = :updatedAt
     WHERE updated_at < :updatedAt`,
    {...field, soilTest: field.soilTest && JSON.stringify(field.soilTest)},
  );
};

/** Cascades to the field's readings, diagnoses and analysis requests. */
export const deleteFieldRow = async (
  database: AccountDatabase,
  fieldId: string,
): Promise<void> => {
  await database.runStatement(
    'DELETE FROM fields WHERE owner_id = :ownerId AND id = :fieldId',
    {fieldId},
  );
};
