import type {Analysis} from '@bhunadi/common/src/api/analysisPage';
import type {AnalysisRequest} from '@bhunadi/common/src/api/analysisRequest';
import type {Nutrient} from '@bhunadi/common/src/diagnosis';
import {AppError, type ErrorCode} from '@bhunadi/mobile/src/services/AppError';
import {waitForDuration} from '@bhunadi/mobile/src/services/timers';
import {
  buildAnalysisResult,
  type ResultOverrides,
} from '@bhunadi/mobile/test/fixtures/analysisResult';

/** How `analyseReading` responds. The default is a full result without a delay. */
type Behavior = {
  /** For example `{riskScores: {rootRot: 70}}`. */
  result?: ResultOverrides;
  missingNutrient?: Nutrient;
  delayMs?: number;
  errorCode?: ErrorCode;
};

export const createFakeAnalysisApi = (initialBehavior: Behavior = {}) => {
  let behavior = initialBehavior;
  const requests: AnalysisRequest[] = [];
  const deletedReadingIds: string[] = [];

  return {
    requests,
    deletedReadingIds,
    setBehavior: (nextBehavior: Behavior) => {
      behavior = nextBehavior;
    },
    analyseReading: async (_accountId: string, request: AnalysisRequest) => {
      const {result: overrides, missingNutrient, delayMs, errorCode} = behavior;
      requests.push(request);
      if (delayMs) {
        await waitForDuration(delayMs);
      }
      if (errorCode) {
        throw new AppError(errorCode);
      }
      const result = buildAnalysisResult({
        id: request.requestId,
        readingId: request.reading.id,
        language: request.language,
        ...overrides,
      });
      return {
        ...result,
        nutrients: result.nutrients.filter(
          row => row.nutrient !== missingNutrient,
        ),
      };
    },
    listAnalyses: async () => ({
      items: [] as Analysis[],
      nextCursor: null,
      totalCount: 0,
    }),
    deleteReading: async (_accountId: string, readingId: string) => {
      deletedReadingIds.push(readingId);
    },
  };
};
