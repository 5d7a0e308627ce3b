import {
  SOIL_TEST_PARAMETERS,
  SOIL_TEST_RANGES,
} from '@bhunadi/common/src/soilTest';
import {
  convertToSoilTest,
  createSoilCardFormValues,
  createSoilCardSchema,
} from '@bhunadi/mobile/src/schemas/soilTestSchema';
import {i18n} from '@bhunadi/mobile/src/translations/i18n';

const BOTH_OXIDES = {phosphorusKgHa: true, potassiumKgHa: true};

const convertForm = values =>
  convertToSoilTest(
    createSoilCardSchema(i18n.t).validateSync({
      ...createSoilCardFormValues(null),
      testDate: '2026-03-01',
      ...values,
    }),
  );

test('an empty input becomes null, and 0 stays 0', () => {
  expect(convertForm({zincMgKg: '0'})).toMatchObject({zincMgKg: 0, ph: null});
});

test('requires the date', () => {
  expect(() => convertForm({ph: '7', testDate: null})).toThrow(
    'Choose the date',
  );
});

test('requires at least one value', () => {
  expect(() => convertForm({})).toThrow('at least one value');
});

test.each(SOIL_TEST_PARAMETERS)('rejects %s outside its range', parameter => {
  const {min, max} = SOIL_TEST_RANGES[parameter];
  const message = `from ${min} to ${max}`;

  expect(() => convertForm({[parameter]: `${min - 0.1}`})).toThrow(message);
  expect(() => convertForm({[parameter]: `${max + 0.1}`})).toThrow(message);
});

test('converts only the values that are marked as oxides', () => {
  expect(
    convertForm({
      phosphorusKgHa: '45.8',
      potassiumKgHa: '240',
      isOxide: {phosphorusKgHa: true},
    }),
  ).toMatchObject({phosphorusKgHa: 20, potassiumKgHa: 240});
});

test('the largest oxide values convert to the largest element values', () => {
  expect(
    convertForm({
      phosphorusKgHa: '1145',
      potassiumKgHa: '3600',
      isOxide: BOTH_OXIDES,
    }),
  ).toMatchObject({phosphorusKgHa: 500, potassiumKgHa: 3000});
});

test('the error for an oxide gives the range as an oxide', () => {
  expect(() =>
    convertForm({phosphorusKgHa: '1146', isOxide: BOTH_OXIDES}),
  ).toThrow('from 0 to 1145');
});

test('saving a stored card again does not repeat the oxide conversion', () => {
  const soilTest = convertForm({phosphorusKgHa: '50', isOxide: BOTH_OXIDES});

  expect(convertForm(createSoilCardFormValues(soilTest))).toEqual(soilTest);
});
