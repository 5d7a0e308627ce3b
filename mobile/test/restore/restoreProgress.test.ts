import {signOut} from '@bhunadi/mobile/src/model/account/accountActions';
import {countReadings} from '@bhunadi/mobile/src/model/reading/loadExportPage';
import {resumeRestore} from '@bhunadi/mobile/src/model/restore/restoreActions';
import {FAULTS} from '@bhunadi/mobile/test/fixtures/fakeTransport';
import {
  OTHER_PROFILE,
  TEST_PROFILE,
} from '@bhunadi/mobile/test/fixtures/profile';
import {
  buildAnalysisRequest,
  buildField,
} from '@bhunadi/mobile/test/fixtures/records';
import {
  advanceTime,
  ALL_FIELDS,
  createTestPhone,
  RESTORE_ROUTE,
} from '@bhunadi/mobile/test/fixtures/testPhone';

jest.useFakeTimers();

const ANALYSIS_COUNT = 5;

let phone;

const getRestoreState = () => phone.getState().restore;

const interruptAfterFirstPage = async () => {
  phone.faults[RESTORE_ROUTE] = (deliver, {cursor}) =>
    cursor ? undefined : deliver();
  await phone.signIn();
  delete phone.faults[RESTORE_ROUTE];
};

beforeEach(async () => {
  phone = await createTestPhone();
  for (let index = 0; index < ANALYSIS_COUNT; index++) {
    phone.server.addAnalysis(
      TEST_PROFILE.id,
      buildAnalysisRequest(buildField()),
    );
  }
});

test('reports progress after each page', async () => {
  phone.faults[RESTORE_ROUTE] = FAULTS.slowResponse;
  await phone.signIn();
  expect(getRestoreState()).toEqual({
    status: 'running',
    restoredCount: 0,
    totalCount: null,
  });

  await advanceTime(10_000);
  expect(getRestoreState()).toEqual({
    status: 'running',
    restoredCount: 4,
    totalCount: 5,
  });

  await advanceTime(5_000);
  expect(getRestoreState().status).toBe('idle');
});

test('shows each page on a subscribed screen', async () => {
  phone.faults[RESTORE_ROUTE] = FAULTS.slowResponse;
  await phone.signIn();
  const getFields = await phone.subscribeToQuery('listFields', ALL_FIELDS);

  await advanceTime(5_000);

  expect(getFields().pages[0].totalCount).toBe(2);
});

test('does not delay a capture or its analysis', async () => {
  phone.faults[RESTORE_ROUTE] = FAULTS.slowResponse;
  await phone.signIn();
  const reading = await phone.insertReading();

  await phone.analyseReading(reading);

  expect((await phone.runQuery('getReading', reading.id)).status).toBe(
    'analysed',
  );
});

test('reports an interruption with the progress so far', async () => {
  await interruptAfterFirstPage();

  expect(getRestoreState()).toEqual({
    status: 'interrupted',
    restoredCount: 2,
    totalCount: 5,
  });
});

test.each([
  ['resumeRestore', () => phone.runAction(resumeRestore())],
  ['10 s', () => advanceTime(10_000)],
  ['a network change', () => phone.setOffline(false)],
  ['a restart', () => phone.restart()],
])('downloads only the remaining pages after %s', async (_name, resume) => {
  await interruptAfterFirstPage();
  phone.requests.length = 0;

  await resume();

  expect(phone.listRequests(RESTORE_ROUTE)).toHaveLength(2);
  expect(await phone.dispatch(countReadings({}))).toBe(ANALYSIS_COUNT);
});

test('does not download again at a start-up after the restore has finished', async () => {
  await phone.signIn();
  phone.requests.length = 0;

  await phone.restart();

  expect(phone.requests).toEqual([]);
});

test("shows nothing of an account's late page to the next account", async () => {
  phone.faults[RESTORE_ROUTE] = FAULTS.slowResponse;
  await phone.signIn();
  delete phone.faults[RESTORE_ROUTE];
  await phone.runAction(signOut());
  await phone.signIn(OTHER_PROFILE);

  await advanceTime(5_000);

  expect(getRestoreState().restoredCount).toBe(0);
  expect(await phone.dispatch(countReadings({}))).toBe(0);
});
