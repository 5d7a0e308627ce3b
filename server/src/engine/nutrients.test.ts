import {
  analyseScenario,
  getNutrientRow,
  OLD_TEST_DATE,
  RECENT_TEST_DATE,
} from '@bhunadi/server/src/engine/test/scenarios';

const createLabScenario = (values, testDate = RECENT_TEST_DATE) => ({
  soilTest: {testDate, ...values},
});

const HEAVY_RAIN = {weather: {rain7dMm: 120}};
const WATERLOGGED = {moisturePct: 44};

const listLowNutrients = scenario =>
  analyseScenario(scenario)
    .nutrients.filter(({status}) => status !== 'adequate')
    .map(({nutrient}) => nutrient);

test.each([
  [null, ['N']],
  ['goa', ['N']],
  ['maharashtra', ['N', 'S', 'Zn', 'Fe']],
  ['punjab', ['N', 'K', 'Mn', 'B']],
  ['jharkhand', []],
])(
  'the estimates for state %s start low for %j',
  (stateId, expectedNutrients) => {
    expect(listLowNutrients({stateId})).toEqual(expectedNutrients);
  },
);

test.each([
  ['N', 'low', 'leaching rain', HEAVY_RAIN],
  ['P', 'low', 'cold soil', {tempC: 10}],
  ['K', 'low', 'dry soil', {moisturePct: 14}],
  ['Ca', 'low', 'salinity', {ecDsM: 2}],
  [
    'Mg',
    'low',
    'leaching rain on sandy loam',
    {...HEAVY_RAIN, soilType: 'sandyLoam'},
  ],
  ['S', 'low', 'leaching rain', HEAVY_RAIN],
  ['Zn', 'low', 'flooded paddy', {...WATERLOGGED, crop: 'rice'}],
  ['Fe', 'low', 'alkaline soil', createLabScenario({ph: 8.2})],
  ['Mn', 'high', 'waterlogging', WATERLOGGED],
  ['Cu', 'low', 'strongly alkaline soil', createLabScenario({ph: 8.5})],
  ['B', 'low', 'leaching rain', HEAVY_RAIN],
  ['Mo', 'low', 'acid soil', createLabScenario({ph: 5})],
])(
  'an adequate %s estimate becomes %s with %s',
  (nutrient, expectedStatus, _, scenario) => {
    expect(
      getNutrientRow(nutrient, {stateId: 'jharkhand', ...scenario}).status,
    ).toBe(expectedStatus);
  },
);

test('a regional N shortage with leaching rain is deficient', () => {
  expect(getNutrientRow('N', HEAVY_RAIN).status).toBe('deficient');
});

test('a regional N shortage in dry, cold soil stays low', () => {
  expect(getNutrientRow('N', {moisturePct: 13, tempC: 8}).status).toBe('low');
});

test('Mn in waterlogged acid soil is excess', () => {
  expect(
    getNutrientRow('Mn', {...WATERLOGGED, ...createLabScenario({ph: 5})})
      .status,
  ).toBe('excess');
});

test('salinity that the crop tolerates changes no estimate', () => {
  expect(analyseScenario({crop: 'cotton', ecDsM: 1.5}).nutrients).toEqual(
    analyseScenario({crop: 'cotton', ecDsM: 0}).nutrients,
  );
});

test.each([
  ['dry for every type', 'low', 5],
  ['dry for loam but not for sand', 'adequate', 14],
  ['waterlogged for loam but not for clay', 'adequate', 41],
  ['waterlogged for every type', 'low', 55],
])(
  'without a soil type, P in soil that is %s is %s',
  (_, expectedStatus, moisturePct) => {
    expect(getNutrientRow('P', {soilType: null, moisturePct}).status).toBe(
      expectedStatus,
    );
  },
);

test('EC below the saline limit changes no estimate', () => {
  expect(analyseScenario({ecDsM: 0.9}).nutrients).toEqual(
    analyseScenario({ecDsM: 0}).nutrients,
  );
});

describe.each([
  ['N', 'nitrogenKgHa', 280, 560, 'low'],
  ['P', 'phosphorusKgHa', 10, 24.6, 'low'],
  ['K', 'potassiumKgHa', 108, 280, 'low'],
  ['S', 'sulfurMgKg', 10, 40, 'deficient'],
  ['Zn', 'zincMgKg', 0.6, 1.8, 'deficient'],
  ['Fe', 'ironMgKg', 4.5, 10.5, 'deficient'],
  ['Mn', 'manganeseMgKg', 2, 9, 'deficient'],
  ['Cu', 'copperMgKg', 0.2, 1, 'deficient'],
  ['B', 'boronMgKg', 0.5, 1.1, 'deficient'],
])('a laboratory %s value', (nutrient, parameter, min, max, statusBelowMin) => {
  test.each([
    ['of 0', statusBelowMin, 0],
    ['below the lower limit', statusBelowMin, min - 0.01],
    ['at the lower limit', 'adequate', min],
    ['at the upper limit', 'adequate', max],
    ['above the upper limit', 'high', max + 0.01],
  ])('%s is %s', (_, status, value) => {
    expect(
      getNutrientRow(nutrient, createLabScenario({[parameter]: value})),
    ).toMatchObject({status, dataSource: 'labTest'});
  });
});

test('conditions change only the advice of a laboratory row', () => {
  expect(
    getNutrientRow('N', {
      ...HEAVY_RAIN,
      ...createLabScenario({nitrogenKgHa: 400}),
    }),
  ).toMatchObject({
    status: 'adequate',
    advice: expect.stringContaining('Heavy rain'),
  });
});

test('a nutrient that the soil test omits is an estimate', () => {
  expect(
    getNutrientRow('K', createLabScenario({nitrogenKgHa: 400})).dataSource,
  ).toBe('estimate');
});

test.each([
  ['2022-07-15', 'labTest'],
  ['2022-07-14', 'estimate'],
])(
  'for a reading of 2025-07-15, a test of %s has data source %s',
  (testDate, expectedSource) => {
    expect(
      getNutrientRow('N', createLabScenario({nitrogenKgHa: 400}, testDate))
        .dataSource,
    ).toBe(expectedSource);
  },
);

test('an old laboratory value replaces the regional statistics', () => {
  expect(
    getNutrientRow('N', createLabScenario({nitrogenKgHa: 400}, OLD_TEST_DATE))
      .status,
  ).toBe('adequate');
});

test('an old deficient value alone is low', () => {
  expect(
    getNutrientRow('Zn', createLabScenario({zincMgKg: 0.1}, OLD_TEST_DATE))
      .status,
  ).toBe('low');
});

test('an old high value with one raising factor is not excess', () => {
  expect(
    getNutrientRow(
      'Fe',
      createLabScenario({ironMgKg: 30, ph: 5}, OLD_TEST_DATE),
    ).status,
  ).toBe('high');
});
