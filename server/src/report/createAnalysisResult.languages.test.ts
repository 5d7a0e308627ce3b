import {gzipSync} from 'node:zlib';

import * as v from 'valibot';

import {analysisResultSchema} from '@bhunadi/common/src/api/analysisResult';
import {LANGUAGES} from '@bhunadi/common/src/languages';
import {assertForAllScenarios} from '@bhunadi/server/src/engine/test/scenarioArbitrary';
import {
  analyseScenario,
  RECENT_TEST_DATE,
  serializeResult,
} from '@bhunadi/server/src/engine/test/scenarios';

const MAX_GZIP_BYTES = 3000;
const RUN_COUNT_PER_LANGUAGE = 300;
const TEXT_PROPERTIES = [
  'language',
  'summary',
  'recommendedActions',
  'advice',
  'interpretation',
  'naClAdvice',
];

/** The input with the most distinct English text that a hill-climbing search found. */
const LONGEST_SCENARIO = {
  moisturePct: 29.4,
  ecDsM: 1.63,
  tempC: 29.5,
  crop: null,
  soilType: null,
  stateId: 'chhattisgarh',
  soilTest: {
    testDate: RECENT_TEST_DATE,
    ph: 9,
    phosphorusKgHa: 60,
    sulfurMgKg: 0,
  },
  weather: {
    airTempC: 30.1,
    humidityPct: 98,
    rain7dMm: 226.4,
    forecastRain3dMm: 98.3,
  },
  climate: {degreeDays30d: 592.3, aridityIndex30d: 2.75},
  readingAgeHours: 100,
};

const serializeWithoutText = scenario =>
  JSON.stringify(analyseScenario(scenario), (name, value) =>
    TEXT_PROPERTIES.includes(name) ? undefined : value,
  );

describe.each(LANGUAGES)('in language %s', language => {
  const assertInLanguage = assertion =>
    assertForAllScenarios(
      scenario => assertion({...scenario, language}),
      RUN_COUNT_PER_LANGUAGE,
    );

  test('a result satisfies the schema', () => {
    assertInLanguage(scenario => {
      expect(() =>
        v.parse(analysisResultSchema, analyseScenario(scenario)),
      ).not.toThrow();
    });
  });

  test('no text has an unresolved key or placeholder', () => {
    assertInLanguage(scenario => {
      expect(serializeResult(scenario)).not.toMatch(
        /{{|undefined|NaN|Infinity|[a-z]\.[a-zA-Z]/,
      );
    });
  });

  test('scores and statuses equal the English ones', () => {
    assertInLanguage(scenario => {
      expect(serializeWithoutText(scenario)).toBe(
        serializeWithoutText({...scenario, language: 'en'}),
      );
    });
  });

  test('a result is at most 3,000 bytes after gzip', () => {
    const assertSize = scenario => {
      expect(gzipSync(serializeResult(scenario)).length).toBeLessThanOrEqual(
        MAX_GZIP_BYTES,
      );
    };
    assertSize({...LONGEST_SCENARIO, language});
    assertInLanguage(assertSize);
  });
});
