import {getNaClIndex} from '@bhunadi/server/src/engine/salinity';
import {assertForAllScenarios} from '@bhunadi/server/src/engine/test/scenarioArbitrary';
import {analyseScenario} from '@bhunadi/server/src/engine/test/scenarios';

describe.each([
  ['onion', 1.2, 16],
  ['wheat', 6, 7.1],
  ['okra', 1, 12],
  ['tea', 1.7, 12],
  [null, 1.7, 12],
])('the index of crop %s', (cropId, thresholdDsM, slopePct) => {
  test('is 33 at its threshold', () => {
    expect(getNaClIndex(thresholdDsM, cropId)).toBe(33);
  });

  test('is 67 at 25 percent yield loss', () => {
    expect(getNaClIndex(thresholdDsM + 25 / slopePct, cropId)).toBe(67);
  });
});

test.each([
  ['onion', 'high'],
  ['tomato', 'moderate'],
  ['cotton', 'low'],
])('a bulk EC of 1.1 in moist loam under %s is %s', (crop, expectedLevel) => {
  expect(analyseScenario({crop, ecDsM: 1.1, moisturePct: 30}).naClLevel).toBe(
    expectedLevel,
  );
});

test('eceDsM is null at 10 percent moisture', () => {
  expect(analyseScenario({moisturePct: 10}).eceDsM).toBeNull();
});

test('eceDsM is estimated above 10 percent moisture', () => {
  expect(analyseScenario({moisturePct: 10.1}).eceDsM).toBeGreaterThan(0);
});

test('the index of drier soil is the index at 10 percent moisture', () => {
  expect(analyseScenario({moisturePct: 6, ecDsM: 0.4}).naClIndex).toBe(
    analyseScenario({moisturePct: 10, ecDsM: 0.4}).naClIndex,
  );
});

test.each([
  [1.1, 66],
  [3, 100],
])(
  'without a soil type, a bulk EC of %d that is high for loam has index %d',
  (ecDsM, expectedIndex) => {
    expect(
      analyseScenario({crop: 'onion', soilType: null, moisturePct: 30, ecDsM})
        .naClIndex,
    ).toBe(expectedIndex);
  },
);

test.each([0.01, 0.5])(
  'the index never falls when EC rises by %d',
  increase => {
    assertForAllScenarios(scenario => {
      const raised = analyseScenario({
        ...scenario,
        ecDsM: scenario.ecDsM + increase,
      });
      expect(raised.naClIndex).toBeGreaterThanOrEqual(
        analyseScenario(scenario).naClIndex,
      );
    });
  },
);
