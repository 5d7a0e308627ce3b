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

const saveDevice = (btAddress, name = 'Probe') =>
  saveConnectedDevice(database, TEST_PROFILE.id, {btAddress, name});

beforeEach(async () => {
  const services = await createTestServices();
  await createSignedInStore(services);
  database = services.database;
});

test('finds the device that connected last', async () => {
  await saveDevice('AA');
  const device = await saveDevice('BB');

  expect(await findLastConnectedDevice(database, TEST_PROFILE.id)).toEqual(
    device,
  );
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

  await clearLastConnectedDevice(database, TEST_PROFILE.id);

  expect(await findLastConnectedDevice(database, TEST_PROFILE.id)).toBeNull();
});

test("does not find another account's device", async () => {
  await saveDevice('AA');

  expect(await findLastConnectedDevice(database, OTHER_PROFILE.id)).toBeNull();
});
