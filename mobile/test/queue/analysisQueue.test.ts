import {
  startSync,
  stopSync,
} from '@bhunadi/mobile/src/model/analysisQueue/queueActions';
import {FAULTS} from '@bhunadi/mobile/test/fixtures/fakeTransport';
import {
  advanceTime,
  ANALYSE_ROUTE,
  createSignedInPhone,
} from '@bhunadi/mobile/test/fixtures/testPhone';

jest.useFakeTimers();

let phone, reading;

const getReading = () => phone.runQuery('getReading', reading.id);
const listSentBodies = () =>
  phone.listRequests(ANALYSE_ROUTE).map(request => request.body);

beforeEach(async () => {
  phone = await createSignedInPhone();
  reading = await phone.insertReading();
});

test('shows a subscribed screen each status from saved to analysed', async () => {
  phone.faults[ANALYSE_ROUTE] = FAULTS.slowResponse;
  const getShownReading = await phone.subscribeToQuery(
    'getReading',
    reading.id,
  );
  expect(getShownReading().status).toBe('saved');

  await phone.analyseReading(reading);
  expect(getShownReading().status).toBe('sending');

  await advanceTime(5_000);
  expect(getShownReading().status).toBe('analysed');
});

test('keeps a request pending while offline', async () => {
  await phone.setOffline(true);
  await phone.analyseReading(reading, 'ta');

  expect(await getReading()).toMatchObject({
    status: 'pending',
    errorMessage: null,
    requestedLanguage: 'ta',
  });
  expect(listSentBodies()).toEqual([]);
});

test('sends a pending request when the network returns after a restart', async () => {
  await phone.setOffline(true);
  await phone.analyseReading(reading);
  await phone.restart();

  await phone.setOffline(false);

  expect((await getReading()).status).toBe('analysed');
});

test('makes one request for a double tap', async () => {
  phone.faults[ANALYSE_ROUTE] = FAULTS.slowResponse;

  await phone.analyseReading(reading);
  await phone.analyseReading(reading);
  await advanceTime(60_000);

  expect(listSentBodies()).toHaveLength(1);
});

test('sends the newest request before the backlog', async () => {
  phone.faults[ANALYSE_ROUTE] = FAULTS.slowResponse;
  await phone.analyseReading(await phone.insertReading());
  await phone.analyseReading(await phone.insertReading());

  await phone.analyseReading(reading);
  await advanceTime(5_000);

  expect(listSentBodies()[1].reading.id).toBe(reading.id);
});

test('shows a request that was interrupted by termination as pending', async () => {
  phone.faults[ANALYSE_ROUTE] = FAULTS.slowResponse;
  await phone.analyseReading(reading);
  await phone.setOffline(true);

  await phone.restart();

  expect((await getReading()).status).toBe('pending');
});

test('adds a diagnosis in the requested language on a re-run', async () => {
  await phone.analyseReading(reading, 'en');
  await phone.analyseReading(reading, 'ta');

  expect(
    await phone.runQuery('listReadingDiagnoses', reading.id),
  ).toMatchObject([{language: 'ta'}, {language: 'en'}]);
});

test('keeps a request for another language that is made while sending', async () => {
  phone.faults[ANALYSE_ROUTE] = FAULTS.slowResponse;
  await phone.analyseReading(reading, 'en');
  await phone.analyseReading(reading, 'hi');
  await advanceTime(10_000);

  expect(
    await phone.runQuery('listReadingDiagnoses', reading.id),
  ).toMatchObject([{language: 'hi'}, {language: 'en'}]);
});

test('keeps the earlier diagnosis when a re-run fails', async () => {
  await phone.analyseReading(reading);
  phone.faults[ANALYSE_ROUTE] = FAULTS.badGateway;

  await phone.analyseReading(reading);

  expect(await getReading()).toMatchObject({
    status: 'failed',
    diagnosisId: listSentBodies()[0].requestId,
  });
});

test('counts waiting and failed readings for a subscribed screen', async () => {
  const getCounts = await phone.subscribeToQuery('getQueueCounts');
  phone.faults[ANALYSE_ROUTE] = FAULTS.badGateway;
  await phone.analyseReading(reading);
  phone.faults[ANALYSE_ROUTE] = FAULTS.slowResponse;
  await phone.analyseReading(await phone.insertReading());
  await phone.analyseReading(await phone.insertReading());

  expect(getCounts()).toEqual({waitingCount: 2, failedCount: 1});
});

test('refreshes the lists after the last result of a burst', async () => {
  const getCounts = await phone.subscribeToQuery('getQueueCounts');
  await phone.setOffline(true);
  await phone.analyseReading(reading);
  await phone.analyseReading(await phone.insertReading());

  await phone.setOffline(false);
  await advanceTime(500);

  expect(getCounts().waitingCount).toBe(0);
});

test('sends nothing after stopSync', async () => {
  phone.faults[ANALYSE_ROUTE] = FAULTS.refusedConnection;
  await phone.analyseReading(reading);

  await phone.runAction(stopSync());
  await advanceTime(10_000);
  await phone.setOffline(false);

  expect(listSentBodies()).toHaveLength(1);
});

test('runs one worker after a repeated startSync', async () => {
  await phone.runAction(startSync());

  await phone.analyseReading(reading);

  expect(listSentBodies()).toHaveLength(1);
});
