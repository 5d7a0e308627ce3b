import type * as yup from 'yup';

import {
  createEnumSchema,
  createObjectSchema,
  createRangeSchema,
  dateSchema,
  nonBlankTextSchema,
  numberSchema,
  textSchema,
  timestampSchema,
  uuidSchema,
} from '@bhunadi/common/src/api/primitives';
import type {OptionalCoordinates} from '@bhunadi/common/src/coordinates';
import {LANGUAGES} from '@bhunadi/common/src/languages';
import {
  AREA_MAX_ACRES,
  CLIENT_NAME_MAX_LENGTH,
  CROP_MAX_LENGTH,
  FIELD_NAME_MAX_LENGTH,
  LATITUDE_RANGE,
  LONGITUDE_RANGE,
  MEASUREMENT_RANGES,
  NOTE_MAX_LENGTH,
} from '@bhunadi/common/src/limits';
import {SOIL_TEST_RANGES} from '@bhunadi/common/src/soilTest';
import {SOIL_TYPES} from '@bhunadi/common/src/soilTypes';
import {STATE_IDS} from '@bhunadi/common/src/states';

const isCompletePairOrAbsent = (value: OptionalCoordinates): boolean =>
  (typeof value.lat === 'number') === (typeof value.lon === 'number');

const locatedSchema = createObjectSchema({
  lat: createRangeSchema(LATITUDE_RANGE).nullable(),
  lon: createRangeSchema(LONGITUDE_RANGE).nullable(),
})
  .required()
  .test(
    'coordinatePair',
    '${path}.lat and ${path}.lon must both be numbers or both be absent',
    isCompletePairOrAbsent,
  );

const soilTestSchema = createObjectSchema({
  testDate: dateSchema.required(),
  ph: createRangeSchema(SOIL_TEST_RANGES.ph).nullable(),
  nitrogenKgHa: createRangeSchema(SOIL_TEST_RANGES.nitrogenKgHa).nullable(),
  phosphorusKgHa: createRangeSchema(SOIL_TEST_RANGES.phosphorusKgHa).nullable(),
  potassiumKgHa: createRangeSchema(SOIL_TEST_RANGES.potassiumKgHa).nullable(),
  sulfurMgKg: createRangeSchema(SOIL_TEST_RANGES.sulfurMgKg).nullable(),
  zincMgKg: createRangeSchema(SOIL_TEST_RANGES.zincMgKg).nullable(),
  boronMgKg: createRangeSchema(SOIL_TEST_RANGES.boronMgKg).nullable(),
  ironMgKg: createRangeSchema(SOIL_TEST_RANGES.ironMgKg).nullable(),
  manganeseMgKg: createRangeSchema(SOIL_TEST_RANGES.manganeseMgKg).nullable(),
  copperMgKg: createRangeSchema(SOIL_TEST_RANGES.copperMgKg).nullable(),
});
export type SoilTest = yup.InferType<typeof soilTestSchema>;

const readingSchema = locatedSchema.shape({
  id: uuidSchema.required(),
  moisturePct: createRangeSchema(MEASUREMENT_RANGES.moisturePct).required(),
  ecDsM: createRangeSchema(MEASUREMENT_RANGES.ecDsM).required(),
  tempC: createRangeSchema(MEASUREMENT_RANGES.tempC).required(),
  sampleCount: numberSchema.integer().min(1).required(),
  capturedAt: timestampSchema.required(),
  note: textSchema.max(NOTE_MAX_LENGTH).nullable(),
});

const fieldSchema = locatedSchema.shape({
  id: uuidSchema.required(),
  name: nonBlankTextSchema.max(FIELD_NAME_MAX_LENGTH).required(),
  createdAt: timestampSchema.required(),
  updatedAt: timestampSchema.required(),
  crop: textSchema.max(CROP_MAX_LENGTH).nullable(),
  areaAcres: numberSchema.moreThan(0).max(AREA_MAX_ACRES).nullable(),
  clientName: textSchema.max(CLIENT_NAME_MAX_LENGTH).nullable(),
  soilType: createEnumSchema(SOIL_TYPES).nullable(),
  stateId: createEnumSchema(STATE_IDS).nullable(),
  soilTest: soilTestSchema.optional().nullable(),
});

export const analysisRequestSchema = createObjectSchema({
  requestId: uuidSchema.required(),
  language: createEnumSchema(LANGUAGES).required(),
  reading: readingSchema,
  field: fieldSchema,
})
  .required()
  .strict();
export type AnalysisRequest = yup.InferType<typeof analysisRequestSchema>;
