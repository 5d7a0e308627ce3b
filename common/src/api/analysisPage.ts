import * as v from 'valibot';

import {analysisRequestSchema} from '@bhunadi/common/src/api/analysisRequest';
import {analysisResultSchema} from '@bhunadi/common/src/api/analysisResult';

export const analysisSchema = v.object({
  request: analysisRequestSchema,
  result: analysisResultSchema,
});
export type Analysis = v.InferOutput<typeof analysisSchema>;

export const analysisPageSchema = v.object({
  items: v.array(analysisSchema),
  nextCursor: v.nullable(v.string()),
  /** The account's analysis count. Only the first page has it. */
  totalCount: v.nullish(v.pipe(v.number(), v.integer(), v.minValue(0))),
});
export type AnalysisPage = v.InferOutput<typeof analysisPageSchema>;
