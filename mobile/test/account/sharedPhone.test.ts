import {
  signOut,
  updateProfile,
} from '@bhunadi/mobile/src/model/account/accountActions';
import {retryAllAnalyses} from '@bhunadi/mobile/src/model/analysisQueue/queueActions';
import {loadExportPage} from '@bhunadi/mobile/src/model/reading/loadExportPage';
import {FAULTS} from '@bhunadi/mobile/test/fixtures/fakeTransport';
import {
  OTHER_PROFILE,
  TEST_PROFILE,
} from '@bhunadi/mobile/test/fixtures/profile';
import {
  FIELD_INPUT,
  insertDiagnosis,
  insertField,
  insertReading,
} from '@bhunadi/mobile/test/fixtures/records';
import {
  advanceTime,
  ALL_FIELDS,
  ANALYSE_ROUTE,
  createSignedInPhone,
  RESTORE_ROUTE,
} from '@bhunadi/mobile/test/fixtures/testPhone';

jest.useFakeTimers();

let phone, field, reading, diagnosis;

const switchAccount = async profile => {
  await phone.runAction(signOut());
  await phone.signIn(profile);
};

const readAllRecords = async () => ({
  fields: await phone.listItems('listFields', ALL_FIELDS),
  field: await phone.runQuery('getField', field.id),
  suggestions: await phone.runQuery('getFieldSuggestions'),
  readings: await phone.listItems('listReadings', {}),
  reading: await phone.runQuery('getReading', reading.id),
  readingCount: await phone.runQuery('countFieldReadings', field.id),
  localOnlyCount: await phone.runQuery('countLocalOnlyReadings'),
  queueCounts: await phone.runQuery('getQueueCounts'),
  trendPoints: await phone.runQuery('listTrendPoints', field.id),
  diagnosis: await phone.runQuery('getDiagnosis', diagnosis.id),
  readingDiagnoses: await phone.runQuery('listReadingDiagnoses', reading.id),
  fieldDiagnoses: await phone.listItems('listFieldDiagnoses', field.id),
  exportRows: (await phone.dispatch(loadExportPage({}, null))).items,
});

beforeEach(async () => {
  phone = await createSignedInPhone();
  await phone.setOffline(true);
  field = await insertField(phone.database, {clientName: 'Patil'});
  reading = await insertReading(phone.database, field);
  diagnosis = await insertDiagnosis(phone.database, reading);
  await phone.analyseReading(await insertReading(phone.database, field));
});

test('another account reads none of the records', async () => {
  await switchAccount(OTHER_PROFILE);

  expect(await readAllRecords()).toEqual({
    fields: [],
    field: null,
    suggestions: {lastStateId: null, clientNames: []},
    readings: [],
    reading: null,
    readingCount: 0,
    localOnlyCount: 0,
    queueCounts: {waitingCount: 0, failedCount: 0},
    trendPoints: [],
    diagnosis: null,
    readingDiagnoses: [],
    fieldDiagnoses: [],
    exportRows: [],
  });
});

test('sign-out empties the query cache', async () => {
  await readAllRecords();

  await phone.dispatch(signOut());

  expect(JSON.stringify(phone.getState())).not.toContain(field.name);
});

test('a query that is in flight at sign-out caches nothing', async () => {
  const signOutDone = phone.dispatch(signOut());
  const getCachedField = await phone.subscribeToQuery('getField', field.id);
  await signOutDone;

  expect(getCachedField()).toBeUndefined();
});

test('the records are unchanged after another account writes to the same ids', async () => {
  const expectedRecords = await readAllRecords();

  await switchAccount(OTHER_PROFILE);
  await phone.runMutation('saveField', {fieldId: field.id, input: FIELD_INPUT});
  await phone.runMutation('deleteReading', reading.id);
  await phone.runMutation('deleteField', field.id);
  await switchAccount(TEST_PROFILE);

  expect(await readAllRecords()).toEqual(expectedRecords);
});

test('another account sends none of the queue', async () => {
  await phone.runMutation('deleteReading', reading.id);
  await switchAccount(OTHER_PROFILE);
  phone.requests.length = 0;

  await phone.setOffline(false);
  await phone.runAction(retryAllAnalyses());

  expect(phone.requests).toMatchObject([{route: RESTORE_ROUTE}]);
});

test("a request is not sent with another account's token", async () => {
  await phone.tokenStorage.saveCredentials({
    accountId: OTHER_PROFILE.id,
    token: 'other-token',
  });

  await phone.setOffline(false);

  expect(phone.listRequests(ANALYSE_ROUTE)).toEqual([]);
});

test('a result that arrives after the switch is stored for the account that requested it', async () => {
  phone.faults[ANALYSE_ROUTE] = FAULTS.slowResponse;
  await phone.setOffline(false);
  await switchAccount(OTHER_PROFILE);

  await advanceTime(5_000);

  expect(
    await phone.database.queryRows('SELECT owner_id AS ownerId FROM diagnoses'),
  ).toEqual([{ownerId: TEST_PROFILE.id}, {ownerId: TEST_PROFILE.id}]);
});

test('a profile update that arrives after the switch is ignored', async () => {
  phone.faults['PATCH /account/profile'] = FAULTS.slowResponse;
  phone.dispatch(updateProfile({role: 'consultant'}));
  await advanceTime();
  await switchAccount(OTHER_PROFILE);

  await advanceTime(5_000);

  expect(phone.getState().account.profile).toEqual(OTHER_PROFILE);
});
