import {getRiskLevel} from '@bhunadi/common/src/riskLevel';

test.each([
  [0, 'low'],
  [33, 'low'],
  [34, 'moderate'],
  [66, 'moderate'],
  [67, 'high'],
  [100, 'high'],
])('a score of %d is %s', (score, expectedLevel) => {
  expect(getRiskLevel(score)).toBe(expectedLevel);
});
