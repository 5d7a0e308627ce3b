import {resolveCropId} from '@bhunadi/common/src/cropNames';
import {getWaterStatus} from '@bhunadi/common/src/waterStatus';
import {assertForAllScenarios} from '@bhunadi/server/src/engine/test/scenarioArbitrary';
import {analyseScenario} from '@bhunadi/server/src/engine/test/scenarios';

const PADDY = {crop: 'rice', soilType: 'clay'};

// prettier-ignore
test.each([
  ['soil near field capacity', 'none', null, {moisturePct: 25}],
  ['soil with little readily available water left', 'irrigateSoon', 15, {moisturePct: 22}],
  ['soil without readily available water', 'irrigateNow', 30, {moisturePct: 17}],
  ['soil below the wilting point', 'irrigateNow', 42, {moisturePct: 5}],
  ['wet soil', 'none', null, {moisturePct: 35}],
  ['waterlogged soil', 'drain', null, {moisturePct: 44}],
  ['half-depleted soil in ordinary air', 'none', null, {moisturePct: 24, weather: {}}],
  ['half-depleted soil in hot, dry air', 'irrigateSoon', 9, {moisturePct: 24, weather: {airTempC: 38, humidityPct: 25}}],
  ['a forecast that covers the depletion', 'waitForRain', null, {moisturePct: 17, weather: {forecastRain3dMm: 30}}],
  ['a forecast below the depletion', 'irrigateNow', 30, {moisturePct: 17, weather: {forecastRain3dMm: 29}}],
  ['deep-rooted sugarcane, counting only the top 0.3 m,', 'irrigateNow', 42, {crop: 'sugarcane', moisturePct: 13}],
  ['an unknown crop just above a depletion fraction of 0.5', 'irrigateNow', 21, {crop: null, moisturePct: 19.9}],
  ['an unknown crop at a depletion fraction of 0.5', 'irrigateSoon', 21, {crop: null, moisturePct: 20}],
  ['flooded paddy', 'none', null, {...PADDY, moisturePct: 60}],
  ['paddy at field capacity', 'irrigateNow', 42, {...PADDY, moisturePct: 38}],
  ['an unknown soil that is dry for every type', 'irrigateNow', null, {soilType: null, moisturePct: 5}],
  ['an unknown soil that is waterlogged for every type', 'drain', null, {soilType: null, moisturePct: 55}],
  ['dry soil measured 48 hours ago', 'irrigateNow', 30, {moisturePct: 17, readingAgeHours: 48}],
])('%s gives action %s and depthMm %s', (_, action, depthMm, scenario) => {
  expect(analyseScenario(scenario).irrigation).toMatchObject({action, depthMm});
});

test('irrigation is null where the possible soil types disagree', () => {
  expect(
    analyseScenario({soilType: null, moisturePct: 25}).irrigation,
  ).toBeNull();
});

test('irrigation is null for a reading older than 48 hours', () => {
  expect(
    analyseScenario({moisturePct: 17, readingAgeHours: 48.1}).irrigation,
  ).toBeNull();
});

test("the action agrees with the phone's water status", () => {
  const allowedActions = {
    dry: ['irrigateNow', 'waitForRain'],
    adequate: ['none', 'irrigateSoon', 'waitForRain'],
    wet: ['none'],
    waterlogged: ['drain'],
  };
  assertForAllScenarios(scenario => {
    const soilType = scenario.soilType ?? 'loam';
    const {irrigation} = analyseScenario({
      ...scenario,
      soilType,
      readingAgeHours: 0,
    });
    const status = getWaterStatus(
      scenario.moisturePct,
      soilType,
      resolveCropId(scenario.crop),
    );
    expect(allowedActions[status]).toContain(irrigation.action);
  });
});
