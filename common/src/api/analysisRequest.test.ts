import * as v from 'valibot';

import {analysisRequestSchema} from '@bhunadi/common/src/api/analysisRequest';

const id = '3f2c1a9e-7b4d-4c58-9a10-5e6f7a8b9c0d';
const timestamp = '2026-07-20T06:00:00Z';

const parseRequest = ({reading, field}) =>
  v.safeParse(analysisRequestSchema, {
    requestId: id,
    language: 'en',
    reading: {
      id,
      capturedAt: timestamp,
      moisturePct: 30,
      ecDsM: 1,
      tempC: 25,
      sampleCount: 5,
      ...reading,
    },
    field: {
      id,
      name: 'Plot',
      createdAt: timestamp,
      updatedAt: timestamp,
      ...field,
    },
  });

test.each([
  {},
  {reading: {moisturePct: 0, ecDsM: 0, tempC: -10}},
  {reading: {moisturePct: 100, ecDsM: 20, tempC: 70}},
  {
    field: {
      lat: null,
      lon: null,
      crop: null,
      areaAcres: null,
      soilType: null,
      stateId: null,
      soilTest: null,
    },
  },
  {field: {lat: 0, lon: 0, areaAcres: 10_000}},
  {field: {soilTest: {testDate: '2026-05-01', ph: null}}},
])('a request with %j is valid', overrides => {
  expect(parseRequest(overrides).issues).toBeUndefined();
});

test.each([
  [{reading: {moisturePct: 100.1}}, 'reading.moisturePct'],
  [{reading: {ecDsM: -0.01}}, 'reading.ecDsM'],
  [{reading: {tempC: '25'}}, 'reading.tempC'],
  [{reading: {sampleCount: 0}}, 'reading.sampleCount'],
  [{reading: {lon: 73.9}}, 'reading.lat'],
  [{field: {name: '  '}}, 'field.name'],
  [{field: {name: 7}}, 'field.name'],
  [{field: {lat: 91, lon: 0}}, 'field.lat'],
  [{field: {areaAcres: 0}}, 'field.areaAcres'],
  [{field: {soilType: 'peat'}}, 'field.soilType'],
  [{field: {stateId: ''}}, 'field.stateId'],
  [{field: {soilTest: {ph: 7}}}, 'field.soilTest.testDate'],
  [{field: {soilTest: {testDate: '2026-05-01', ph: 72}}}, 'field.soilTest.ph'],
])('the error for %j names %s', (overrides, expectedPath) => {
  expect(v.summarize(parseRequest(overrides).issues)).toContain(expectedPath);
});
