import fc from 'fast-check';

import {CROP_IDS} from '@bhunadi/common/src/crops';
import {SOIL_TYPES} from '@bhunadi/common/src/soilTypes';
import {getWaterBands, getWaterStatus} from '@bhunadi/common/src/waterStatus';

test.each([
  [13, 'dry'],
  [21.3, 'dry'],
  [21.4, 'adequate'],
  [27, 'adequate'],
  [36, 'wet'],
  [45, 'waterlogged'],
  [100, 'waterlogged'],
])(
  'tomato in loam at %d percent moisture is %s',
  (moisturePct, expectedStatus) => {
    expect(getWaterStatus(moisturePct, 'loam', 'tomato')).toBe(expectedStatus);
  },
);

test('the status of one moisture value depends on the soil type', () => {
  expect(getWaterStatus(25, 'sand', null)).toBe('wet');
  expect(getWaterStatus(25, 'blackCotton', null)).toBe('dry');
});

test('a crop with a smaller depletion fraction is dry earlier', () => {
  expect(getWaterStatus(20, 'loam', 'onion')).toBe('dry');
  expect(getWaterStatus(20, 'loam', 'cotton')).toBe('adequate');
});

test('flooded paddy is adequate', () => {
  expect(getWaterStatus(60, 'clay', 'rice')).toBe('adequate');
});

test('paddy below 80% of saturation is dry', () => {
  expect(getWaterStatus(41, 'clay', 'rice')).toBe('dry');
});

test('bands are non-empty and contiguous for every soil type and crop', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...SOIL_TYPES),
      fc.constantFrom(...CROP_IDS, null),
      (soilType, cropId) => {
        getWaterBands(soilType, cropId).forEach((band, index, bands) => {
          expect(band.minPct).toBe(bands[index - 1]?.maxPct ?? 0);
          expect(band.maxPct).toBeGreaterThan(band.minPct);
        });
      },
    ),
    {seed: 1},
  );
});
