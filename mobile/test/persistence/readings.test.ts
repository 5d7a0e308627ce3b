import {loadExportPage} from '@bhunadi/mobile/src/model/reading/loadExportPage';
import {
  insertDiagnosis,
  insertField,
  insertReading,
  READING_INPUT,
} from '@bhunadi/mobile/test/fixtures/records';
import {createSignedInPhone} from '@bhunadi/mobile/test/fixtures/testPhone';

jest.useFakeTimers();

let phone, field;

const listIds = records => records.map(record => record.id);
const captureAt = time =>
  insertReading(phone.database, field, {
    capturedAt: new Date(time).toISOString(),
  });
const captureSeries = (length, getTime) =>
  Promise.all(Array.from({length}, (_, index) => captureAt(getTime(index))));

beforeEach(async () => {
  phone = await createSignedInPhone();
  field = await insertField(phone.database);
});

test('saves a repeated readingId once', async () => {
  const input = {
    ...READING_INPUT,
    fieldId: field.id,
    tempC: -2.5,
    note: 'கிணறு',
  };

  await phone.runMutation('saveReading', {readingId: 'reading', input});
  await phone.runMutation('saveReading', {readingId: 'reading', input});

  expect(await phone.listItems('listReadings', {})).toMatchObject([
    {
      ...input,
      status: 'saved',
      field: {name: field.name, crop: 'tomato', soilType: 'loam'},
    },
  ]);
});

test('counts the readings without a diagnosis as local only', async () => {
  const [reading] = await captureSeries(3, index => index);
  await insertDiagnosis(phone.database, reading);

  expect(await phone.runQuery('countLocalOnlyReadings')).toBe(2);
});

describe('listReadings', () => {
  test('lists the newest first across pages', async () => {
    const readings = await captureSeries(60, index => index);

    expect(listIds(await phone.listItems('listReadings', {}))).toEqual(
      listIds(readings).reverse(),
    );
  });

  test('lists readings with the same capture time once each', async () => {
    const readings = await captureSeries(65, () => 0);

    expect(listIds(await phone.listItems('listReadings', {})).sort()).toEqual(
      listIds(readings).sort(),
    );
  });

  test('filters by field', async () => {
    const {id} = await captureAt(0);
    await phone.insertReading();

    expect(
      await phone.listItems('listReadings', {fieldId: field.id}),
    ).toMatchObject([{id}]);
  });

  test("includes both dates in the phone's time zone", async () => {
    const [, first, last] = await Promise.all(
      [
        '2026-06-09T23:59:59.999',
        '2026-06-10T00:00',
        '2026-06-11T23:59:59.999',
        '2026-06-12T00:00',
      ].map(captureAt),
    );

    const readings = await phone.listItems('listReadings', {
      startDate: '2026-06-10',
      endDate: '2026-06-11',
    });

    expect(listIds(readings)).toEqual([last.id, first.id]);
  });
});

test("lists a field's diagnoses across pages, the newest reading first", async () => {
  const diagnoses = [];
  for (const reading of await captureSeries(20, index => index)) {
    diagnoses.push(
      await insertDiagnosis(phone.database, reading),
      await insertDiagnosis(phone.database, reading),
    );
  }

  expect(
    listIds(await phone.listItems('listFieldDiagnoses', field.id)),
  ).toEqual(listIds(diagnoses).reverse());
});

describe('loadExportPage', () => {
  test('joins each reading with its field and newest diagnosis', async () => {
    const [older, newer] = await captureSeries(2, index => index);
    const diagnosis = await insertDiagnosis(phone.database, older);
    await insertDiagnosis(phone.database, older, {
      createdAt: '2020-01-01T00:00:00.000Z',
    });

    const {items} = await phone.dispatch(loadExportPage({}, null));

    expect(items).toMatchObject([
      {reading: {id: newer.id}, field, diagnosis: null},
      {reading: {id: older.id}, field, diagnosis},
    ]);
  });

  test('continues from nextCursor', async () => {
    const [oldest] = await captureSeries(201, index => index);

    const {nextCursor} = await phone.dispatch(loadExportPage({}, null));

    expect(await phone.dispatch(loadExportPage({}, nextCursor))).toMatchObject({
      items: [{reading: {id: oldest.id}}],
      nextCursor: null,
    });
  });
});
