import * as yup from 'yup';

import {
  createEnumSchema,
  createRangeSchema,
  finiteNumberSchema,
  timestampSchema,
  uuidSchema,
} from '@bhunadi/common/src/api/primitives';
import {
  DISEASES,
  IRRIGATION_ACTIONS,
  NUTRIENT_DATA_SOURCES,
  NUTRIENT_STATUSES,
  NUTRIENTS,
} from '@bhunadi/common/src/diagnosis';
import {LANGUAGES} from '@bhunadi/common/src/languages';
import {MAX_SCORE, RISK_LEVELS} from '@bhunadi/common/src/riskLevel';

const scoreSchema = createRangeSchema({min: 0, max: MAX_SCORE}).required();

const weatherSchema = yup.object({
  airTempC: finiteNumberSchema.required(),
  humidityPct: finiteNumberSchema.required(),
  rain7dMm: finiteNumberSchema.required(),
  forecastRain3dMm: finiteNumberSchema.required(),
});
export type Weather = yup.InferType<typeof weatherSchema>;

const climateSchema = yup.object({
  degreeDays30d: finiteNumberSchema.required(),
  aridityIndex30d: finiteNumberSchema.required(),
});
export type Climate = yup.InferType<typeof climateSchema>;

const diseaseRiskSchema = yup.object({
  disease: createEnumSchema(DISEASES).required(),
  score: scoreSchema.integer(),
  level: createEnumSchema(RISK_LEVELS).required(),
  interpretation: yup.string().required(),
});
export type DiseaseRisk = yup.InferType<typeof diseaseRiskSchema>;

const nutrientRowSchema = yup.object({
  nutrient: createEnumSchema(NUTRIENTS).required(),
  status: createEnumSchema(NUTRIENT_STATUSES).required(),
  advice: yup.string().required(),
  dataSource: createEnumSchema(NUTRIENT_DATA_SOURCES).required(),
});
export type NutrientRow = yup.InferType<typeof nutrientRowSchema>;

const irrigationSchema = yup.object({
  action: createEnumSchema(IRRIGATION_ACTIONS).required(),
  depthMm: finiteNumberSchema.min(0).defined().nullable(),
  advice: yup.string().required(),
});
export type Irrigation = yup.InferType<typeof irrigationSchema>;

const hasEachValueOnce = (
  values: unknown[],
  expectedValues: readonly string[],
): boolean =>
  values.length === expectedValues.length &&
  expectedValues.every(value => values.includes(value));

// yup runs an array's tests before it validates the elements, so a row can be null here.
const risksSchema = yup
  .array(diseaseRiskSchema.required())
  .required()
  .test('complete', '${path} must have one entry per disease', rows =>
    hasEachValueOnce(
      rows.map(row => row?.disease),
      DISEASES,
    ),
  );

const nutrientsSchema = yup
  .array(nutrientRowSchema.required())
  .required()
  .test('complete', '${path} must have one entry per nutrient', rows =>
    hasEachValueOnce(
      rows.map(row => row?.nutrient),
      NUTRIENTS,
    ),
  );

/** Accepts additional properties, so the server can add one without breaking installed apps. */
export const analysisResultSchema = yup
  .object({
    id: uuidSchema.required(),
    readingId: uuidSchema.required(),
    language: createEnumSchema(LANGUAGES).required(),
    createdAt: timestampSchema.required(),
    modelVersion: yup.string().required(),
    summary: yup.string().required(),
    weather: weatherSchema.defined().nullable(),
    climate: climateSchema.defined().nullable(),
    risks: risksSchema,
    nutrients: nutrientsSchema,
    naClIndex: scoreSchema,
    naClLevel: createEnumSchema(RISK_LEVELS).required(),
    naClAdvice: yup.string().required(),
    eceDsM: finiteNumberSchema.min(0).defined().nullable(),
    irrigation: irrigationSchema.defined().nullable(),
    recommendedActions: yup.array(yup.string().required()).max(3).required(),
  })
  .required()
  .strict();
export type AnalysisResult = yup.InferType<typeof analysisResultSchema>;
