import {screen} from '@testing-library/react-native';

import {SOIL_TEST_PARAMETERS} from '@bhunadi/common/src/soilTest';
import {
  openFieldDetail,
  openReading,
} from '@bhunadi/mobile/test/app/openScreen';
import {services} from '@bhunadi/mobile/test/app/renderApp';
import {listStoredFields} from '@bhunadi/mobile/test/app/storedRecords';
import {
  enterText,
  tapControl,
  tapControls,
  typeCalendarDates,
} from '@bhunadi/mobile/test/app/userActions';

const STORED_SOIL_TEST = {
  ...Object.fromEntries(
    SOIL_TEST_PARAMETERS.map(parameter => [parameter, null]),
  ),
  testDate: '2026-03-01',
  ph: 7.5,
};

const enterTestDate = async (date = '01/03/2026') => {
  await tapControl(/^Date of the test/);
  await typeCalendarDates(date);
};

const openSoilTest = async (soilTest = null) => {
  await openFieldDetail({field: {soilTest}});
  await tapControl('Soil Health Card');
};

test("asks for the values in the card's order and units", async () => {
  await openSoilTest();

  expect(
    screen.getAllByText(/^pH$|kg\/ha$|ppm$/).map(text => text.props.children),
  ).toEqual([
    'pH',
    'Nitrogen (N), kg/ha',
    'Phosphorus (P), kg/ha',
    'Potassium (K), kg/ha',
    'Sulphur (S), ppm',
    'Zinc (Zn), ppm',
    'Boron (B), ppm',
    'Iron (Fe), ppm',
    'Manganese (Mn), ppm',
    'Copper (Cu), ppm',
  ]);
});

test('Field detail shows the date of a saved card', async () => {
  await openSoilTest();

  await enterTestDate();
  await enterText('pH', '7.5');
  await tapControl('Save');

  expect(screen.getByText('Tested on 1 Mar 2026')).toBeOnTheScreen();
});

test('a future date is not accepted', async () => {
  await openSoilTest();

  await enterTestDate('01/03/2027');
  await tapControl('Save');

  expect(screen.getByText(/^Choose the date printed/)).toBeOnTheScreen();
});

test('stores P₂O₅ and K₂O as P and K', async () => {
  await openSoilTest(STORED_SOIL_TEST);

  await enterText('Phosphorus (P), kg/ha', '45.8');
  await enterText('Potassium (K), kg/ha', '240');
  await tapControls('P₂O₅', 'K₂O', 'Save');

  expect(await listStoredFields()).toMatchObject([
    {soilTest: {phosphorusKgHa: 20, potassiumKgHa: 200}},
  ]);
});

test('an implausible value gets an inline error and is not stored', async () => {
  await openSoilTest(STORED_SOIL_TEST);

  await enterText('pH', '75');
  await tapControl('Save');

  expect(screen.getByText(/should be from 3 to 11/)).toBeOnTheScreen();
  expect(await listStoredFields()).toMatchObject([{soilTest: {ph: 7.5}}]);
});

test('the next analysis request carries the card', async () => {
  await openReading();
  await tapControls('Back', 'Soil Health Card');
  await enterTestDate();
  await enterText('Zinc (Zn), ppm', '0.4');

  await tapControls('Save', 'Saved', 'Analyse');

  expect(services.analysisApi.requests).toMatchObject([
    {field: {soilTest: {testDate: '2026-03-01', zincMgKg: 0.4, ph: null}}},
  ]);
});

test('removing an edited card asks only one question', async () => {
  await openSoilTest(STORED_SOIL_TEST);
  await enterText('pH', '8');

  await tapControls('Remove this card', 'Delete');

  expect(screen.getByText(/^Add your lab results/)).toBeOnTheScreen();
});
