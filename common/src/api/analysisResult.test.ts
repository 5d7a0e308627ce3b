import * as v from 'valibot';

import {analysisResultSchema} from '@bhunadi/common/src/api/analysisResult';
import {DISEASES, NUTRIENTS} from '@bhunadi/common/src/diagnosis';

const risks = DISEASES.map(disease => ({
  disease,
  score: 10,
  level: 'low',
  interpretation: 'Text',
}));
const nutrients = NUTRIENTS.map(nutrient => ({
  nutrient,
  status: 'adequate',
  advice: 'Text',
  dataSource: 'estimate',
}));
const result = {
  id: '3f2c1a9e-7b4d-4c58-9a10-5e6f7a8b9c0d',
  readingId: '8d1e2f3a-4b5c-4d6e-8f70-1a2b3c4d5e6f',
  language: 'en',
  createdAt: '2026-07-20T06:00:00.000Z',
  modelVersion: '1',
  summary: 'Text',
  weather: null,
  climate: null,
  risks,
  nutrients,
  naClIndex: 5,
  naClLevel: 'low',
  naClAdvice: 'Text',
  eceDsM: null,
  irrigation: null,
  recommendedActions: [],
};

const isValidResult = overrides =>
  v.is(analysisResultSchema, {...result, ...overrides});

test('a complete result is valid', () => {
  expect(isValidResult({})).toBe(true);
});

test('an additional property is accepted', () => {
  expect(isValidResult({addedProperty: 1})).toBe(true);
});

test.each(Object.keys(result))('a result without %s is invalid', name => {
  expect(isValidResult({[name]: undefined})).toBe(false);
});

test.each([
  ['no zinc row', {nutrients: nutrients.filter(row => row.nutrient !== 'Zn')}],
  ['a duplicate nutrient', {nutrients: [...nutrients, nutrients[0]]}],
  ['a null row', {nutrients: nutrients.with(0, null)}],
  [
    'an unknown status',
    {nutrients: nutrients.with(0, {...nutrients[0], status: 'toxic'})},
  ],
  ['a duplicate disease', {risks: risks.with(0, risks[1])}],
  ['a score above 100', {risks: risks.with(0, {...risks[0], score: 101})}],
  [
    'an infinite number',
    {climate: {degreeDays30d: 0, aridityIndex30d: Infinity}},
  ],
  ['four actions', {recommendedActions: ['a', 'b', 'c', 'd']}],
])('a result with %s is invalid', (_title, overrides) => {
  expect(isValidResult(overrides)).toBe(false);
});
