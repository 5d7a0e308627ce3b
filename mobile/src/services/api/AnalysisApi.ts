import type {AxiosInstance} from 'axios';

import type {AnalysisRequest} from '@bhunadi/common/src/api/analysisRequest';

/** Response bodies are `unknown` because the caller validates them. */
export type AnalysisApi = {
  analyseReading: (
    accountId: string,
    request: AnalysisRequest,
  ) => Promise<unknown>;
  listAnalyses: (accountId: string, cursor: string | null) => Promise<unknown>;
  deleteReading: (accountId: string, readingId: string) => Promise<void>;
};

export const createAnalysisApi = (httpClient: AxiosInstance): AnalysisApi => ({
  analyseReading: async (accountId, request) => {
    const {data} = await httpClient.post('/readings/analyse', request, {
      accountId,
    });
    return data;
  },
  listAnalyses: async (accountId, cursor) => {
    const {data} = await httpClient.get('/analyses', {
      accountId,
      params: {cursor},
    });
    return data;
  },
  deleteReading: async (accountId, readingId) => {
    await httpClient.delete(`/readings/${readingId}`, {
      accountId,
      validateStatus: status => status === 204,
    });
  },
});
