import {HOUR_MS} from '@bhunadi/server/src/time';
import {summarizeWeather} from '@bhunadi/server/src/weather/weatherSummary';

const CAPTURE_HOUR_MS = Date.parse('2026-07-20T06:00:00Z');
const SYNTHETIC_HOUR = {airTempC: 20, humidityPct: 60, rainMm: 0, et0Mm: 0.2};

/** valuesByOffset is keyed by hours after the capture hour. */
const summarizeHours = (valuesByOffset, defaults = {}) => {
  const hours = new Map();
  for (let offset = -730; offset <= 80; offset++) {
    hours.set(CAPTURE_HOUR_MS + offset * HOUR_MS, {
      ...SYNTHETIC_HOUR,
      ...defaults,
      ...valuesByOffset[offset],
    });
  }
  return summarizeWeather(hours, CAPTURE_HOUR_MS);
};

test('temperature and humidity are those of the capture hour', () => {
  const values = {airTempC: 31.5, humidityPct: 82};
  expect(summarizeHours({0: values}).weather).toMatchObject(values);
});

test.each([
  [-168, 0, 0],
  [-167, 5, 0],
  [0, 5, 0],
  [1, 0, 5],
  [72, 0, 5],
  [73, 0, 0],
])(
  '5 mm at hour %d gives %d mm of past and %d mm of forecast rain',
  (offset, rain7dMm, forecastRain3dMm) => {
    expect(summarizeHours({[offset]: {rainMm: 5}}).weather).toMatchObject({
      rain7dMm,
      forecastRain3dMm,
    });
  },
);

test.each([
  [25, 450],
  [10, 0],
  [-5, 0],
])('a month at %d °C has %d degree-days', (airTempC, expectedDegreeDays) => {
  expect(summarizeHours({}, {airTempC}).climate.degreeDays30d).toBe(
    expectedDegreeDays,
  );
});

test('the aridity index is rain over ET0 in the 720 hours before capture', () => {
  const {climate} = summarizeHours({
    [-720]: {rainMm: 500},
    [-719]: {rainMm: 72},
    1: {rainMm: 500},
  });
  expect(climate.aridityIndex30d).toBe(0.5);
});

test.each([0, 12])(
  'the aridity index is finite with %d mm of rain and no ET0',
  rainMm => {
    expect(
      summarizeHours({0: {rainMm}}, {et0Mm: 0}).climate.aridityIndex30d,
    ).toBe(rainMm);
  },
);

test.each([
  ['airTempC', 0],
  ['humidityPct', 0],
  ['rainMm', -167],
  ['rainMm', 72],
])('a null %s at hour %d gives no summary', (variable, offset) => {
  expect(summarizeHours({[offset]: {[variable]: null}})).toEqual({
    weather: null,
    climate: null,
  });
});

test.each(['airTempC', 'rainMm', 'et0Mm'])(
  'a null %s three weeks earlier omits only the climate',
  variable => {
    expect(summarizeHours({[-504]: {[variable]: null}})).toEqual({
      weather: summarizeHours({}).weather,
      climate: null,
    });
  },
);

test('a null outside the required hours is ignored', () => {
  expect(summarizeHours({1: {airTempC: null}, 73: {rainMm: null}})).toEqual(
    summarizeHours({}),
  );
});
