import {
  FIELD_INPUT,
  insertDiagnosis,
  insertField,
  insertReading,
} from '@bhunadi/mobile/test/fixtures/records';
import {
  advanceTime,
  ALL_FIELDS,
  createSignedInPhone,
} from '@bhunadi/mobile/test/fixtures/testPhone';

jest.useFakeTimers();

const SOIL_TEST = {testDate: '2026-05-01', ph: 7.2};

let phone;

const getField = () => phone.runQuery('getField', 'field');
const saveField = (overrides = {}) =>
  phone.runMutation('saveField', {
    fieldId: 'field',
    input: {...FIELD_INPUT, ...overrides},
  });

beforeEach(async () => {
  phone = await createSignedInPhone();
});

test('stores every property as typed', async () => {
  const overrides = {
    name: "मळा'); DROP TABLE fields; --",
    clientName: '007',
    lat: null,
    lon: null,
  };

  await saveField(overrides);

  expect(await getField()).toMatchObject({
    ...FIELD_INPUT,
    ...overrides,
    soilTest: null,
  });
});

test('shows an edit on a subscribed screen', async () => {
  await saveField();
  const getFields = await phone.subscribeToQuery('listFields', ALL_FIELDS);

  await saveField({name: 'Renamed'});

  expect(getFields().pages[0].items).toMatchObject([{name: 'Renamed'}]);
});

test('an edit keeps the soil test and the readings', async () => {
  await saveField();
  await phone.runMutation('saveSoilTest', {
    fieldId: 'field',
    soilTest: SOIL_TEST,
  });
  await insertReading(phone.database, await getField());

  await saveField({name: 'Renamed'});

  expect((await getField()).soilTest).toEqual(SOIL_TEST);
  expect(await phone.runQuery('countFieldReadings', 'field')).toBe(1);
});

test('removes a soil test', async () => {
  await insertField(phone.database, {id: 'field', soilTest: SOIL_TEST});

  await phone.runMutation('saveSoilTest', {fieldId: 'field', soilTest: null});

  expect((await getField()).soilTest).toBeNull();
});

test('a failed write rejects with the code storage', async () => {
  await phone.connection.execAsync('PRAGMA query_only = ON');

  await expect(saveField()).rejects.toMatchObject({code: 'storage'});
});

test('deleting a field deletes its readings and diagnoses', async () => {
  const reading = await phone.insertReading();
  await insertDiagnosis(phone.database, reading);

  await phone.runMutation('deleteField', reading.fieldId);

  expect(
    await phone.database.queryRows(
      'SELECT id FROM readings UNION SELECT id FROM diagnoses',
    ),
  ).toEqual([]);
});

test('takes the risk from the newest diagnosis of the latest reading that has one', async () => {
  const field = await insertField(phone.database);
  const captureOn = day =>
    insertReading(phone.database, field, {
      capturedAt: `2026-06-0${day}T00:00:00.000Z`,
    });
  const [first, second, third] = await Promise.all([1, 2, 3].map(captureOn));
  await insertDiagnosis(phone.database, second, {riskScores: {rootRot: 80}});
  await insertDiagnosis(phone.database, second, {riskScores: {nematode: 70}});
  await insertDiagnosis(phone.database, first, {riskScores: {rootRot: 90}});

  expect(await phone.listItems('listFields', ALL_FIELDS)).toMatchObject([
    {highestRiskScore: 70, lastCapturedAt: third.capturedAt},
  ]);
});

describe('a search with 65 matches', () => {
  const NAMES = Array.from({length: 65}, (_, index) => `Plot ${index}`);
  const QUERY = {...ALL_FIELDS, search: 'plot'};

  beforeEach(() =>
    Promise.all(
      [...NAMES, 'Orchard'].map(name => insertField(phone.database, {name})),
    ),
  );

  test('has 30 of 65 on its first page', async () => {
    const {pages} = await phone.runQuery('listFields', QUERY);

    expect([pages[0].items.length, pages[0].totalCount]).toEqual([30, 65]);
  });

  test('is sorted across pages', async () => {
    const fields = await phone.listItems('listFields', QUERY);

    expect(fields.map(field => field.name)).toEqual(NAMES);
  });
});

test('suggests the last state and each client once, most recent first', async () => {
  for (const overrides of [
    {stateId: 'goa', clientName: 'Patil'},
    {stateId: 'bihar', clientName: 'Kumar'},
    {stateId: null, clientName: 'Patil'},
  ]) {
    await insertField(phone.database, overrides);
    await advanceTime(1);
  }

  expect(await phone.runQuery('getFieldSuggestions')).toEqual({
    lastStateId: 'bihar',
    clientNames: ['Patil', 'Kumar'],
  });
});
