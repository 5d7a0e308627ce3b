import {
  deleteAccount,
  signOut,
} from '@bhunadi/mobile/src/model/account/accountActions';
import {scopeToAccount} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {saveConnectedDevice} from '@bhunadi/mobile/src/persistence/deviceRepository';
import {FAULTS} from '@bhunadi/mobile/test/fixtures/fakeTransport';
import {
  OTHER_PROFILE,
  TEST_PROFILE,
} from '@bhunadi/mobile/test/fixtures/profile';
import {
  advanceTime,
  createSignedInPhone,
  RESTORE_ROUTE,
} from '@bhunadi/mobile/test/fixtures/testPhone';

jest.useFakeTimers();

const DELETION_ROUTE = 'POST /account/deletion';

let phone;

const listAllRows = async () => {
  const tables = await phone.database.queryRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable = await Promise.all(
    tables.map(({name}) => phone.database.queryRows(`SELECT * FROM ${name}`)),
  );
  return rowsByTable.flat();
};

beforeEach(async () => {
  phone = await createSignedInPhone();
  await phone.analyseReading(await phone.insertReading());
  await phone.runMutation('deleteReading', (await phone.insertReading()).id);
  await saveConnectedDevice(scopeToAccount(phone.database, TEST_PROFILE.id), {
    btAddress: 'AA',
    name: 'Probe',
  });
});

test('wipes every table and the token', async () => {
  await phone.dispatch(deleteAccount());

  expect(await listAllRows()).toEqual([]);
  expect(await phone.tokenStorage.loadCredentials()).toBeNull();
});

test('signs out with the reason accountDeleted', async () => {
  await phone.dispatch(deleteAccount());

  expect(phone.getState().account).toMatchObject({
    profile: null,
    signOutReason: 'accountDeleted',
  });
});

test.each([
  ['a refused connection', FAULTS.refusedConnection],
  ["a captive portal's page", FAULTS.captivePortal],
  ["a captive portal's JSON", () => ({status: 200, body: {captive: true}})],
])('wipes nothing after %s', async (_name, fault) => {
  const expectedRows = await listAllRows();
  phone.faults[DELETION_ROUTE] = fault;

  await expect(phone.dispatch(deleteAccount())).rejects.toMatchObject({
    code: 'connection',
  });
  expect(await listAllRows()).toEqual(expectedRows);
});

test('wipes a second phone at its next request', async () => {
  phone.server.deletedAccountIds.add(TEST_PROFILE.id);

  await phone.analyseReading(await phone.insertReading());

  expect(await listAllRows()).toEqual([]);
});

test('wipes a second phone that is only opened', async () => {
  phone.server.deletedAccountIds.add(TEST_PROFILE.id);

  await phone.restart();
  await advanceTime(3_000);

  expect(await listAllRows()).toEqual([]);
});

test('deletes the last CSV export', async () => {
  await phone.shareSheet.shareCsv('readings.csv', 'North plot');

  await phone.dispatch(deleteAccount());

  expect(phone.shareSheet.sharedFiles).toEqual([]);
});

test('wipes a second phone whose next request is its sign-out', async () => {
  phone.server.deletedAccountIds.add(TEST_PROFILE.id);

  await phone.runAction(signOut());

  expect(await listAllRows()).toEqual([]);
});

test('stores nothing from a restore page that arrives after the wipe', async () => {
  await phone.runAction(signOut());
  phone.faults[RESTORE_ROUTE] = FAULTS.slowResponse;
  await phone.signIn();

  await phone.dispatch(deleteAccount());
  await advanceTime(5_000);

  expect(await listAllRows()).toEqual([]);
});

test("keeps another account's records", async () => {
  const reading = await phone.insertReading();
  await phone.runAction(signOut());
  await phone.signIn(OTHER_PROFILE);

  await phone.dispatch(deleteAccount());

  await phone.signIn();
  expect(await phone.runQuery('getReading', reading.id)).not.toBeNull();
});
