import {FAULTS} from '@bhunadi/mobile/test/fixtures/fakeTransport';
import {TEST_PROFILE} from '@bhunadi/mobile/test/fixtures/profile';
import {
  advanceTime,
  ANALYSE_ROUTE,
  createSignedInPhone,
} from '@bhunadi/mobile/test/fixtures/testPhone';

jest.useFakeTimers();

let phone, reading, deleteRoute;

const listServerAnalyses = () => phone.server.listAnalyses(TEST_PROFILE.id);

beforeEach(async () => {
  phone = await createSignedInPhone();
  reading = await phone.insertReading();
  deleteRoute = `DELETE /readings/${reading.id}`;
});

test.each([
  ['deleteReading', 'id'],
  ['deleteField', 'fieldId'],
])(
  "%s removes only that reading's analyses from the server",
  async (mutation, idProperty) => {
    const otherReading = await phone.insertReading();
    await phone.analyseReading(otherReading);
    await phone.analyseReading(reading);

    await phone.runMutation(mutation, reading[idProperty]);

    expect(listServerAnalyses()).toMatchObject([
      {result: {readingId: otherReading.id}},
    ]);
  },
);

test('sends no deletion for a reading that was never analysed', async () => {
  await phone.runMutation('deleteField', reading.fieldId);

  expect(phone.listRequests(deleteRoute)).toEqual([]);
});

test('leaves no diagnosis on either side when the field is deleted while sending', async () => {
  phone.faults[ANALYSE_ROUTE] = FAULTS.slowResponse;
  await phone.analyseReading(reading);

  await phone.runMutation('deleteField', reading.fieldId);
  await advanceTime(5_000);

  expect(await phone.database.queryRows('SELECT id FROM diagnoses')).toEqual(
    [],
  );
  expect(listServerAnalyses()).toEqual([]);
});

test.each([
  'refusedConnection',
  'captivePortal',
  'badGateway',
  'rejectedRequest',
])('keeps a deletion queued after %s', async faultName => {
  await phone.analyseReading(reading);
  phone.faults[deleteRoute] = FAULTS[faultName];
  await phone.runMutation('deleteReading', reading.id);
  await advanceTime(3_600_000);

  delete phone.faults[deleteRoute];
  await phone.restart();

  expect(listServerAnalyses()).toEqual([]);
});
