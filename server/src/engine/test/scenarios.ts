import type {AnalysisRequest} from '@bhunadi/common/src/api/analysisRequest';
import type {
  AnalysisResult,
  Climate,
  DiseaseRisk,
  NutrientRow,
  Weather,
} from '@bhunadi/common/src/api/analysisResult';
import {
  DISEASES,
  NUTRIENTS,
  type Disease,
  type Nutrient,
} from '@bhunadi/common/src/diagnosis';
import type {Language} from '@bhunadi/common/src/languages';
import type {Measurements} from '@bhunadi/common/src/limits';
import {createAnalysisResult} from '@bhunadi/server/src/report/createAnalysisResult';
import {HOUR_MS} from '@bhunadi/server/src/time';

export type Scenario = Partial<
  Measurements &
    Pick<
      AnalysisRequest['field'],
      'crop' | 'soilType' | 'stateId' | 'soilTest'
    > & {
      language: Language;
      weather: Partial<Weather> | null;
      climate: Partial<Climate> | null;
      readingAgeHours: number;
    }
>;

const CAPTURED_AT = '2025-07-15T06:00:00.000Z';
export const RECENT_TEST_DATE = '2025-01-10';
export const OLD_TEST_DATE = '2019-01-10';

const ORDINARY_WEATHER = {
  airTempC: 26,
  humidityPct: 60,
  rain7dMm: 5,
  forecastRain3dMm: 0,
};
const ORDINARY_CLIMATE = {degreeDays30d: 450, aridityIndex30d: 0.7};

/** Defaults to tomato in non-saline loam near field capacity, without weather or climate. */
export const analyseScenario = ({
  moisturePct = 25,
  ecDsM = 0.1,
  tempC = 25,
  language = 'en',
  weather = null,
  climate = null,
  readingAgeHours = 0,
  ...field
}: Scenario): AnalysisResult =>
  createAnalysisResult({
    request: {
      requestId: '7b1f6c0e-52d4-4a8b-9e37-c41d08a6f295',
      language,
      reading: {
        id: 'e93a47d1-0c6b-4f25-b8a0-5d72f1c3e864',
        moisturePct,
        ecDsM,
        tempC,
        sampleCount: 5,
        capturedAt: CAPTURED_AT,
      },
      field: {
        id: '2c85d9f3-a17e-4b60-8d42-96e0b7a35c1f',
        name: 'North field',
        createdAt: CAPTURED_AT,
        updatedAt: CAPTURED_AT,
        crop: 'tomato',
        soilType: 'loam',
        ...field,
      },
    },
    weather: weather && {...ORDINARY_WEATHER, ...weather},
    climate: climate && {...ORDINARY_CLIMATE, ...climate},
    createdAt: new Date(Date.parse(CAPTURED_AT) + readingAgeHours * HOUR_MS),
  });

export const getRisk = (disease: Disease, scenario: Scenario): DiseaseRisk =>
  analyseScenario(scenario).risks[DISEASES.indexOf(disease)];

export const getNutrientRow = (
  nutrient: Nutrient,
  scenario: Scenario,
): NutrientRow =>
  analyseScenario(scenario).nutrients[NUTRIENTS.indexOf(nutrient)];

export const serializeResult = (scenario: Scenario): string =>
  JSON.stringify(analyseScenario(scenario));
