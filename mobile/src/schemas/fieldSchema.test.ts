import {
  createFieldFormValues,
  createFieldSchema,
} from '@bhunadi/mobile/src/schemas/fieldSchema';
import {i18n} from '@bhunadi/mobile/src/translations/i18n';
import {FIELD_INPUT} from '@bhunadi/mobile/test/fixtures/records';

const validateField = values =>
  createFieldSchema(i18n.t).validateSync({
    ...createFieldFormValues({name: 'Plot'}),
    ...values,
  });

test('empty inputs become null', () => {
  expect(validateField({})).toEqual({
    name: 'Plot',
    clientName: null,
    crop: null,
    soilType: null,
    stateId: null,
    areaAcres: null,
    lat: null,
    lon: null,
  });
});

test('an unedited form gives the stored values', () => {
  expect(validateField(createFieldFormValues(FIELD_INPUT))).toEqual(
    FIELD_INPUT,
  );
});

test.each([
  [{name: '  नदी का खेत '}, {name: 'नदी का खेत'}],
  [{name: 'x'.repeat(60)}, {name: 'x'.repeat(60)}],
  [{name: 'Plot\0\uD800 🌾'}, {name: 'Plot 🌾'}],
  [{areaAcres: '10,000'}, {areaAcres: 10_000}],
  [
    {lat: '0', lon: '0'},
    {lat: 0, lon: 0},
  ],
  [
    {lat: '-90', lon: '180'},
    {lat: -90, lon: 180},
  ],
])('accepts %j', (values, expected) => {
  expect(validateField(values)).toMatchObject(expected);
});

test.each([
  [{name: ' '}, 'Enter a name'],
  [{name: '\u200B'}, 'Enter a name'],
  [{name: 'x'.repeat(61)}, 'at most 60 characters'],
  [{crop: 'x'.repeat(61)}, 'at most 60 characters'],
  [{areaAcres: '0'}, 'Enter an area above 0'],
  [{areaAcres: '10000.1'}, 'at most 10000 acres'],
  [{areaAcres: 'two'}, 'Enter only a number'],
  [{lat: '90.1', lon: '0'}, 'from -90 to 90'],
  [{lat: '0', lon: '-180.1'}, 'from -180 to 180'],
  [{lat: '18.52'}, 'Enter both latitude and longitude'],
  [{lon: '0'}, 'Enter both latitude and longitude'],
])('rejects %j', (values, message) => {
  expect(() => validateField(values)).toThrow(message);
});
