import {CROP_IDS} from '@bhunadi/common/src/crops';
import {SOIL_TYPES, SOIL_WATER_LIMITS} from '@bhunadi/common/src/soilTypes';
import {
  analyseScenario,
  getRisk,
  RECENT_TEST_DATE,
} from '@bhunadi/server/src/engine/test/scenarios';

const WET_TOMATO = {moisturePct: 35, tempC: 28};
const DRYING_CHICKPEA = {crop: 'chickpea', moisturePct: 17, tempC: 33};

test.each([
  ['weather', 'airTempC', 'rootRot', DRYING_CHICKPEA, 20, 42],
  ['weather', 'humidityPct', 'rootRot', {}, 60, 95],
  ['weather', 'rain7dMm', 'rootRot', WET_TOMATO, 0, 100],
  ['weather', 'forecastRain3dMm', 'bacterialWilt', WET_TOMATO, 0, 60],
  ['climate', 'degreeDays30d', 'nematode', {}, 150, 550],
  ['climate', 'aridityIndex30d', 'rootRot', WET_TOMATO, 0.7, 2],
  ['climate', 'aridityIndex30d', 'rootRot', DRYING_CHICKPEA, 0.7, 0],
])(
  '%s.%s changes the %s score of %j',
  (group, name, disease, scenario, safeValue, riskyValue) => {
    const getScore = value =>
      getRisk(disease, {...scenario, [group]: {[name]: value}}).score;
    expect(getScore(riskyValue)).toBeGreaterThan(getScore(safeValue));
  },
);

test.each([
  ['bacterialWilt', 5, 6.5],
  ['rootRot', 6, 7.5],
])(
  'the %s score is higher at pH %d than at pH %d',
  (disease, riskyPh, safePh) => {
    const getScore = ph =>
      getRisk(disease, {soilTest: {testDate: RECENT_TEST_DATE, ph}}).score;
    expect(getScore(riskyPh)).toBeGreaterThan(getScore(safePh));
  },
);

test('an unknown crop scores 0.8 times as much as a major host', () => {
  const scenario = {moisturePct: 36, tempC: 33};
  expect(
    getRisk('bacterialWilt', {...scenario, crop: 'dragon fruit'}).score,
  ).toBe(0.8 * getRisk('bacterialWilt', scenario).score);
});

describe('without a soil type', () => {
  test('a score that is not high is the score for loam', () => {
    expect(getRisk('nematode', {soilType: null}).score).toBe(
      getRisk('nematode', {soilType: 'loam'}).score,
    );
  });

  test('a score is capped at 66 where the soil types disagree', () => {
    expect(
      getRisk('rootRot', {soilType: null, moisturePct: 42, tempC: 32}).score,
    ).toBe(66);
  });

  test('a score is high where every soil type agrees', () => {
    expect(
      getRisk('rootRot', {soilType: null, moisturePct: 55, tempC: 32}).level,
    ).toBe('high');
  });
});

describe('in ordinary conditions', () => {
  const scenarios = CROP_IDS.flatMap(crop =>
    SOIL_TYPES.flatMap(soilType =>
      [0.75, 0.85, 0.95].flatMap(ratio =>
        [18, 21, 24, 27, 30].map(tempC => ({
          crop,
          soilType,
          tempC,
          ecDsM: 0.04,
          moisturePct: ratio * SOIL_WATER_LIMITS[soilType].fieldCapacityPct,
        })),
      ),
    ),
  );

  test.each([
    ['no weather', {}],
    ['ordinary weather', {weather: {}, climate: {}}],
    [
      'monsoon weather',
      {
        weather: {humidityPct: 90, rain7dMm: 120, forecastRain3dMm: 60},
        climate: {degreeDays30d: 600, aridityIndex30d: 2},
      },
    ],
  ])(
    'with %s, at most 12 percent of diagnoses have a high level',
    (_, context) => {
      const highCount = scenarios
        .map(scenario => analyseScenario({...scenario, ...context}))
        .filter(
          ({risks, naClLevel}) =>
            naClLevel === 'high' || risks.some(({level}) => level === 'high'),
        ).length;
      expect(highCount / scenarios.length).toBeLessThanOrEqual(0.12);
    },
  );
});
