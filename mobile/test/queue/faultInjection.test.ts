import fc from 'fast-check';

import {retryAllAnalyses} from '@bhunadi/mobile/src/model/analysisQueue/queueActions';
import {FAULTS} from '@bhunadi/mobile/test/fixtures/fakeTransport';
import {TEST_PROFILE} from '@bhunadi/mobile/test/fixtures/profile';
import {
  advanceTime,
  ANALYSE_ROUTE,
  createSignedInPhone,
} from '@bhunadi/mobile/test/fixtures/testPhone';

jest.useFakeTimers();

const SEED = 20270108;
const READING_COUNT = 200;

const FAULT_NAMES = [
  'none',
  'slowResponse',
  'refusedConnection',
  'droppedResponse',
  'timeout',
  'badGateway',
  'rateLimit',
  'captivePortal',
];

const EVENTS = {
  goOffline: phone => phone.setOffline(true),
  goOnline: phone => phone.setOffline(false),
  restart: phone => phone.restart(),
  expireToken: phone => phone.server.profilesByToken.clear(),
  retryAll: phone => phone.runAction(retryAllAnalyses()),
  waitOneSecond: () => advanceTime(1_000),
  waitOneMinute: () => advanceTime(60_000),
};

/** Returns a function that yields a reproducible sequence of `values`. */
const createPicker = values => {
  const sequence = fc.sample(fc.constantFrom(...values), {
    seed: SEED,
    numRuns: 5_000,
    unbiased: true,
  });
  return () => sequence.pop();
};

const signInIfNeeded = async phone => {
  if (!phone.getState().account.profile) {
    await phone.signIn();
  }
};

/** Resolves to the readings, and to the names of the conditions that occurred. */
const captureUnderFaults = async phone => {
  const pickFault = createPicker(FAULT_NAMES);
  const pickEvent = createPicker(Object.keys(EVENTS));
  const conditions = new Set();
  const readings = [];

  phone.faults[ANALYSE_ROUTE] = (deliver, request) => {
    const faultName = pickFault();
    conditions.add(faultName);
    return faultName === 'none'
      ? deliver()
      : FAULTS[faultName](deliver, request);
  };

  const applyEvent = async reading => {
    await signInIfNeeded(phone);
    const eventName = pickEvent();
    const {status} = await phone.runQuery('getReading', reading.id);
    await EVENTS[eventName](phone);
    conditions.add(`${eventName} while ${status}`);
    conditions.add(phone.getState().account.signOutReason);
    await signInIfNeeded(phone);
  };

  while (readings.length < READING_COUNT) {
    const reading = await phone.insertReading();
    readings.push(reading);
    await applyEvent(reading);
    await Promise.all([
      phone.analyseReading(reading),
      phone.analyseReading(reading),
    ]);
    await applyEvent(reading);
    await applyEvent(reading);
    await applyEvent(reading);
  }
  return {readings, conditions};
};

const recoverNetwork = async phone => {
  delete phone.faults[ANALYSE_ROUTE];
  await phone.setOffline(false);
  await advanceTime(60_000);
  await signInIfNeeded(phone);
  await phone.runAction(retryAllAnalyses());
  await signInIfNeeded(phone);
};

test('phone and server each hold one diagnosis per request after 200 readings under faults', async () => {
  const phone = await createSignedInPhone();

  const {readings, conditions} = await captureUnderFaults(phone);
  await recoverNetwork(phone);

  expect([...conditions]).toEqual(
    expect.arrayContaining([
      ...FAULT_NAMES,
      ...['saved', 'pending', 'sending', 'failed', 'analysed'].map(
        status => `restart while ${status}`,
      ),
      'goOffline while sending',
      'sessionExpired',
    ]),
  );
  const phoneDiagnoses = await phone.database.queryRows(
    'SELECT id, reading_id AS readingId FROM diagnoses',
  );
  const serverAnalyses = phone.server.listAnalyses(TEST_PROFILE.id);
  expect(phoneDiagnoses.map(({readingId}) => readingId).sort()).toEqual(
    readings.map(({id}) => id).sort(),
  );
  expect(serverAnalyses.map(({result}) => result.id).sort()).toEqual(
    phoneDiagnoses.map(({id}) => id).sort(),
  );
  expect(await phone.runQuery('getQueueCounts')).toEqual({
    waitingCount: 0,
    failedCount: 0,
  });
});
