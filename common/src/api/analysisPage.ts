import * as yup from 'yup';

import {analysisRequestSchema} from '@bhunadi/common/src/api/analysisRequest';
import {analysisResultSchema} from '@bhunadi/common/src/api/analysisResult';

const analysisSchema = yup
  .object({request: analysisRequestSchema, result: analysisResultSchema})
  .required();
export type Analysis = yup.InferType<typeof analysisSchema>;

export const analysisPageSchema = yup
  .object({
    items: yup.array(analysisSchema).required(),
    nextCursor: yup.string().defined().nullable(),
    /** The account's analysis count. Only the first page has it. */
    totalCount: yup.number().integer().min(0).nullable(),
  })
  .required()
  .strict();
export type AnalysisPage = yup.InferType<typeof analysisPageSchema>;
