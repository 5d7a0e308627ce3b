import fc from 'fast-check';

import {CROP_IDS} from '@bhunadi/common/src/crops';
import {MEASUREMENT_RANGES, type Range} from '@bhunadi/common/src/limits';
import {
  SOIL_TEST_PARAMETERS,
  SOIL_TEST_RANGES,
} from '@bhunadi/common/src/soilTest';
import {SOIL_TYPES} from '@bhunadi/common/src/soilTypes';
import {STATE_IDS} from '@bhunadi/common/src/states';
import {
  OLD_TEST_DATE,
  RECENT_TEST_DATE,
  type Scenario,
} from '@bhunadi/server/src/engine/test/scenarios';

/** Uniform in steps of 0.01; fc.double would concentrate its values near 0. */
export const createDecimalArbitrary = ({
  min,
  max,
}: Range): fc.Arbitrary<number> =>
  fc
    .noBias(fc.integer({min: min * 100, max: max * 100}))
    .map(hundredths => hundredths / 100);

const createMeasurementArbitrary = (
  validRange: Range,
  typicalRange: Range,
): fc.Arbitrary<number> =>
  fc.oneof(
    {weight: 1, arbitrary: fc.constantFrom(validRange.min, validRange.max)},
    {weight: 3, arbitrary: createDecimalArbitrary(validRange)},
    {weight: 12, arbitrary: createDecimalArbitrary(typicalRange)},
  );

const soilTestArbitrary = fc.record({
  ...Object.fromEntries(
    SOIL_TEST_PARAMETERS.map(name => [
      name,
      fc.oneof(
        fc.constantFrom(null, 0),
        createDecimalArbitrary(SOIL_TEST_RANGES[name]),
      ),
    ]),
  ),
  ph: fc.option(createDecimalArbitrary(SOIL_TEST_RANGES.ph)),
  testDate: fc.constantFrom(RECENT_TEST_DATE, OLD_TEST_DATE),
});

/** Covers every valid input, with most measurements in the range of real fields. */
const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.record({
  moisturePct: createMeasurementArbitrary(MEASUREMENT_RANGES.moisturePct, {
    min: 5,
    max: 55,
  }),
  ecDsM: createMeasurementArbitrary(MEASUREMENT_RANGES.ecDsM, {min: 0, max: 2}),
  tempC: createMeasurementArbitrary(MEASUREMENT_RANGES.tempC, {
    min: 10,
    max: 40,
  }),
  crop: fc.option(fc.constantFrom(...CROP_IDS, 'dragon fruit')),
  soilType: fc.option(fc.constantFrom(...SOIL_TYPES)),
  stateId: fc.option(fc.constantFrom(...STATE_IDS)),
  soilTest: fc.option(soilTestArbitrary, {freq: 3}),
  weather: fc.option(
    fc.record({
      airTempC: createDecimalArbitrary({min: -20, max: 50}),
      humidityPct: createDecimalArbitrary({min: 0, max: 100}),
      rain7dMm: createMeasurementArbitrary(
        {min: 0, max: 600},
        {min: 0, max: 60},
      ),
      forecastRain3dMm: createMeasurementArbitrary(
        {min: 0, max: 300},
        {min: 0, max: 40},
      ),
    }),
  ),
  climate: fc.option(
    fc.record({
      degreeDays30d: createDecimalArbitrary({min: 0, max: 900}),
      aridityIndex30d: createDecimalArbitrary({min: 0, max: 3}),
    }),
  ),
  readingAgeHours: fc.constantFrom(0, 1, 24, 100),
});

export const assertForAllScenarios = (
  assertion: (scenario: Scenario) => void,
  runCount = 2000,
): void =>
  fc.assert(fc.property(scenarioArbitrary, assertion), {
    seed: 1,
    numRuns: runCount,
    unbiased: true,
  });
