import type {Analysis} from '@bhunadi/common/src/api/analysisPage';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {enqueueDeletion} from '@bhunadi/mobile/src/persistence/deletionRequestRepository';
import {saveDiagnosis} from '@bhunadi/mobile/src/persistence/diagnosisRepository';
import {upsertField} from '@bhunadi/mobile/src/persistence/fieldRepository';
import {insertReadingRow} from '@bhunadi/mobile/src/persistence/readingRepository';
import {getTombstone} from '@bhunadi/mobile/src/persistence/tombstoneRepository';

/** SQLite compares timestamps as text, so all must have the same format. */
const normalizeTimestamp = (timestamp: string): string =>
  new Date(timestamp).toISOString();

const insertAnalysis = async (
  database: AccountDatabase,
  {request: {field, reading}, result}: Analysis,
): Promise<void> => {
  await upsertField(database, {
    id: field.id,
    name: field.name,
    crop: field.crop ?? null,
    areaAcres: field.areaAcres ?? null,
    lat: field.lat ?? null,
    lon: field.lon ?? null,
    clientName: field.clientName ?? null,
    soilType: field.soilType ?? null,
    stateId: field.stateId ?? null,
    soilTest: field.soilTest ?? null,
    createdAt: normalizeTimestamp(field.createdAt),
    updatedAt: normalizeTimestamp(field.updatedAt),
  });
  await insertReadingRow(database, {
    id: reading.id,
    fieldId: field.id,
    deviceId: null,
    moisturePct: reading.moisturePct,
    ecDsM: reading.ecDsM,
    tempC: reading.tempC,
    sampleCount: reading.sampleCount,
    lat: reading.lat ?? null,
    lon: reading.lon ?? null,
    note: reading.note ?? null,
    capturedAt: normalizeTimestamp(reading.capturedAt),
  });
  await saveDiagnosis(database, result);
};

/** Stores a downloaded analysis, unless the user has deleted its field or reading. Idempotent. */
export const restoreAnalysis = async (
  transaction: AccountDatabase,
  analysis: Analysis,
): Promise<void> => {
  const {field, reading} = analysis.request;
  const tombstone =
    (await getTombstone(transaction, field.id)) ??
    (await getTombstone(transaction, reading.id));

  if (!tombstone) {
    await insertAnalysis(transaction, analysis);
  } else if (Date.parse(analysis.result.createdAt) <= tombstone.deletedAtMs) {
    // Deleting a field during a restore could not queue the readings that had not arrived.
    // A later analysis was made on another phone, and stays on the server.
    await enqueueDeletion(transaction, reading.id);
  }
};
