import * as v from 'valibot';

import {
  createEnumSchema,
  createNameSchema,
  createRangeSchema,
  createTextSchema,
  dateSchema,
  numberSchema,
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

const coordinateEntries = {
  lat: v.nullish(createRangeSchema(LATITUDE_RANGE)),
  lon: v.nullish(createRangeSchema(LONGITUDE_RANGE)),
};

const createPairCheck = <Value extends OptionalCoordinates>(
  path: string,
): v.CheckAction<Value, string> =>
  v.check(
    ({lat, lon}) => (typeof lat === 'number') === (typeof lon === 'number'),
    `must be a number if and only if ${path}.lon is`,
  );

const soilTestSchema = v.object({
  testDate: dateSchema,
  ph: v.nullish(createRangeSchema(SOIL_TEST_RANGES.ph)),
  nitrogenKgHa: v.nullish(createRangeSchema(SOIL_TEST_RANGES.nitrogenKgHa)),
  phosphorusKgHa: v.nullish(createRangeSchema(SOIL_TEST_RANGES.phosphorusKgHa)),
  potassiumKgHa: v.nullish(createRangeSchema(SOIL_TEST_RANGES.potassiumKgHa)),
  sulfurMgKg: v.nullish(createRangeSchema(SOIL_TEST_RANGES.sulfurMgKg)),
  zincMgKg: v.nullish(createRangeSchema(SOIL_TEST_RANGES.zincMgKg)),
  boronMgKg: v.nullish(createRangeSchema(SOIL_TEST_RANGES.boronMgKg)),
  ironMgKg: v.nullish(createRangeSchema(SOIL_TEST_RANGES.ironMgKg)),
  manganeseMgKg: v.nullish(createRangeSchema(SOIL_TEST_RANGES.manganeseMgKg)),
  copperMgKg: v.nullish(createRangeSchema(SOIL_TEST_RANGES.copperMgKg)),
});
export type SoilTest = v.InferOutput<typeof soilTestSchema>;

const readingSchema = v.object({
  id: uuidSchema,
  moisturePct: createRangeSchema(MEASUREMENT_RANGES.moisturePct),
  ecDsM: createRangeSchema(MEASUREMENT_RANGES.ecDsM),
  tempC: createRangeSchema(MEASUREMENT_RANGES.tempC),
  sampleCount: v.pipe(
    numberSchema,
    v.safeInteger('must be an integer'),
    v.minValue(1, 'must be at least 1'),
  ),
  capturedAt: timestampSchema,
  ...coordinateEntries,
  note: v.nullish(createTextSchema(NOTE_MAX_LENGTH)),
});

const areaSchema = v.pipe(
  createRangeSchema({min: 0, max: AREA_MAX_ACRES}),
  v.gtValue(0, 'must be greater than 0'),
);

const fieldSchema = v.object({
  id: uuidSchema,
  name: createNameSchema(FIELD_NAME_MAX_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  ...coordinateEntries,
  crop: v.nullish(createTextSchema(CROP_MAX_LENGTH)),
  areaAcres: v.nullish(areaSchema),
  clientName: v.nullish(createTextSchema(CLIENT_NAME_MAX_LENGTH)),
  soilType: v.nullish(createEnumSchema(SOIL_TYPES)),
  stateId: v.nullish(createEnumSchema(STATE_IDS)),
  soilTest: v.nullish(soilTestSchema),
});

export const analysisRequestSchema = v.object({
  requestId: uuidSchema,
  language: createEnumSchema(LANGUAGES),
  reading: v.pipe(
    readingSchema,
    v.forward(createPairCheck('reading'), ['lat']),
  ),
  field: v.pipe(fieldSchema, v.forward(createPairCheck('field'), ['lat'])),
});
export type AnalysisRequest = v.InferOutput<typeof analysisRequestSchema>;
