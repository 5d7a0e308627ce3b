import {getRisk} from '@bhunadi/server/src/engine/test/scenarios';

// The cases are model-labelled. The cited studies support each direction and range;
// the exact inputs and the expected levels are judgements. Sources: docs/engine.md.

const createCase = (crop, soilType, moisturePct, tempC, overrides = {}) => ({
  crop,
  soilType,
  moisturePct,
  tempC,
  ...overrides,
});

const MONSOON = {
  ecDsM: 0.3,
  weather: {airTempC: 29, humidityPct: 90, rain7dMm: 120, forecastRain3dMm: 40},
};
const DROUGHT = {
  ecDsM: 0.06,
  weather: {airTempC: 34, humidityPct: 25, rain7dMm: 0},
};
const RAISED = ['moderate', 'high'];

// prettier-ignore
describe.each([
  ['rootRot', [
    ['tomato in hot, saturated soil (Littrell and McCarter 1970)', ['high'], createCase('tomato', 'loam', 44, 32, MONSOON)],
    ['citrus in saturated clay (Lad et al. 2021)', ['high'], createCase('citrus', 'clay', 51, 26, MONSOON)],
    ['chickpea in hot, dry soil (Srinivas et al. 2017)', ['high'], createCase('chickpea', 'sandyLoam', 11, 35, DROUGHT)],
    ['chickpea at the wilting point of hot black cotton soil', ['high'], createCase('chickpea', 'blackCotton', 27, 35)],
    ['sorghum in dry soil at 40 °C (Arora and Pareek 2013)', ['high'], createCase('sorghum', 'loam', 13, 40)],
    ['chickpea in warm, wet soil (Tamang and Saha 2023)', RAISED, createCase('chickpea', 'loam', 35, 28)],
    ['soybean in cool, saturated soil (Thomson et al. 1971)', RAISED, createCase('soybean', 'loam', 44, 17)],
    ['tomato in cold, drained soil', ['low'], createCase('tomato', 'loam', 20, 11)],
    ['tomato, a minor host of dry rot, in hot, dry soil', ['low'], createCase('tomato', 'loam', 13, 36, DROUGHT)],
    ['flooded rice', ['low'], createCase('rice', 'clay', 52, 28, MONSOON)],
  ]],
  ['bacterialWilt', [
    ['tomato in hot, wet soil (Delhi and Solan trials)', ['high'], createCase('tomato', 'loam', 36, 32)],
    ['ginger in the monsoon', RAISED, createCase('ginger', 'loam', 37, 29, MONSOON)],
    ['potato in cool, wet soil (Milling et al. 2009)', RAISED, createCase('potato', 'loam', 36, 21)],
    ['tomato in wet soil at 16 °C', ['low'], createCase('tomato', 'loam', 36, 16)],
    ['tomato in wet soil at 20 °C (Delhi and Solan trials)', ['low'], createCase('tomato', 'loam', 36, 20)],
    ['tomato in wet soil at 45 °C (Kongkiattikajorn and Thepa 2007)', ['low'], createCase('tomato', 'loam', 36, 45)],
    ['tomato in hot, dry soil (Solan trial)', ['low'], createCase('tomato', 'loam', 12, 32)],
    ['flooded rice, a non-host', ['low'], createCase('rice', 'clay', 52, 31, MONSOON)],
  ]],
  ['nematode', [
    ['okra in warm sand near field capacity', ['high'], createCase('okra', 'sand', 11, 29)],
    ['tomato in warm, moist sandy loam', ['high'], createCase('tomato', 'sandyLoam', 20, 28)],
    ['wheat in cool, moist sandy loam', ['moderate'], createCase('wheat', 'sandyLoam', 20, 18)],
    ['tomato below the base temperature (Goodell and Ferris)', ['low'], createCase('tomato', 'sandyLoam', 20, 9)],
    ['tomato at 45 °C', ['low'], createCase('tomato', 'sandyLoam', 20, 45)],
    ['rice in flooded clay loam (Soriano et al. 2000)', ['low'], createCase('rice', 'clayLoam', 48, 28)],
    ['rice in flooded sandy loam (Soriano et al. 2000)', ['moderate'], createCase('rice', 'sandyLoam', 42, 28)],
  ]],
])('%s level', (disease, cases) => {
  test.each(cases)('for %s is one of %j', (_, expectedLevels, scenario) => {
    expect(expectedLevels).toContain(getRisk(disease, scenario).level);
  });
});

// Each row has the case with the higher score, then the change that must lower it.
// prettier-ignore
describe.each([
  ['rootRot', [
    ['hot soil under sorghum is moist (Arora and Pareek 2013)', createCase('sorghum', 'loam', 13, 35), {moisturePct: 26}],
    ['dry soil under sorghum cools from 40 to 30 °C', createCase('sorghum', 'loam', 13, 40), {tempC: 30}],
    ['dry soil under chickpea cools from 35 to 30 °C', createCase('chickpea', 'loam', 14, 35), {tempC: 30}],
    ['dry soil under chickpea cools from 30 to 25 °C', createCase('chickpea', 'loam', 14, 30), {tempC: 25}],
    ['soil under tomato is not saline (Triky-Dotan et al. 2005)', createCase('tomato', 'loam', 33, 23, {ecDsM: 1.21}), {ecDsM: 0.21}],
    ['saturated soil under chilli has had no rain', createCase('chilli', 'loam', 45, 27, MONSOON), {weather: {rain7dMm: 0}}],
  ]],
  ['bacterialWilt', [
    ['soil under tomato cools from 33 to 25 °C (Solan trial)', createCase('tomato', 'loam', 32, 33), {tempC: 25}],
    ['soil under tomato drains (Solan trial)', createCase('tomato', 'loam', 34, 30), {moisturePct: 24}],
    ['chilli replaces potato in cool soil', createCase('potato', 'loam', 36, 19), {crop: 'chilli'}],
  ]],
  ['nematode', [
    ['clay replaces sandy loam (Prot and Van Gundy)', createCase('tomato', 'sandyLoam', 21, 28), {soilType: 'clay', moisturePct: 35}],
    ['the soil dries (Goodell and Ferris)', createCase('tomato', 'sandyLoam', 20, 28), {moisturePct: 7}],
    ['rice is flooded (Soriano et al. 2000)', createCase('rice', 'clayLoam', 32, 28), {moisturePct: 48}],
  ]],
])('%s score', (disease, cases) => {
  test.each(cases)('is lower when %s', (_, scenario, change) => {
    expect(getRisk(disease, {...scenario, ...change}).score).toBeLessThan(getRisk(disease, scenario).score);
  });
});
