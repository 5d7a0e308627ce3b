import {
  connectDevice,
  forgetDevice,
  prepareSensor,
  startSensorConnection,
  stopSensorConnection,
} from '@bhunadi/mobile/src/model/sensor/sensorActions';
import {sensorSlice} from '@bhunadi/mobile/src/model/sensor/sensorSlice';
import {createSignedInStore} from '@bhunadi/mobile/test/createTestStore';
import {CONNECT_DURATION_MS} from '@bhunadi/mobile/test/native/bluetooth';
import {
  advanceTime,
  HEADSET,
  SENSOR,
  setUpConnectedPhone,
  setUpPhone,
} from '@bhunadi/mobile/test/sensor/setUpPhone';

const restartApp = async ({
  dispatch,
  services,
}: Awaited<ReturnType<typeof setUpPhone>>) => {
  dispatch(stopSensorConnection());
  const store = await createSignedInStore(services);
  store.dispatch(startSensorConnection());
  await advanceTime();
  return store.getState().sensor;
};

const setUpUnreachableSensor = async () => {
  const phone = await setUpPhone();
  phone.bluetooth.isDeviceReachable = false;
  phone.dispatch(connectDevice(SENSOR));
  await advanceTime(100_000);
  return phone;
};

describe('start and stop', () => {
  test('start-up reconnects to the last device', async () => {
    const phone = await setUpConnectedPhone();
    expect(await restartApp(phone)).toMatchObject({
      connectionStatus: 'connected',
      selectedDevice: SENSOR,
    });
  });

  test('start-up does not select a forgotten device', async () => {
    const phone = await setUpConnectedPhone();
    await phone.dispatch(forgetDevice());
    expect((await restartApp(phone)).selectedDevice).toBeNull();
  });

  test('start-up does not connect to a device that is no longer paired', async () => {
    const phone = await setUpConnectedPhone();
    phone.bluetooth.changeBond(SENSOR.address, false);
    expect((await restartApp(phone)).connectionStatus).toBe('disconnected');
  });

  test.each([
    ['stopSensorConnection', stopSensorConnection()],
    ['forgetDevice', forgetDevice()],
  ])('%s closes the socket permanently', async (_name, action) => {
    const {android, bluetooth, dispatch} = await setUpConnectedPhone();
    dispatch(action);
    android.resumeActivity();
    await advanceTime(60_000);
    expect(bluetooth.buffers.size).toBe(0);
  });

  test('stopSensorConnection resets the state and stops following the status', async () => {
    const {android, dispatch, getSensorState} = await setUpConnectedPhone();
    dispatch(stopSensorConnection());
    await advanceTime();
    android.resumeActivity();
    await advanceTime();
    expect(getSensorState()).toEqual(sensorSlice.getInitialState());
  });
});

describe('connecting', () => {
  test('an unreachable device gives connectFailed', async () => {
    const {getSensorState} = await setUpUnreachableSensor();
    expect(getSensorState()).toMatchObject({
      connectionStatus: 'error',
      connectionError: 'connectFailed',
    });
  });

  test('an attempt times out after 20 s', async () => {
    const {bluetooth, dispatch, getSensorState} = await setUpPhone();
    bluetooth.connectDurationMs = 21_000;
    dispatch(connectDevice(SENSOR));
    await advanceTime(20_000);
    expect(getSensorState().connectionError).toBe('connectTimeout');
  });

  test('a socket that opens after the timeout is closed', async () => {
    const {bluetooth, dispatch} = await setUpPhone();
    bluetooth.connectDurationMs = 21_000;
    dispatch(connectDevice(SENSOR));
    await advanceTime(21_500);
    expect(bluetooth.buffers.size).toBe(0);
  });

  test.each([
    ['during', 100],
    ['after', 900],
  ])(
    'choosing another device %s an attempt leaves only its socket open',
    async (_name, delayMs) => {
      const {bluetooth, dispatch} = await setUpPhone();
      dispatch(connectDevice(HEADSET));
      await advanceTime(delayMs);
      dispatch(connectDevice(SENSOR));
      await advanceTime();
      expect([...bluetooth.buffers.keys()]).toEqual([SENSOR.address]);
    },
  );

  test('choosing the same device twice makes one attempt', async () => {
    const {bluetooth, dispatch} = await setUpPhone();
    dispatch(connectDevice(SENSOR));
    await advanceTime(100);
    dispatch(connectDevice(SENSOR));
    await advanceTime();
    expect(bluetooth.connectTimesMs).toHaveLength(1);
  });
});

describe('reconnecting', () => {
  test.each(['disconnectDevice', 'failSocket'] as const)(
    '%s is detected',
    async failure => {
      const {bluetooth, getSensorState} = await setUpConnectedPhone();
      bluetooth[failure](SENSOR.address);
      await advanceTime();
      expect(getSensorState().connectionStatus).toBe('disconnected');
    },
  );

  test('a headset that disconnects is ignored', async () => {
    const {bluetooth, getSensorState} = await setUpConnectedPhone();
    const previousState = getSensorState();
    bluetooth.disconnectDevice(HEADSET.address);
    await advanceTime();
    expect(getSensorState()).toBe(previousState);
  });

  test('the delay after each failed attempt doubles up to 30 s', async () => {
    const {connectTimesMs} = (await setUpUnreachableSensor()).bluetooth;
    const delaysMs = connectTimesMs
      .slice(1)
      .map(
        (timeMs, index) => timeMs - connectTimesMs[index] - CONNECT_DURATION_MS,
      );
    expect(delaysMs).toEqual([2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
  });

  test('prepareSensor skips the retry delay', async () => {
    const {bluetooth, dispatch, getSensorState} =
      await setUpUnreachableSensor();
    bluetooth.isDeviceReachable = true;
    dispatch(prepareSensor());
    await advanceTime();
    expect(getSensorState().connectionStatus).toBe('connected');
  });

  test('a return to the foreground skips the retry delay', async () => {
    const {android, bluetooth, getSensorState} = await setUpUnreachableSensor();
    bluetooth.isDeviceReachable = true;
    android.resumeActivity();
    await advanceTime();
    expect(getSensorState().connectionStatus).toBe('connected');
  });

  test('sockets that close immediately after opening do not crash the native module', async () => {
    const {bluetooth, dispatch} = await setUpPhone();
    bluetooth.isSocketClosedOnOpen = true;
    dispatch(connectDevice(SENSOR));
    await advanceTime(10_000);
    expect(bluetooth.hasCrashed).toBe(false);
  });
});
