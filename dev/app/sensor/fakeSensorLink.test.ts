import {createFakeSensorLink} from '@bhunadi/dev/app/sensor/fakeSensorLink';
import {
  selectCaptureWarning,
  selectHasNoData,
  selectIsConnectionWeak,
  selectIsStableInSoil,
} from '@bhunadi/mobile/src/model/sensor/sampleSelectors';
import {selectCapture} from '@bhunadi/mobile/src/model/sensor/selectCapture';
import {
  connectDevice,
  prepareSensor,
  startScan,
} from '@bhunadi/mobile/src/model/sensor/sensorActions';
import {
  createSignedInStore,
  createTestServices,
} from '@bhunadi/mobile/test/createTestStore';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const createPreparedStore = async () => {
  const store = await createSignedInStore(
    await createTestServices({sensorLink: createFakeSensorLink()}),
  );
  await store.dispatch(prepareSensor());
  return store;
};

const streamDevice = async (name: string, durationMs: number) => {
  const {dispatch, getState} = await createPreparedStore();
  dispatch(
    connectDevice(
      getState().sensor.pairedDevices.find(device => device.name === name)!,
    ),
  );
  await jest.advanceTimersByTimeAsync(durationMs);
  return getState();
};

test('"Soil Probe" gives its constant values after 6 s', async () => {
  expect(selectCapture(await streamDevice('Soil Probe', 6_000))).toMatchObject({
    moisturePct: 30,
    ecDsM: 1,
    tempC: 25,
    sampleCount: 5,
  });
});

test.each(['Waterlogged soil', 'Hot dry soil', 'Saline soil'])(
  '"%s" becomes stable between 5 s and 9 s',
  async name => {
    expect(selectIsStableInSoil(await streamDevice(name, 5_000))).toBe(false);
    expect(selectIsStableInSoil(await streamDevice(name, 9_000))).toBe(true);
  },
);

test('"Probe in air" gives the air warning', async () => {
  expect(selectCaptureWarning(await streamDevice('Probe in air', 5_000))).toBe(
    'sensorInAir',
  );
});

test('"Bad lines" gives a weak connection', async () => {
  expect(selectIsConnectionWeak(await streamDevice('Bad lines', 5_000))).toBe(
    true,
  );
});

test.each(['Out of range', 'Silent'])('"%s" gives no data', async name => {
  expect(selectHasNoData(await streamDevice(name, 10_000))).toBe(true);
});

test('the device that a scan finds can be paired and connected', async () => {
  const {dispatch, getState} = await createPreparedStore();
  dispatch(startScan());
  await jest.advanceTimersByTimeAsync(3_000);
  dispatch(connectDevice(getState().sensor.discoveredDevices[0]));
  await jest.advanceTimersByTimeAsync(0);
  expect(getState().sensor).toMatchObject({
    connectionStatus: 'connected',
    discoveredDevices: [],
  });
});
