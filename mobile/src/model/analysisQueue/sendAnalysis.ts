import type {AnalysisRequest} from '@bhunadi/common/src/api/analysisRequest';
import {
  analysisResultSchema,
  type AnalysisResult,
} from '@bhunadi/common/src/api/analysisResult';
import {sendAuthorized} from '@bhunadi/mobile/src/model/account/session';
import {scheduleRefresh} from '@bhunadi/mobile/src/model/analysisQueue/queueActions';
import type {QueuedAnalysis} from '@bhunadi/mobile/src/model/analysisQueue/QueueItem';
import {applyFailure} from '@bhunadi/mobile/src/model/analysisQueue/retryPolicy';
import type {AppThunk} from '@bhunadi/mobile/src/model/appThunk';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';
import type {Reading} from '@bhunadi/mobile/src/model/reading/Reading';
import {recordsApi} from '@bhunadi/mobile/src/model/recordsApi';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {updateAnalysisRequest} from '@bhunadi/mobile/src/persistence/analysisRequestRepository';
import {saveDiagnosis} from '@bhunadi/mobile/src/persistence/diagnosisRepository';
import {getField} from '@bhunadi/mobile/src/persistence/fieldRepository';
import {getReading} from '@bhunadi/mobile/src/persistence/readingRepository';
import {parseResponse} from '@bhunadi/mobile/src/services/api/parseResponse';
import {AppError, getErrorCode} from '@bhunadi/mobile/src/services/AppError';

const buildRequest = (
  {requestId, language}: QueuedAnalysis,
  reading: Reading,
  {ownerId, ...field}: Field,
): AnalysisRequest => ({
  requestId,
  language,
  reading: {
    id: reading.id,
    moisturePct: reading.moisturePct,
    ecDsM: reading.ecDsM,
    tempC: reading.tempC,
    sampleCount: reading.sampleCount,
    capturedAt: reading.capturedAt,
    lat: reading.lat,
    lon: reading.lon,
    note: reading.note,
  },
  field,
});

/** Marks `queued` as sending and returns its request body, or null if the reading has been deleted. */
const beginAttempt = (
  database: AccountDatabase,
  queued: QueuedAnalysis,
): Promise<AnalysisRequest | null> =>
  database.runTransaction(async transaction => {
    await updateAnalysisRequest(transaction, {
      ...queued,
      status: 'sending',
      errorCode: null,
    });
    const reading = await getReading(transaction, queued.readingId);
    const field = reading && (await getField(transaction, reading.fieldId));
    return reading && field && buildRequest(queued, reading, field);
  });

const parseResult = (
  body: unknown,
  request: AnalysisRequest,
): AnalysisResult => {
  const result = parseResponse(analysisResultSchema, body, 'incompleteResult');
  if (
    result.id !== request.requestId ||
    result.readingId !== request.reading.id
  ) {
    throw new AppError(
      'incompleteResult',
      `Result ${result.id} does not answer requestId ${request.requestId}`,
    );
  }
  return result;
};

/** Discards `result` if its reading was deleted while the request was in flight. */
const saveResult = (
  database: AccountDatabase,
  result: AnalysisResult,
): Promise<void> =>
  database.runTransaction(async transaction => {
    if (await getReading(transaction, result.readingId)) {
      await saveDiagnosis(transaction, result);
    }
  });

const refreshReading =
  (id: string): AppThunk =>
  dispatch => {
    dispatch(recordsApi.util.invalidateTags([{type: 'Reading', id}]));
    dispatch(scheduleRefresh());
  };

/** Makes one attempt and stores its outcome. Rejects only if the database fails. */
export const sendAnalysis =
  (
    database: AccountDatabase,
    queued: QueuedAnalysis,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, {analysisApi}) => {
    const request = await beginAttempt(database, queued);
    if (!request) {
      return;
    }
    dispatch(refreshReading(queued.readingId));
    try {
      const body = await dispatch(
        sendAuthorized(database, accountId =>
          analysisApi.analyseReading(accountId, request),
        ),
      );
      await saveResult(database, parseResult(body, request));
    } catch (error) {
      const {isOffline} = getState().analysisQueue;
      await updateAnalysisRequest(
        database,
        applyFailure(queued, getErrorCode(error), isOffline),
      );
    }
    dispatch(refreshReading(queued.readingId));
  };
