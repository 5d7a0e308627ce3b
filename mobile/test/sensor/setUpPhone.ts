import {DeviceEventEmitter} from 'react-native';

import {
  connectDevice,
  startSensorConnection,
} from '@bhunadi/mobile/src/model/sensor/sensorActions';
import {createBluetoothSensorLink} from '@bhunadi/mobile/src/services/sensor/bluetoothSensorLink';
import {
  createSignedInStore,
  createTestServices,
} from '@bhunadi/mobile/test/createTestStore';
import {installAndroidDouble} from '@bhunadi/mobile/test/native/android';
import {installBluetoothDouble} from '@bhunadi/mobile/test/native/bluetooth';
import {installLocationDouble} from '@bhunadi/mobile/test/native/location';

// The library's JavaScript is real. It keeps a reference to the native module when it loads.
jest.mock('react-native-bluetooth-classic', () => {
  jest.requireActual('react-native').NativeModules.RNBluetoothClassic = {};
  return jest.requireActual('react-native-bluetooth-classic');
});
jest.mock(
  'expo-location/build/ExpoLocation',
  () =>
    jest.requireActual('@bhunadi/mobile/test/native/location').locationModule,
);

export const SENSOR = {
  address: '98:D3:31:00:00:01',
  name: 'Probe',
  isPaired: true,
};
export const HEADSET = {
  address: '98:D3:31:00:00:02',
  name: 'Headset',
  isPaired: true,
};
export const UNPAIRED_SENSOR = {
  address: '98:D3:31:00:00:03',
  name: 'HC-05',
  isPaired: false,
};

export const BLUETOOTH_PERMISSIONS = [
  'android.permission.BLUETOOTH_CONNECT',
  'android.permission.BLUETOOTH_SCAN',
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  DeviceEventEmitter.removeAllListeners();
});

/** The default is long enough for one connection attempt and one read. */
export const advanceTime = (durationMs = 900) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Runs the real store and Bluetooth link on doubles of the native modules. */
export const setUpPhone = async ({
  apiLevel = 34,
  hasPermission = true,
} = {}) => {
  const android = installAndroidDouble(apiLevel);
  android.grantedPermissions = new Set(
    hasPermission && apiLevel >= 31 ? BLUETOOTH_PERMISSIONS : [],
  );
  const location = installLocationDouble();
  const bluetooth = installBluetoothDouble(android);
  bluetooth.devices = [SENSOR, HEADSET, UNPAIRED_SENSOR].map(
    ({address, name, isPaired}) => ({
      address,
      name,
      bonded: isPaired,
      type: 'CLASSIC',
    }),
  );

  const services = await createTestServices({
    sensorLink: createBluetoothSensorLink(),
  });
  const {dispatch, getState} = await createSignedInStore(services);
  dispatch(startSensorConnection());
  await advanceTime();
  const getSensorState = () => getState().sensor;
  return {
    android,
    bluetooth,
    location,
    services,
    dispatch,
    getState,
    getSensorState,
  };
};

export const setUpConnectedPhone = async () => {
  const phone = await setUpPhone();
  phone.dispatch(connectDevice(SENSOR));
  await advanceTime();
  expect(phone.getSensorState().connectionStatus).toBe('connected');
  return phone;
};
