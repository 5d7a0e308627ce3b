import {
  connectDevice,
  startScan,
  stopScan,
} from '@bhunadi/mobile/src/model/sensor/sensorActions';
import {DISCOVERY_DURATION_MS} from '@bhunadi/mobile/test/native/bluetooth';
import {
  advanceTime,
  SENSOR,
  setUpConnectedPhone,
  setUpPhone,
  UNPAIRED_SENSOR,
} from '@bhunadi/mobile/test/sensor/setUpPhone';

const setUpScanningPhone = async () => {
  const phone = await setUpPhone();
  phone.dispatch(startScan());
  await advanceTime();
  expect(phone.bluetooth.isDiscovering).toBe(true);
  return phone;
};

test('lists each unpaired device once, with its name', async () => {
  const {getSensorState} = await setUpScanningPhone();
  await advanceTime(DISCOVERY_DURATION_MS);
  expect(getSensorState()).toMatchObject({
    scanStatus: 'finished',
    discoveredDevices: [UNPAIRED_SENSOR],
  });
});

test('lists a device before the scan ends', async () => {
  const {getSensorState} = await setUpScanningPhone();
  expect(getSensorState().discoveredDevices).toHaveLength(1);
});

test('omits Low Energy devices', async () => {
  const {bluetooth, dispatch, getSensorState} = await setUpPhone();
  bluetooth.devices = [
    {
      address: '98:D3:31:00:00:09',
      name: 'Watch',
      bonded: false,
      type: 'LOW_ENERGY',
    },
  ];
  dispatch(startScan());
  await advanceTime(DISCOVERY_DURATION_MS);
  expect(getSensorState().discoveredDevices).toEqual([]);
});

test.each([
  {apiLevel: 30, isGranted: false, isEnabled: true, expected: 'locationDenied'},
  {apiLevel: 30, isGranted: true, isEnabled: false, expected: 'locationOff'},
  {apiLevel: 24, isGranted: true, isEnabled: true, expected: 'finished'},
  {apiLevel: 31, isGranted: false, isEnabled: false, expected: 'finished'},
])(
  'API $apiLevel with location granted $isGranted and enabled $isEnabled gives $expected',
  async ({apiLevel, isGranted, isEnabled, expected}) => {
    const {android, location, dispatch, getSensorState} = await setUpPhone({
      apiLevel,
    });
    android.isPermissionDialogAccepted = isGranted;
    location.isEnabled = isEnabled;
    dispatch(startScan());
    await advanceTime(DISCOVERY_DURATION_MS);
    expect(getSensorState().scanStatus).toBe(expected);
  },
);

test('fails after 30 s when Android refuses discovery without an error', async () => {
  const {bluetooth, dispatch, getSensorState} = await setUpPhone();
  bluetooth.isDiscoveryRefused = true;
  dispatch(startScan());
  await advanceTime(30_000);
  expect(getSensorState().scanStatus).toBe('failed');
});

test('ends when the activity pauses', async () => {
  const {android, getSensorState} = await setUpScanningPhone();
  android.pauseActivity();
  await advanceTime(0);
  expect(getSensorState().scanStatus).toBe('finished');
});

test('stopScan cancels discovery', async () => {
  const {bluetooth, dispatch} = await setUpScanningPhone();
  dispatch(stopScan());
  await advanceTime(0);
  expect(bluetooth.isDiscovering).toBe(false);
});

test('a second startScan does not interrupt the scan', async () => {
  const {dispatch, getSensorState} = await setUpScanningPhone();
  dispatch(startScan());
  await advanceTime();
  expect(getSensorState().scanStatus).toBe('scanning');
});

test('a device chosen during the scan connects at once', async () => {
  const {dispatch, getSensorState} = await setUpScanningPhone();
  dispatch(connectDevice(SENSOR));
  await advanceTime();
  expect(getSensorState().connectionStatus).toBe('connected');
});

test('an automatic reconnection does not interrupt the scan', async () => {
  const {bluetooth, dispatch} = await setUpConnectedPhone();
  bluetooth.disconnectDevice(SENSOR.address);
  dispatch(startScan());
  await advanceTime(DISCOVERY_DURATION_MS - 1);
  expect(bluetooth.isDiscovering).toBe(true);
});

test('connecting cancels a discovery that another app started', async () => {
  const {bluetooth, dispatch} = await setUpPhone();
  bluetooth.isDiscovering = true;
  dispatch(connectDevice(SENSOR));
  await advanceTime();
  expect(bluetooth.isDiscovering).toBe(false);
});
