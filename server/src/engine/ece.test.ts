import {estimateEce} from '@bhunadi/server/src/engine/ece';

test.each([
  [1, 30, 'sand', 4.012, 5.764],
  [1, 30, 'loam', 2.863, 2.789],
  [1, 30, 'clay', 2.31, 1.366],
  [0.3, 20, 'sandyLoam', 1.706, 1.286],
  [0.3, 20, 'clayLoam', 1.217, 0.115],
  [0.3, 20, 'blackCotton', 0.982, 0.049],
  [2.5, 40, 'sand', 8.105, 15.25],
  [2.5, 40, 'loam', 5.784, 9.329],
  [2.5, 40, 'clay', 4.666, 6.373],
])(
  'bulk EC %d at %d percent moisture in %s gives the mean of Hilhorst (%d) and Rhoades (%d)',
  (bulkEc, moisturePct, soilType, hilhorstEce, rhoadesEce) => {
    expect(estimateEce(bulkEc, moisturePct, soilType)).toBeCloseTo(
      (hilhorstEce + rhoadesEce) / 2,
      2,
    );
  },
);

test('a bulk EC of 0 gives an ECe of 0', () => {
  expect(estimateEce(0, 30, 'clay')).toBe(0);
});
