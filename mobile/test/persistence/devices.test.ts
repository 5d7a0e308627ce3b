import {scopeToAccount} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {
  clearLastConnectedDevice,
  findLastConnectedDevice,
  saveConnectedDevice,
} from '@bhunadi/mobile/src/persistence/deviceRepository';
import {
  createSignedInStore,
  createTestServices,
} from '@bhunadi/mobile/test/createTestStore';
import {
  OTHER_PROFILE,
  TEST_PROFILE,
} from '@bhunadi/mobile/test/fixtures/profile';

let database;
let otherDatabase;

const saveDevice = (btAddress, name = 'Probe') =>
  saveConnectedDevice(database, {btAddress, name});

beforeEach(async () => {
  const services = await createTestServices();
  await createSignedInStore(services);
  database = scopeToAccount(services.database, TEST_PROFILE.id);
  otherDatabase = scopeToAccount(services.database, OTHER_PROFILE.id);
});

test('finds the device that connected last', async () => {
  await saveDevice('AA');
  const device = await saveDevice('BB');

  expect(await findLastConnectedDevice(database)).toEqual(device);
});

test('keeps the id of a known address', async () => {
  const {id} = await saveDevice('AA');

  expect(await saveDevice('AA', 'Renamed')).toMatchObject({
    id,
    name: 'Renamed',
  });
});

test('does not fall back to an earlier device after the last is cleared', async () => {
  await saveDevice('AA');
  await saveDevice('BB');

  await clearLastConnectedDevice(database);

  expect(await findLastConnectedDevice(database)).toBeNull();
});

test("does not find another account's device", async () => {
  await saveDevice('AA');

  expect(await findLastConnectedDevice(otherDatabase)).toBeNull();
});
