import {Router} from 'express';
import type {Pool} from 'pg';
import * as v from 'valibot';

import {
  analysisRequestSchema,
  type AnalysisRequest,
} from '@bhunadi/common/src/api/analysisRequest';
import {stringSchema, uuidSchema} from '@bhunadi/common/src/api/primitives';
import {
  countAnalyses,
  deleteReading,
  findResultJson,
  insertAnalysis,
  listAnalyses,
} from '@bhunadi/server/src/analysis/analysisRepository';
import {
  authenticateRequest,
  createAccountDeletedError,
} from '@bhunadi/server/src/auth/authentication';
import {parseInput} from '@bhunadi/server/src/http/parseInput';
import {
  createRateLimiter,
  type RateLimits,
} from '@bhunadi/server/src/http/rateLimiter';
import {createAnalysisResult} from '@bhunadi/server/src/report/createAnalysisResult';
import type {WeatherService} from '@bhunadi/server/src/weather/weatherService';

/** Empty, or an integer that fits PostgreSQL's bigint. */
const CURSOR_PATTERN = /^\d{0,18}$/;

const pageQuerySchema = v.object({
  cursor: v.optional(
    v.pipe(
      stringSchema,
      v.regex(CURSOR_PATTERN, 'must be empty or the nextCursor of a page'),
    ),
  ),
});

const readingPathSchema = v.object({id: uuidSchema});

export const createAnalysisRouter = (
  pool: Pool,
  weatherService: WeatherService,
  rateLimits: RateLimits,
): Router => {
  const analysisLimiter = createRateLimiter(pool, {
    name: 'analysesPerMinute',
    limit: rateLimits.analysesPerMinute,
    windowSeconds: 60,
  });

  /** Returns the result as JSON. A repeated requestId is rare, so only a skipped insert looks for one. */
  const analyseReading = async (
    accountId: string,
    request: AnalysisRequest,
  ): Promise<string> => {
    const {weather, climate} = await weatherService.getSummary(request);
    const resultJson = JSON.stringify(
      createAnalysisResult({request, weather, climate, createdAt: new Date()}),
    );

    switch (await insertAnalysis(pool, {accountId, request, resultJson})) {
      case 'inserted':
        return resultJson;
      case 'skipped':
        return (
          (await findResultJson(pool, accountId, request.requestId)) ??
          resultJson
        );
      case 'accountDeleted':
        throw createAccountDeletedError();
    }
  };

  const router = Router();

  router.post('/readings/analyse', async (request, response) => {
    const accountId = await authenticateRequest(pool, request);
    const analysisRequest = parseInput(analysisRequestSchema, request.body);
    await analysisLimiter.countRequest(accountId);
    const resultJson = await analyseReading(accountId, analysisRequest);
    response.type('json').send(resultJson);
  });

  router.get('/analyses', async (request, response) => {
    const accountId = await authenticateRequest(pool, request);
    const {cursor} = parseInput(pageQuerySchema, request.query);
    if (cursor) {
      response.json(await listAnalyses(pool, accountId, cursor));
    } else {
      const firstPage = await listAnalyses(pool, accountId);
      response.json({
        ...firstPage,
        totalCount: await countAnalyses(pool, accountId),
      });
    }
  });

  router.delete('/readings/:id', async (request, response) => {
    const accountId = await authenticateRequest(pool, request);
    const {id} = parseInput(readingPathSchema, request.params);
    await deleteReading(pool, accountId, id);
    response.status(204).end();
  });

  return router;
};
