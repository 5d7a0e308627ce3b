import {AppState} from 'react-native';
import bluetooth from 'react-native-bluetooth-classic';

import {convertNativeDevices} from '@bhunadi/mobile/src/services/sensor/bluetoothModule';
import {pairDevice} from '@bhunadi/mobile/src/services/sensor/bluetoothPairing';
import {
  hasBluetoothPermission,
  requestBluetoothPermission,
} from '@bhunadi/mobile/src/services/sensor/bluetoothPermissions';
import {scanDevices} from '@bhunadi/mobile/src/services/sensor/bluetoothScan';
import {streamLines} from '@bhunadi/mobile/src/services/sensor/bluetoothStream';
import type {
  BluetoothStatus,
  SensorLink,
} from '@bhunadi/mobile/src/services/sensor/SensorLink';

const getStatus = async (): Promise<BluetoothStatus> => {
  if (!(await bluetooth.isBluetoothAvailable())) {
    return {availability: 'unsupported', pairedDevices: []};
  }
  if (!(await hasBluetoothPermission())) {
    return {availability: 'permissionDenied', pairedDevices: []};
  }
  try {
    const devices = await bluetooth.getBondedDevices();
    return {
      availability: 'ready',
      pairedDevices: convertNativeDevices(devices),
    };
  } catch {
    // With the permission granted, the only rejection is BLUETOOTH_NOT_ENABLED.
    return {availability: 'bluetoothOff', pairedDevices: []};
  }
};

const subscribeToStatus = (listener: () => void): (() => void) => {
  const subscriptions = [
    bluetooth.onStateChanged(listener),
    // No event reports a permission change, or any change made while the activity is paused.
    AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    }),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
};

const requestEnable = async (): Promise<void> => {
  if (await hasBluetoothPermission()) {
    // The call rejects when the user declines; the status then stays 'bluetoothOff'.
    await bluetooth.requestBluetoothEnabled().catch(() => {});
  }
};

export const createBluetoothSensorLink = (): SensorLink => ({
  getStatus,
  subscribeToStatus,
  requestPermission: requestBluetoothPermission,
  requestEnable,
  scanDevices: (onDevice, signal) => scanDevices(bluetooth, onDevice, signal),
  pairDevice: address => pairDevice(bluetooth, address),
  streamLines: (address, listener, signal) =>
    streamLines(bluetooth, address, listener, signal),
});
