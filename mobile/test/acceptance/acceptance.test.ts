import {act, screen} from '@testing-library/react-native';

import {LANGUAGE_NAMES} from '@bhunadi/common/src/languages';
import {TRANSLATIONS} from '@bhunadi/mobile/src/translations/resources';
import {
  openDeviceConnect,
  openFieldForm,
  openLiveCapture,
  openReading,
} from '@bhunadi/mobile/test/app/openScreen';
import {
  renderApp,
  renderSignedInApp,
  services,
  setOffline,
  setPhoneLanguage,
} from '@bhunadi/mobile/test/app/renderApp';
import {
  listStoredFields,
  listStoredReadings,
} from '@bhunadi/mobile/test/app/storedRecords';
import {
  advanceTime,
  getCard,
  getControl,
  getTitle,
  swipeRowLeft,
  tapControl,
  tapControls,
  waitForListRefresh,
} from '@bhunadi/mobile/test/app/userActions';
import {
  insertField,
  insertReading,
} from '@bhunadi/mobile/test/fixtures/records';

test('1. A fresh install on a Tamil phone preselects Tamil and continues in Tamil', async () => {
  setPhoneLanguage('ta');
  await renderApp();
  expect(getControl(LANGUAGE_NAMES.ta)).toBeChecked();

  await tapControl(TRANSLATIONS.ta.general.continue);

  expect(getControl(TRANSLATIONS.ta.signIn.submit)).toBeOnTheScreen();
  expect(
    screen.queryAllByText(/[a-z]/i).map(text => text.props.children),
  ).toEqual([]);
});

test('2. Fields shows the empty state and the Add button without data', async () => {
  await renderSignedInApp();

  expect(
    screen.getByText('No fields yet – add your first field'),
  ).toBeOnTheScreen();
  expect(getControl('Add field')).toBeEnabled();
});

test('3. Saving an empty name shows an inline error and stores nothing', async () => {
  await openFieldForm();

  await tapControl('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(await listStoredFields()).toEqual([]);
});

test('4. A denied Bluetooth permission shows the explanation and "Open settings"', async () => {
  services.sensorLink.setOptions({availability: 'permissionDenied'});

  await openDeviceConnect();

  expect(screen.getByText(/reads your probe over Bluetooth/)).toBeOnTheScreen();
  expect(getControl('Open settings')).toBeEnabled();
});

test('5. Capture after 6 seconds stores the streamed values with sampleCount 5', async () => {
  await openLiveCapture();
  await advanceTime(6_000);

  await tapControl('Capture');

  expect(await listStoredReadings()).toMatchObject([
    {moisturePct: 30, ecDsM: 1, tempC: 25, sampleCount: 5},
  ]);
});

test('6. An out-of-range sample is dropped and leaves the moisture tile unchanged', async () => {
  await openLiveCapture();
  await advanceTime(1_000);

  await act(async () => services.sensorLink.emitLine('M=140;EC=1;T=25'));

  expect(getCard('Moisture').getByText('30.0 %')).toBeOnTheScreen();
  expect(screen.getByText('Measuring: 1 of 5')).toBeOnTheScreen();
});

test('7. The "No data" banner appears 10 seconds after the stream stops', async () => {
  await openLiveCapture();
  await advanceTime(2_000);
  services.sensorLink.setOptions({isStreamPaused: true});

  await advanceTime(9_999);
  expect(screen.queryByText(/^No data/)).not.toBeOnTheScreen();

  await advanceTime(1);
  expect(screen.getByText('No data – check probe insertion')).toBeOnTheScreen();
});

test('8. A reading is pending in airplane mode, and analysed when the network returns', async () => {
  services.networkMonitor.setOffline(true);
  await openReading();

  await tapControl('Analyse');
  expect(screen.getByText('Pending')).toBeOnTheScreen();

  await setOffline(false);
  expect(await listStoredReadings()).toMatchObject([{status: 'analysed'}]);
  expect(getTitle()).toBe('Diagnosis');
});

test('9. A full result shows 3 risk cards, 12 nutrient rows, the Na/Cl index and the disclaimer', async () => {
  await openReading();

  await tapControl('Analyse');

  expect(getCard('Fungal root rot').getByText('20 / 100')).toBeOnTheScreen();
  expect(getCard('Bacterial wilt').getByText('15 / 100')).toBeOnTheScreen();
  expect(getCard('Nematodes').getByText('10 / 100')).toBeOnTheScreen();
  expect(getCard('Nutrients').getAllByRole('listitem')).toHaveLength(12);
  expect(
    getCard('Salt stress (Na/Cl index)').getByText('18 / 100'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^Guidance only/)).toBeOnTheScreen();
});

test('10. A result without zinc fails the reading with "Incomplete result"', async () => {
  services.analysisApi.setBehavior({missingNutrient: 'Zn'});
  await openReading();

  await tapControl('Analyse');

  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText('Incomplete result')).toBeOnTheScreen();
});

test('11. A risk score of 70 shows High on the card and on the home badge', async () => {
  services.analysisApi.setBehavior({result: {riskScores: {rootRot: 70}}});
  await openReading();

  await tapControl('Analyse');
  expect(getCard('Fungal root rot').getByText('High')).toBeOnTheScreen();

  await tapControls('Back', 'Back');
  await waitForListRefresh();
  expect(getCard('North plot').getByText('High')).toBeOnTheScreen();
});

test('12. Deleting a field removes it from Fields and its 2 readings from History', async () => {
  const field = await insertField(services.database);
  await insertReading(services.database, field);
  await insertReading(services.database, field);
  await renderSignedInApp();
  await tapControl('History');
  expect(screen.getAllByText('North plot')).toHaveLength(2);

  await tapControl('Fields');
  await swipeRowLeft('North plot');
  await tapControl('Delete');

  expect(screen.getByText(/^No fields yet/)).toBeOnTheScreen();
  await tapControl('History');
  expect(screen.getByText('No readings yet')).toBeOnTheScreen();
});
