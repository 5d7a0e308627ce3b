import type {AnalysisResult} from '@bhunadi/common/src/api/analysisResult';
import type {DiagnosisSummary} from '@bhunadi/mobile/src/model/diagnosis/Diagnosis';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {deleteAnalysisRequest} from '@bhunadi/mobile/src/persistence/analysisRequestRepository';
import {createPage, type Page} from '@bhunadi/mobile/src/persistence/Page';

const SUMMARY_COLUMNS = `
  diagnoses.id AS id, reading_id AS readingId, language, created_at AS createdAt,
  captured_at AS capturedAt, diagnoses.highest_risk_score AS highestRiskScore`;

/** CROSS JOIN fixes the join order, so SQLite starts at the selected readings. */
const READINGS_WITH_DIAGNOSES = `
  readings CROSS JOIN diagnoses ON diagnoses.owner_id = :ownerId AND reading_id = readings.id`;

const NEWEST_FIRST = 'created_at DESC, diagnoses.rowid DESC';

export const listDiagnosesByIds = async (
  database: AccountDatabase,
  diagnosisIds: string[],
): Promise<AnalysisResult[]> => {
  const rows = await database.queryRows<{resultJson: string}>(
    `SELECT result_json AS resultJson FROM diagnoses
     WHERE owner_id = :ownerId AND id IN (SELECT value FROM json_each(:diagnosisIds))`,
    {diagnosisIds: JSON.stringify(diagnosisIds)},
  );
  return rows.map(row => JSON.parse(row.resultJson));
};

export const listReadingDiagnoses = (
  database: AccountDatabase,
  readingId: string,
): Promise<DiagnosisSummary[]> =>
  database.queryRows(
    `SELECT ${SUMMARY_COLUMNS} FROM ${READINGS_WITH_DIAGNOSES}
     WHERE readings.owner_id = :ownerId AND readings.id = :readingId
     ORDER BY ${NEWEST_FIRST}`,
    {readingId},
  );

/** Lists the newest reading first, and each reading's newest diagnosis first. */
export const listFieldDiagnoses = async (
  database: AccountDatabase,
  fieldId: string,
  offset: number,
  pageSize: number,
): Promise<Page<DiagnosisSummary, number>> => {
  const rows = await database.queryRows<DiagnosisSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM ${READINGS_WITH_DIAGNOSES}
     WHERE readings.owner_id = :ownerId AND field_id = :fieldId
     ORDER BY captured_at DESC, readings.id DESC, ${NEWEST_FIRST}
     LIMIT :pageSize + 1 OFFSET :offset`,
    {fieldId, offset, pageSize},
  );
  return createPage(rows, pageSize, () => offset + pageSize);
};

/** Stores `result` once, updates its reading, and removes the request that it answers from the queue. */
export const saveDiagnosis = (
  database: AccountDatabase,
  result: AnalysisResult,
): Promise<void> =>
  database.runTransaction(async transaction => {
    const {id, readingId, language, risks} = result;
    await transaction.runStatement(
      `INSERT INTO diagnoses (
         owner_id, id, reading_id, language, created_at,
         highest_risk_score, risk_scores_json, result_json)
       VALUES (
         :ownerId, :id, :readingId, :language, :createdAt,
         :highestRiskScore, :riskScoresJson, :resultJson)
       ON CONFLICT DO NOTHING`,
      {
        id,
        readingId,
        language,
        createdAt: new Date(result.createdAt).toISOString(),
        highestRiskScore: Math.max(...risks.map(risk => risk.score)),
        riskScoresJson: JSON.stringify(
          Object.fromEntries(risks.map(risk => [risk.disease, risk.score])),
        ),
        resultJson: JSON.stringify(result),
      },
    );
    await transaction.runStatement(
      `UPDATE readings SET (diagnosis_id, highest_risk_score, risk_scores_json) = (
         SELECT id, highest_risk_score, risk_scores_json FROM diagnoses
         WHERE owner_id = :ownerId AND reading_id = :readingId
         ORDER BY ${NEWEST_FIRST} LIMIT 1)
       WHERE owner_id = :ownerId AND id = :readingId`,
      {readingId},
    );
    await deleteAnalysisRequest(transaction, {readingId, requestId: id});
  });
