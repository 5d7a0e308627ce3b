import {signOut} from '@bhunadi/mobile/src/model/account/accountActions';
import {FAULTS} from '@bhunadi/mobile/test/fixtures/fakeTransport';
import {TEST_PROFILE} from '@bhunadi/mobile/test/fixtures/profile';
import {
  buildAnalysisRequest,
  buildField,
  FIELD_INPUT,
  insertField,
  insertReading,
} from '@bhunadi/mobile/test/fixtures/records';
import {
  advanceTime,
  createSignedInPhone,
  createTestPhone,
  RESTORE_ROUTE,
} from '@bhunadi/mobile/test/fixtures/testPhone';

jest.useFakeTimers();

let phone, field;

const addServerAnalysis = (fieldOverrides = {}, resultOverrides = {}) =>
  phone.server.addAnalysis(
    TEST_PROFILE.id,
    buildAnalysisRequest({...field, ...fieldOverrides}),
    resultOverrides,
  );

const listServerAnalyses = () => phone.server.listAnalyses(TEST_PROFILE.id);
const getField = () => phone.runQuery('getField', field.id);

const signInAgain = async () => {
  await phone.runAction(signOut());
  await phone.signIn();
};

beforeEach(async () => {
  phone = await createTestPhone();
  field = buildField();
});

test('a new phone gets the field, reading and diagnosis that the old phone had', async () => {
  await phone.signIn();
  await insertField(phone.database, {
    ...field,
    soilTest: {testDate: '2026-05-01', ph: 7.2},
  });
  await phone.analyseReading(
    await insertReading(phone.database, field, {
      deviceId: 'probe',
      lat: 18.5,
      lon: 73.8,
      note: 'विहिरीजवळ',
    }),
  );
  const diagnosisId = listServerAnalyses()[0].result.id;
  const detail = await phone.runQuery('getDiagnosis', diagnosisId);

  const newPhone = await createSignedInPhone(phone.server);

  expect(await newPhone.runQuery('getDiagnosis', diagnosisId)).toEqual({
    ...detail,
    reading: {...detail.reading, deviceId: null},
  });
});

test('applies the field version with the newest updatedAt', async () => {
  addServerAnalysis({name: 'Older', updatedAt: '2026-06-02T00:00:00Z'});
  addServerAnalysis({name: 'Newest', updatedAt: '2026-06-02T00:00:00.500Z'});
  addServerAnalysis({name: 'Oldest', updatedAt: '2026-06-01T00:00:00+00:00'});

  await phone.signIn();

  expect((await getField()).name).toBe('Newest');
});

test("keeps a local edit, even if the phone's clock is behind the restored version", async () => {
  addServerAnalysis({updatedAt: '2999-01-01T00:00:00.000Z'});
  await phone.signIn();
  await phone.runMutation('saveField', {
    fieldId: field.id,
    input: {...FIELD_INPUT, name: 'Edited'},
  });

  await signInAgain();

  expect((await getField()).name).toBe('Edited');
});

test('does not duplicate a diagnosis that the phone has', async () => {
  const {readingId} = addServerAnalysis();
  await phone.signIn();

  await signInAgain();

  expect(await phone.runQuery('listReadingDiagnoses', readingId)).toHaveLength(
    1,
  );
});

test('skips an incomplete result and restores the others', async () => {
  addServerAnalysis({}, {nutrients: []});
  const {id} = addServerAnalysis();

  await phone.signIn();

  expect(await phone.listItems('listFieldDiagnoses', field.id)).toMatchObject([
    {id},
  ]);
});

test('does not restore a reading that is deleted while its page is in flight', async () => {
  const {readingId} = addServerAnalysis();
  await phone.signIn();
  phone.faults[RESTORE_ROUTE] = FAULTS.slowResponse;
  await signInAgain();

  await phone.runMutation('deleteReading', readingId);
  await advanceTime(5_000);

  expect(await phone.runQuery('getReading', readingId)).toBeNull();
});

describe('a field that is deleted before its last page arrives', () => {
  beforeEach(async () => {
    addServerAnalysis();
    addServerAnalysis();
    addServerAnalysis();
    phone.faults[RESTORE_ROUTE] = FAULTS.slowResponse;
    await phone.signIn();
    await advanceTime(5_000);
    await phone.runMutation('deleteField', field.id);
    await advanceTime(5_000);
    delete phone.faults[RESTORE_ROUTE];
  });

  test('is not restored', async () => {
    expect(await getField()).toBeNull();
  });

  test('has its remaining readings deleted on the server', () => {
    expect(listServerAnalyses()).toEqual([]);
  });

  test('keeps on the server an analysis that another phone makes later', async () => {
    addServerAnalysis();

    await signInAgain();

    expect(listServerAnalyses()).toHaveLength(1);
  });
});
