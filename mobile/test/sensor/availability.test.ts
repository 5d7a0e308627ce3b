import {
  connectDevice,
  enableBluetooth,
  prepareSensor,
  startScan,
} from '@bhunadi/mobile/src/model/sensor/sensorActions';
import {
  advanceTime,
  BLUETOOTH_PERMISSIONS,
  HEADSET,
  SENSOR,
  setUpConnectedPhone,
  setUpPhone,
  UNPAIRED_SENSOR,
} from '@bhunadi/mobile/test/sensor/setUpPhone';

test.each([
  [24, []],
  [30, []],
  [31, BLUETOOTH_PERMISSIONS],
  [36, BLUETOOTH_PERMISSIONS],
])(
  'API %d lists the paired devices after requesting %j',
  async (apiLevel, expectedPermissions) => {
    const {android, dispatch, getSensorState} = await setUpPhone({
      apiLevel,
      hasPermission: false,
    });
    await dispatch(prepareSensor());
    expect(android.requestedPermissions).toEqual(expectedPermissions);
    expect(getSensorState().pairedDevices).toStrictEqual([SENSOR, HEADSET]);
  },
);

test('start-up shows no permission dialog', async () => {
  const {android} = await setUpPhone({hasPermission: false});
  expect(android.requestedPermissions).toEqual([]);
});

test('a declined permission dialog gives permissionDenied', async () => {
  const {android, dispatch, getSensorState} = await setUpPhone({
    hasPermission: false,
  });
  android.isPermissionDialogAccepted = false;
  await dispatch(prepareSensor());
  expect(getSensorState().availability).toBe('permissionDenied');
});

test('a permission granted in Settings is detected on return', async () => {
  const {android, getSensorState} = await setUpPhone({hasPermission: false});
  android.pauseActivity();
  android.grantedPermissions = new Set(BLUETOOTH_PERMISSIONS);
  android.resumeActivity();
  await advanceTime();
  expect(getSensorState().availability).toBe('ready');
});

test.each([
  ['scanning', startScan()],
  ['pairing', connectDevice(UNPAIRED_SENSOR)],
  ['connecting', connectDevice(SENSOR)],
])('the permission is checked again before %s', async (_name, action) => {
  const {android, dispatch, getSensorState} = await setUpPhone();
  android.grantedPermissions.clear();
  dispatch(action);
  await advanceTime();
  expect(getSensorState()).toMatchObject({
    availability: 'permissionDenied',
    connectionStatus: 'disconnected',
    scanStatus: 'idle',
  });
});

test('a phone without an adapter is unsupported', async () => {
  const {bluetooth, dispatch, getSensorState} = await setUpPhone();
  bluetooth.hasAdapter = false;
  await dispatch(prepareSensor());
  expect(getSensorState().availability).toBe('unsupported');
});

test.each([
  ['accepted', 'ready'],
  ['declined', 'bluetoothOff'],
])(
  'an enable dialog that is %s gives %s',
  async (answer, expectedAvailability) => {
    const {bluetooth, dispatch, getSensorState} = await setUpPhone();
    bluetooth.setEnabled(false);
    bluetooth.isEnableDialogAccepted = answer === 'accepted';
    await dispatch(enableBluetooth());
    expect(getSensorState().availability).toBe(expectedAvailability);
  },
);

test('disabling Bluetooth ends the connection', async () => {
  const {bluetooth, getSensorState} = await setUpConnectedPhone();
  bluetooth.setEnabled(false);
  await advanceTime(0);
  expect(getSensorState()).toMatchObject({
    availability: 'bluetoothOff',
    connectionStatus: 'disconnected',
  });
});

test('Bluetooth disabled in the background is detected on return', async () => {
  const {android, bluetooth, getSensorState} = await setUpPhone();
  android.pauseActivity();
  bluetooth.setEnabled(false);
  android.resumeActivity();
  await advanceTime();
  expect(getSensorState().availability).toBe('bluetoothOff');
});

test('enabling Bluetooth again reconnects', async () => {
  const {bluetooth, getSensorState} = await setUpConnectedPhone();
  bluetooth.setEnabled(false);
  await advanceTime();
  bluetooth.setEnabled(true);
  await advanceTime();
  expect(getSensorState().connectionStatus).toBe('connected');
});
