import {
  getDistanceKm,
  sortFields,
} from '@bhunadi/mobile/src/model/field/fieldSort';

const PUNE = {lat: 18.52, lon: 73.85};
const MUMBAI = {lat: 19.08, lon: 72.88};

test.each([
  ['name', 'name', ['orchard', 'Plot 2', 'Plot 10', 'खेत २', 'खेत १०']],
  ['highestRisk', 'highestRiskScore', [70, 20, 0, null]],
  ['distance', 'distanceKm', [0, 2, 10, null]],
])('the order %s sorts %s as %j', (sortOrder, property, values) => {
  const fields = values.map(value => ({[property]: value}));

  expect(sortFields([...fields].reverse(), sortOrder)).toEqual(fields);
});

test('a field without readings sorts by its creation time', () => {
  const fields = [
    {createdAt: '2026-01-01', lastCapturedAt: '2026-06-03'},
    {createdAt: '2026-06-02', lastCapturedAt: null},
    {createdAt: '2026-02-01', lastCapturedAt: '2026-06-01'},
  ];

  expect(sortFields([...fields].reverse(), 'latestReading')).toEqual(fields);
});

test('Mumbai is 120 km from Pune', () => {
  expect(getDistanceKm(PUNE, MUMBAI)).toBeCloseTo(120, 0);
});

test('the distance is null without both positions', () => {
  expect(getDistanceKm(null, MUMBAI)).toBeNull();
  expect(getDistanceKm(PUNE, {lat: null, lon: null})).toBeNull();
});
