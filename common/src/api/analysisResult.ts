import * as v from 'valibot';

import {
  createEnumSchema,
  createRangeSchema,
  nonEmptyStringSchema,
  numberSchema,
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

const scoreSchema = createRangeSchema({min: 0, max: MAX_SCORE});

const weatherSchema = v.object({
  airTempC: numberSchema,
  humidityPct: numberSchema,
  rain7dMm: numberSchema,
  forecastRain3dMm: numberSchema,
});
export type Weather = v.InferOutput<typeof weatherSchema>;

const climateSchema = v.object({
  degreeDays30d: numberSchema,
  aridityIndex30d: numberSchema,
});
export type Climate = v.InferOutput<typeof climateSchema>;

const diseaseRiskSchema = v.object({
  disease: createEnumSchema(DISEASES),
  score: v.pipe(scoreSchema, v.integer()),
  level: createEnumSchema(RISK_LEVELS),
  interpretation: nonEmptyStringSchema,
});
export type DiseaseRisk = v.InferOutput<typeof diseaseRiskSchema>;

const nutrientRowSchema = v.object({
  nutrient: createEnumSchema(NUTRIENTS),
  status: createEnumSchema(NUTRIENT_STATUSES),
  advice: nonEmptyStringSchema,
  dataSource: createEnumSchema(NUTRIENT_DATA_SOURCES),
});
export type NutrientRow = v.InferOutput<typeof nutrientRowSchema>;

const irrigationSchema = v.object({
  action: createEnumSchema(IRRIGATION_ACTIONS),
  depthMm: v.nullable(v.pipe(numberSchema, v.minValue(0))),
  advice: nonEmptyStringSchema,
});

const hasEachValueOnce = (
  values: unknown[],
  expectedValues: readonly string[],
): boolean =>
  values.length === expectedValues.length &&
  expectedValues.every(value => values.includes(value));

const risksSchema = v.pipe(
  v.array(diseaseRiskSchema),
  v.check(
    rows =>
      hasEachValueOnce(
        rows.map(row => row.disease),
        DISEASES,
      ),
    'risks must have one entry per disease',
  ),
);

const nutrientsSchema = v.pipe(
  v.array(nutrientRowSchema),
  v.check(
    rows =>
      hasEachValueOnce(
        rows.map(row => row.nutrient),
        NUTRIENTS,
      ),
    'nutrients must have one entry per nutrient',
  ),
);

/** Ignores additional properties, so the server can add one without breaking installed apps. */
export const analysisResultSchema = v.object({
  id: uuidSchema,
  readingId: uuidSchema,
  language: createEnumSchema(LANGUAGES),
  createdAt: timestampSchema,
  modelVersion: nonEmptyStringSchema,
  summary: nonEmptyStringSchema,
  weather: v.nullable(weatherSchema),
  climate: v.nullable(climateSchema),
  risks: risksSchema,
  nutrients: nutrientsSchema,
  naClIndex: scoreSchema,
  naClLevel: createEnumSchema(RISK_LEVELS),
  naClAdvice: nonEmptyStringSchema,
  eceDsM: v.nullable(v.pipe(numberSchema, v.minValue(0))),
  irrigation: v.nullable(irrigationSchema),
  recommendedActions: v.pipe(v.array(nonEmptyStringSchema), v.maxLength(3)),
});
export type AnalysisResult = v.InferOutput<typeof analysisResultSchema>;
