import {getDepletionFraction} from '@bhunadi/common/src/cropWater';
import {getWaterBalance} from '@bhunadi/server/src/engine/waterBalance';

const SOILS = {
  loamySand: {upperLimitPct: 15, lowerLimitPct: 6},
  silt: {upperLimitPct: 32, lowerLimitPct: 15},
  siltyClay: {upperLimitPct: 35, lowerLimitPct: 23},
};
const ROOT_DEPTHS_M = {onion: 0.4, tomato: 0.8, maize: 1.2};

const getBalance = (cropId, soilName, moisturePct) =>
  getWaterBalance({
    ...SOILS[soilName],
    moisturePct,
    depthM: ROOT_DEPTHS_M[cropId],
    depletionFraction: getDepletionFraction(cropId),
  });

test.each([
  ['onion', 'loamySand', 36, 11],
  ['onion', 'silt', 68, 20],
  ['onion', 'siltyClay', 48, 14],
  ['tomato', 'loamySand', 72, 29],
  ['tomato', 'silt', 136, 54],
  ['tomato', 'siltyClay', 96, 38],
  ['maize', 'loamySand', 108, 59],
  ['maize', 'silt', 204, 112],
  ['maize', 'siltyClay', 144, 79],
])(
  'FAO-56 example 36: %s in %s has TAW %d mm and RAW %d mm',
  (cropId, soilName, expectedTotalMm, expectedReadilyMm) => {
    expect(getBalance(cropId, soilName, 20)).toMatchObject({
      totalAvailableMm: expect.closeTo(expectedTotalMm, 0),
      readilyAvailableMm: expect.closeTo(expectedReadilyMm, 0),
    });
  },
);

test.each([
  [40, 0],
  [25, 56],
  [5, 136],
])(
  'depletion at %d percent moisture is %d mm, between 0 and TAW',
  (moisturePct, expectedMm) => {
    expect(getBalance('tomato', 'silt', moisturePct).depletionMm).toBeCloseTo(
      expectedMm,
    );
  },
);
