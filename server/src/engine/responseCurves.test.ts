import {
  applyOddsRatio,
  getTempResponse,
} from '@bhunadi/server/src/engine/responseCurves';

test.each([
  [-10, 0],
  [10, 0],
  [15, 0.2265],
  [20, 0.6],
  [25, 0.9065],
  [29, 1],
  [35, 0.7302],
  [39, 0.1887],
  [40, 0],
  [70, 0],
])(
  'the response to %d °C for cardinals 10/29/40 is %d',
  (tempC, expectedResponse) => {
    expect(
      getTempResponse(tempC, {minC: 10, optimumC: 29, maxC: 40}),
    ).toBeCloseTo(expectedResponse, 4);
  },
);

test.each([
  [0, 0],
  [0.5, 0.75],
  [1, 1],
])('an odds ratio of 3 maps %d to %d', (fraction, expectedFraction) => {
  expect(applyOddsRatio(fraction, 3)).toBe(expectedFraction);
});
