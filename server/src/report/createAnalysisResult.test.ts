import {
  analyseScenario,
  getNutrientRow,
  getRisk,
  RECENT_TEST_DATE,
} from '@bhunadi/server/src/engine/test/scenarios';
import report from '@bhunadi/server/src/translations/en/report.json';

const WATERLOGGED_TOMATO = {
  moisturePct: 44,
  tempC: 32,
  weather: {rain7dMm: 120},
};
const HOT_DRY_CHICKPEA = {crop: 'chickpea', moisturePct: 13, tempC: 35};
const FLOODED_RICE = {
  crop: 'rice',
  soilType: 'clay',
  moisturePct: 52,
  tempC: 30,
};
const SALINE_ONION = {crop: 'onion', ecDsM: 1.4, tempC: 18};
const WARM_SAND = {soilType: 'sand', moisturePct: 11, tempC: 26};

test('a crop name gives the same result as its id', () => {
  expect(analyseScenario({...FLOODED_RICE, crop: ' Paddy '})).toEqual(
    analyseScenario(FLOODED_RICE),
  );
});

describe('risk text', () => {
  test('a raised risk has the reason, a caveat, a field check and a first step', () => {
    expect(getRisk('rootRot', WATERLOGGED_TOMATO).interpretation).toBe(
      'Soil at 32 °C and 44% moisture favours wet root rot. Recent rain adds to the risk. ' +
        'Your crop may still be healthy. Check weak plants for soft, brown roots. ' +
        'Open channels to drain the field.',
    );
  });

  test.each([
    ['rootRot', 'Water on time', HOT_DRY_CHICKPEA],
    ['rootRot', 'rhizome', {...WATERLOGGED_TOMATO, crop: 'ginger'}],
    ['bacterialWilt', 'clear water: milky ooze', WATERLOGGED_TOMATO],
    ['bacterialWilt', 'tuber', {...WATERLOGGED_TOMATO, crop: 'potato'}],
    ['nematode', 'galls', WARM_SAND],
    ['nematode', 'do not rub off', {...WARM_SAND, crop: 'groundnut'}],
    ['nematode', 'neem cake', {...WARM_SAND, crop: 'grape'}],
  ])(
    'a raised %s risk mentions "%s" for %j',
    (disease, expectedText, scenario) => {
      expect(getRisk(disease, scenario).interpretation).toContain(expectedText);
    },
  );

  test.each([
    ['rootRot', 'normal for paddy', FLOODED_RICE],
    [
      'rootRot',
      'At 20% moisture, the soil is neither wet',
      {crop: 'chickpea', moisturePct: 20},
    ],
    ['rootRot', 'not prone', {crop: 'wheat', moisturePct: 44}],
    ['bacterialWilt', 'does not normally attack', {crop: 'wheat', tempC: 10}],
    ['bacterialWilt', 'At 16 °C, the soil is cool', {tempC: 16}],
    ['bacterialWilt', 'At 45 °C, the soil is hot', {tempC: 45}],
    ['nematode', 'At 12% moisture, the soil is dry', {moisturePct: 12}],
    ['nematode', 'little air', WATERLOGGED_TOMATO],
    ['nematode', 'Standing water slows', FLOODED_RICE],
    [
      'nematode',
      'than in sandy soil',
      {soilType: 'clay', moisturePct: 35, tempC: 23},
    ],
  ])(
    'a low %s risk gives the reason "%s"',
    (disease, expectedText, scenario) => {
      expect(getRisk(disease, scenario).interpretation).toContain(expectedText);
    },
  );

  test.each([
    ['rootRot', {crop: null, soilType: null, moisturePct: 30}],
    ['rootRot', {crop: 'chickpea', tempC: 37}],
    ['rootRot', {crop: 'potato', moisturePct: 33, tempC: 20}],
    ['bacterialWilt', {crop: null, soilType: null, moisturePct: 30}],
    ['nematode', {crop: 'wheat', tempC: 18}],
  ])('a low %s risk names no single reason for %j', (disease, scenario) => {
    expect(getRisk(disease, scenario).interpretation).toContain(
      'does not strongly favour',
    );
  });

  test('no step advises marigold or okra, which host wilt and root-knot', () => {
    expect(JSON.stringify(report.risk.step)).not.toMatch(/marigold|okra/i);
  });
});

describe('wet soil', () => {
  test.each([
    ['the irrigation advice', result => result.irrigation.advice],
    ['the first action', result => result.recommendedActions[0]],
    ['the root rot text', result => result.risks[0].interpretation],
    ['the salt advice', result => result.naClAdvice],
  ])(
    'without recent rain, %s starts by asking for another measurement',
    (_, getText) => {
      const result = analyseScenario({
        ...WATERLOGGED_TOMATO,
        ecDsM: 3,
        weather: {rain7dMm: 0},
      });
      expect(getText(result)).toMatch(
        /^If you watered in the last two days, measure again/,
      );
    },
  );

  test('after heavy rain, the first action is drainage', () => {
    expect(analyseScenario(WATERLOGGED_TOMATO).recommendedActions[0]).toBe(
      report.irrigation.drain,
    );
  });

  test('drainage advice for an unknown crop excludes paddy', () => {
    expect(
      analyseScenario({...WATERLOGGED_TOMATO, crop: null}).irrigation.advice,
    ).toContain('Unless the crop is paddy');
  });
});

describe('salt text', () => {
  test.each([
    ['total salts, which fresh fertiliser also raises', SALINE_ONION],
    ['harm starts near 1.2 dS/m', SALINE_ONION],
    ['for an average crop', {...SALINE_ONION, crop: null}],
    ['again after the next watering', {moisturePct: 8}],
    ['tested for sodium', {soilTest: {testDate: RECENT_TEST_DATE, ph: 8.8}}],
  ])('mentions "%s" for %j', (expectedText, scenario) => {
    expect(analyseScenario(scenario).naClAdvice).toContain(expectedText);
  });
});

describe('nutrient text', () => {
  test('a low estimate has its reason, its leaf symptom and a soil test', () => {
    expect(getNutrientRow('K', {stateId: 'punjab'}).advice).toBe(
      'Most soils in your state are low in it. Look for burnt edges on old leaves. Get a soil test before you buy fertiliser.',
    );
  });

  test('low nitrogen under a legume mentions that the crop fixes it', () => {
    expect(getNutrientRow('N', {crop: 'chickpea'}).advice).toContain(
      report.nutrient.fixedByCrop,
    );
  });
});

describe('overview', () => {
  test('the summary states the water status, then findings by descending score', () => {
    expect(
      analyseScenario({...HOT_DRY_CHICKPEA, tempC: 25, ecDsM: 1.5}).summary,
    ).toBe(
      'The soil is dry. Salt in the soil may lower the yield sharply. The risk of root rot is moderate.',
    );
  });

  test('watering precedes the field check', () => {
    expect(
      analyseScenario(HOT_DRY_CHICKPEA).recommendedActions.slice(0, 2),
    ).toEqual([report.irrigation.irrigateNow, report.risk.check.brittleRoots]);
  });

  test('a healthy field with a soil test needs only the next measurement', () => {
    const soilTest = {testDate: RECENT_TEST_DATE, nitrogenKgHa: 400};
    expect(
      analyseScenario({crop: 'wheat', tempC: 18, soilTest}).recommendedActions,
    ).toEqual([report.action.keepMeasuring]);
  });
});
