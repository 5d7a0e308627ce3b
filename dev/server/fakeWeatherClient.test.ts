import {getFakeWeatherSummary} from '@bhunadi/dev/server/fakeWeatherClient';
import {createAnalysisRequest} from '@bhunadi/server/test/support/requests';

const PUNE = {lat: 18.5, lon: 73.9};
const LUDHIANA = {lat: 30.9, lon: 75.9};
const THANJAVUR = {lat: 10.8, lon: 79.1};

const getClimate = (field, date) =>
  getFakeWeatherSummary(
    createAnalysisRequest({field, reading: {capturedAt: `${date}T06:00:00Z`}}),
  ).climate;

test('the same location and time give the same values', () => {
  expect(getClimate(PUNE, '2026-08-01')).toEqual(
    getClimate(PUNE, '2026-08-01'),
  );
});

test.each([
  [PUNE, '2026-08-01'],
  [THANJAVUR, '2026-12-01'],
])(
  'rain at %j exceeds ET0 in the monsoon month before %s, and not in March',
  (field, date) => {
    expect(getClimate(field, date).aridityIndex30d).toBeGreaterThan(1);
    expect(getClimate(field, '2026-04-01').aridityIndex30d).toBeLessThan(1);
  },
);

test('winter is colder in the north', () => {
  expect(getClimate(LUDHIANA, '2026-01-31').degreeDays30d).toBeLessThan(
    getClimate(THANJAVUR, '2026-01-31').degreeDays30d / 2,
  );
});
