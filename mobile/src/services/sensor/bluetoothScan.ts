import {AppState} from 'react-native';

import {
  convertNativeDevices,
  type BluetoothModule,
} from '@bhunadi/mobile/src/services/sensor/bluetoothModule';
import {requestLocationForScan} from '@bhunadi/mobile/src/services/sensor/bluetoothPermissions';
import type {
  ScanResult,
  SensorDevice,
} from '@bhunadi/mobile/src/services/sensor/SensorLink';

/** Discovery takes about 12 s plus name lookups. If Android refuses it, the native promise stays pending. */
const SCAN_TIMEOUT_MS = 30_000;

const runDiscovery = (
  bluetooth: BluetoothModule,
  onDevice: (device: SensorDevice) => void,
  signal: AbortSignal,
): Promise<ScanResult> => {
  let endDiscovery: (result: ScanResult) => void;
  const resultPromise = new Promise<ScanResult>(resolve => {
    endDiscovery = resolve;
  });

  let hasFoundDevice = false;
  const deviceSubscription = bluetooth.onDeviceDiscovered(({device}) => {
    hasFoundDevice = true;
    convertNativeDevices([device]).forEach(device => onDevice(device));
  });
  // The native module stops discovery when the activity pauses, and leaves its promise pending.
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      endDiscovery('finished');
    }
  });
  const timer = setTimeout(
    () => endDiscovery(hasFoundDevice ? 'finished' : 'failed'),
    SCAN_TIMEOUT_MS,
  );
  signal.addEventListener('abort', () => endDiscovery('finished'));

  bluetooth.startDiscovery().then(
    devices => {
      // The final list has the names that Android looked up after the events.
      convertNativeDevices(devices).forEach(device => onDevice(device));
      endDiscovery('finished');
    },
    () => endDiscovery('failed'),
  );

  return resultPromise.finally(() => {
    clearTimeout(timer);
    deviceSubscription.remove();
    appStateSubscription.remove();
    return bluetooth.cancelDiscovery();
  });
};

export const scanDevices = async (
  bluetooth: BluetoothModule,
  onDevice: (device: SensorDevice) => void,
  signal: AbortSignal,
): Promise<ScanResult> => {
  try {
    const locationStatus = await requestLocationForScan();
    if (locationStatus !== 'ready') {
      return locationStatus;
    }
    return signal.aborted
      ? 'finished'
      : await runDiscovery(bluetooth, onDevice, signal);
  } catch {
    return 'failed';
  }
};
