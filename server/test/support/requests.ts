import {randomUUID} from 'node:crypto';

export const TIMESTAMP = '2026-07-20T06:40:00.000Z';

export const createAnalysisRequest = ({
  reading = {},
  field = {},
  ...properties
} = {}) => ({
  requestId: randomUUID(),
  language: 'en',
  ...properties,
  reading: {
    id: randomUUID(),
    moisturePct: 30,
    ecDsM: 1,
    tempC: 25,
    sampleCount: 5,
    capturedAt: TIMESTAMP,
    ...reading,
  },
  field: {
    id: randomUUID(),
    name: 'North plot',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    lat: 18.5204,
    lon: 73.8567,
    crop: 'tomato',
    soilType: 'loam',
    ...field,
  },
});
