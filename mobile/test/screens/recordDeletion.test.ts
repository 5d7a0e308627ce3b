import {fireEvent, screen} from '@testing-library/react-native';

import {
  openDiagnosis,
  openFieldDetail,
  openReading,
} from '@bhunadi/mobile/test/app/openScreen';
import {renderSignedInApp, services} from '@bhunadi/mobile/test/app/renderApp';
import {
  failNextWrite,
  listStoredFields,
  listStoredReadings,
} from '@bhunadi/mobile/test/app/storedRecords';
import {
  advanceTime,
  doubleTapControl,
  getActiveWindow,
  getControl,
  getTitle,
  pressSystemBack,
  swipeRowLeft,
  tapControl,
  tapControls,
} from '@bhunadi/mobile/test/app/userActions';
import {
  insertField,
  insertReading,
} from '@bhunadi/mobile/test/fixtures/records';

test('the confirmation names the field and counts its readings', async () => {
  await openReading();

  await tapControls('Back', 'Delete field');

  expect(getTitle()).toBe('Delete “North plot”?');
  expect(getActiveWindow().getByText('1')).toBeOnTheScreen();
});

test('deleting from Field detail returns to Fields without the field', async () => {
  await openFieldDetail();

  await tapControls('Delete field', 'Delete');

  expect(screen.getByText(/^No fields yet/)).toBeOnTheScreen();
});

test('back closes the confirmation and keeps the field', async () => {
  await openFieldDetail();
  await tapControl('Delete field');

  await pressSystemBack();

  expect(getTitle()).toBe('Field');
  expect(await listStoredFields()).toHaveLength(1);
});

test('a failed deletion shows the error in the confirmation', async () => {
  await openFieldDetail();
  failNextWrite();

  await tapControls('Delete field', 'Delete');

  expect(
    getActiveWindow().getByText(/storage could not be used/),
  ).toBeOnTheScreen();
});

test('a short swipe does not open the confirmation', async () => {
  await insertField(services.database);
  await renderSignedInApp();

  await swipeRowLeft('North plot', 40);

  expect(getTitle()).toBe('Fields');
});

test('TalkBack opens the confirmation with an action instead of a swipe', async () => {
  await insertField(services.database);
  await renderSignedInApp();

  fireEvent(getControl('North plot'), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await advanceTime();

  expect(getTitle()).toBe('Delete “North plot”?');
});

test('deleting a reading keeps the other readings of its field', async () => {
  const field = await insertField(services.database);
  await insertReading(services.database, field, {moisturePct: 11});
  await insertReading(services.database, field, {moisturePct: 22});
  await renderSignedInApp();

  await tapControls('North plot', '11.0 %', 'Delete reading', 'Delete');

  expect(screen.queryByText('11.0 %')).not.toBeOnTheScreen();
  expect(screen.getByText('22.0 %')).toBeOnTheScreen();
});

test('deleting an analysed reading also deletes it on the server', async () => {
  await openDiagnosis();
  const [reading] = await listStoredReadings();

  await tapControls('Delete reading', 'Delete');

  expect(services.analysisApi.deletedReadingIds).toEqual([reading.id]);
});

test('a double tap on Delete closes only the screen of the reading', async () => {
  await openReading();
  await tapControl('Delete reading');

  await doubleTapControl('Delete');

  expect(getTitle()).toBe('Field');
});
