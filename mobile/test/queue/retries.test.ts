import {retryAllAnalyses} from '@bhunadi/mobile/src/model/analysisQueue/queueActions';
import {FAULTS} from '@bhunadi/mobile/test/fixtures/fakeTransport';
import {
  advanceTime,
  ANALYSE_ROUTE,
  createSignedInPhone,
} from '@bhunadi/mobile/test/fixtures/testPhone';

jest.useFakeTimers();

const HOUR_MS = 3_600_000;

let phone, reading;

const getReading = () => phone.runQuery('getReading', reading.id);
const listAttempts = () => phone.listRequests(ANALYSE_ROUTE);
const countRequestIds = () =>
  new Set(listAttempts().map(({body}) => body.requestId)).size;

const analyseWithFault = fault => {
  phone.faults[ANALYSE_ROUTE] = fault;
  return phone.analyseReading(reading);
};

beforeEach(async () => {
  phone = await createSignedInPhone();
  reading = await phone.insertReading();
});

test.each([
  ['refusedConnection', 'pending', 'connection', 4],
  ['captivePortal', 'pending', 'connection', 4],
  ['timeout', 'failed', 'timeout', 4],
  ['badGateway', 'failed', 'serverError', 4],
  ['rateLimit', 'failed', 'rateLimited', 4],
  ['incompleteResult', 'failed', 'incompleteResult', 1],
  ['rejectedRequest', 'failed', 'requestRejected', 1],
])(
  '%s ends as %s with the error %s after %i attempts',
  async (faultName, status, errorMessage, attemptCount) => {
    await analyseWithFault(FAULTS[faultName]);
    await advanceTime(HOUR_MS);

    expect(await getReading()).toMatchObject({
      status,
      errorMessage,
      diagnosisId: null,
    });
    expect(listAttempts()).toHaveLength(attemptCount);
  },
);

test('times out after 45 s', async () => {
  await analyseWithFault(FAULTS.timeout);

  await advanceTime(44_999);
  expect((await getReading()).status).toBe('sending');
  await advanceTime(1);
  expect((await getReading()).status).toBe('failed');
});

test('rejects a result that answers another request', async () => {
  await analyseWithFault(deliver => ({
    status: 200,
    body: {...deliver().body, id: reading.id},
  }));

  expect((await getReading()).errorMessage).toBe('incompleteResult');
});

test('retries after 10 s, 60 s and 5 min, also across a restart', async () => {
  const startMs = Date.now();
  await analyseWithFault(FAULTS.badGateway);
  await advanceTime(30_000);
  await phone.restart();
  await advanceTime(HOUR_MS);

  expect(listAttempts().map(({sentAtMs}) => sentAtMs - startMs)).toEqual([
    0, 10_000, 70_000, 370_000,
  ]);
});

test('does not postpone a retry when the clock is set back', async () => {
  await analyseWithFault(FAULTS.badGateway);

  jest.setSystemTime(Date.now() - HOUR_MS);
  await advanceTime(10_000);

  expect(listAttempts()).toHaveLength(2);
});

test('consumes no retry when the network is lost while sending', async () => {
  await analyseWithFault(() => phone.networkMonitor.setOffline(true));
  phone.faults[ANALYSE_ROUTE] = FAULTS.badGateway;

  await phone.setOffline(false);
  await advanceTime(HOUR_MS);

  expect(listAttempts()).toHaveLength(5);
});

test.each([
  ['refusedConnection', 'analysed'],
  ['badGateway', 'failed'],
])(
  'after the last retry of %s, opening the app leaves the reading %s',
  async (faultName, status) => {
    await analyseWithFault(FAULTS[faultName]);
    await advanceTime(HOUR_MS);
    delete phone.faults[ANALYSE_ROUTE];

    phone.networkMonitor.returnToForeground();
    await advanceTime();

    expect((await getReading()).status).toBe(status);
  },
);

test.each(['droppedResponse', 'timeout', 'badGateway', 'rejectedRequest'])(
  'a manual retry after %s reuses the requestId',
  async faultName => {
    await analyseWithFault(FAULTS[faultName]);
    await advanceTime(HOUR_MS);

    await analyseWithFault(undefined);

    expect((await getReading()).status).toBe('analysed');
    expect(countRequestIds()).toBe(1);
  },
);

test('a manual retry after an incomplete result uses a new requestId', async () => {
  await analyseWithFault(FAULTS.incompleteResult);

  await phone.analyseReading(reading);

  expect(countRequestIds()).toBe(2);
});

test('retryAllAnalyses sends failed and pending readings at once', async () => {
  await analyseWithFault(FAULTS.incompleteResult);
  phone.faults[ANALYSE_ROUTE] = FAULTS.refusedConnection;
  await phone.analyseReading(await phone.insertReading());
  delete phone.faults[ANALYSE_ROUTE];

  await phone.runAction(retryAllAnalyses());

  expect(await phone.runQuery('countLocalOnlyReadings')).toBe(0);
});

test('stores a result that arrived while the database was not writable', async () => {
  await analyseWithFault(FAULTS.slowResponse);
  await phone.connection.execAsync('PRAGMA query_only = ON');
  await advanceTime(5_000);

  await phone.connection.execAsync('PRAGMA query_only = OFF');
  await advanceTime(HOUR_MS);

  expect((await getReading()).diagnosisId).toBe(
    listAttempts()[0].body.requestId,
  );
});
