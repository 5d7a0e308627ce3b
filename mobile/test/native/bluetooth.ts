import {AppState, DeviceEventEmitter, NativeModules} from 'react-native';

import {waitForDuration} from '@bhunadi/mobile/src/services/timers';
import type {installAndroidDouble} from '@bhunadi/mobile/test/native/android';

export const CONNECT_DURATION_MS = 500;
export const DISCOVERY_DURATION_MS = 12_000;

type NativeDevice = {
  address: string;
  name: string;
  bonded: boolean;
  type: string;
};

/** Reproduces RNBluetoothClassicModule.java of 1.73.0-rc.17, including its defects. */
export const installBluetoothDouble = (
  android: ReturnType<typeof installAndroidDouble>,
) => {
  /** The unread data of each open socket, by address. */
  const buffers = new Map<string, string>();
  const connectingAddresses = new Set<string>();
  const pairingCallbacks: ((device: NativeDevice) => void)[] = [];
  let finishDiscovery: (() => void) | null = null;
  let delimiter = '';

  const findDevice = (address: string) =>
    bluetooth.devices.find(device => device.address === address)!;

  const emitBroadcast = (name: string, payload: object) => {
    if (!android.isPaused) {
      DeviceEventEmitter.emit(name, payload);
    }
  };
  const requireEnabled = () => {
    if (!bluetooth.isEnabled) {
      throw new Error('BLUETOOTH_NOT_ENABLED');
    }
  };
  const requirePermission = (name: string) => {
    if (
      android.apiLevel >= 31 &&
      !android.grantedPermissions.has(`android.permission.${name}`)
    ) {
      throw new Error(`SecurityException: ${name}`);
    }
  };
  const requireBuffer = (address: string) => {
    requireEnabled();
    if (!buffers.has(address)) {
      throw new Error('NOT_CURRENTLY_CONNECTED');
    }
    return buffers.get(address)!;
  };
  const stopDiscovery = () => {
    if (bluetooth.isDiscovering) {
      bluetooth.isDiscovering = false;
      finishDiscovery?.();
      finishDiscovery = null;
    }
  };

  const nativeModule = {
    isBluetoothAvailable: async () => bluetooth.hasAdapter,
    requestBluetoothEnabled: async () => {
      requirePermission('BLUETOOTH_CONNECT');
      if (!bluetooth.isEnableDialogAccepted) {
        throw new Error('User did not enable Bluetooth');
      }
      bluetooth.setEnabled(true);
    },
    getBondedDevices: async () => {
      requireEnabled();
      requirePermission('BLUETOOTH_CONNECT');
      return bluetooth.devices.filter(device => device.bonded);
    },
    startDiscovery: async () => {
      requireEnabled();
      requirePermission('BLUETOOTH_SCAN');
      if (finishDiscovery) {
        throw new Error('BLUETOOTH_IN_DISCOVERY');
      }
      if (!bluetooth.isDiscoveryRefused) {
        bluetooth.isDiscovering = true;
        setTimeout(stopDiscovery, DISCOVERY_DURATION_MS);
        for (const device of [...bluetooth.devices, ...bluetooth.devices]) {
          emitBroadcast('DEVICE_DISCOVERED', {
            device: {...device, name: device.address},
          });
        }
      }
      return new Promise(resolve => {
        finishDiscovery = () => resolve(bluetooth.devices);
      });
    },
    cancelDiscovery: async () => {
      requireEnabled();
      requirePermission('BLUETOOTH_SCAN');
      stopDiscovery();
    },
    pairDevice: () => new Promise(resolve => pairingCallbacks.push(resolve)),
    connectToDevice: async (address: string, options: {delimiter?: string}) => {
      bluetooth.connectTimesMs.push(Date.now());
      requireEnabled();
      requirePermission('BLUETOOTH_CONNECT');
      if (connectingAddresses.has(address)) {
        throw new Error('ALREADY_CONNECTING');
      }
      if (!buffers.has(address)) {
        connectingAddresses.add(address);
        await waitForDuration(bluetooth.connectDurationMs);
        connectingAddresses.delete(address);
        if (!bluetooth.isDeviceReachable || bluetooth.isDiscovering) {
          throw new Error(`Connection to ${address} failed.`);
        }
        delimiter = options.delimiter ?? '\n';
        if (!bluetooth.isSocketClosedOnOpen) {
          buffers.set(address, '');
        }
      }
      return findDevice(address);
    },
    disconnectFromDevice: async (address: string) => {
      requireBuffer(address);
      buffers.delete(address);
    },
    clearFromDevice: async (address: string) => {
      requireBuffer(address);
      buffers.set(address, '');
    },
    readFromDevice: async (address: string) => {
      const buffer = requireBuffer(address);
      const endIndex =
        delimiter === '' ? buffer.length : buffer.indexOf(delimiter);
      if (endIndex === -1) {
        return null;
      }
      buffers.set(address, buffer.slice(endIndex + delimiter.length));
      return buffer.slice(0, endIndex);
    },
    addListener: (eventName: string) => {
      const [type, address] = eventName.split('@');
      bluetooth.hasCrashed ||= type === 'DEVICE_READ' && !buffers.has(address);
    },
    removeListener: () => {},
  };

  const bluetooth = {
    buffers,
    devices: [] as NativeDevice[],
    connectTimesMs: [] as number[],
    connectDurationMs: CONNECT_DURATION_MS,
    hasAdapter: true,
    hasCrashed: false,
    isEnabled: true,
    isEnableDialogAccepted: true,
    isDeviceReachable: true,
    isSocketClosedOnOpen: false,
    isDiscovering: false,
    isDiscoveryRefused: false,
    setEnabled: (enabled: boolean) => {
      bluetooth.isEnabled = enabled;
      buffers.clear();
      emitBroadcast(enabled ? 'BLUETOOTH_ENABLED' : 'BLUETOOTH_DISABLED', {
        enabled,
      });
    },
    receiveData: (address: string, data: string) => {
      buffers.set(address, requireBuffer(address) + data);
    },
    disconnectDevice: (address: string) => {
      buffers.delete(address);
      emitBroadcast('DEVICE_DISCONNECTED', {device: findDevice(address)});
    },
    /** The library's JavaScript has no listener for this event name. */
    failSocket: (address: string) => {
      buffers.delete(address);
      DeviceEventEmitter.emit(`DEVICE_DISCONNECTED@${address}`, {});
    },
    changeBond: (address: string, bonded: boolean) => {
      const device = Object.assign(findDevice(address), {bonded});
      pairingCallbacks.splice(0).forEach(callback => callback(device));
    },
  };

  AppState.addEventListener('change', state => {
    if (state === 'background') {
      finishDiscovery = null;
      stopDiscovery();
    }
  });
  Object.assign(NativeModules.RNBluetoothClassic, nativeModule);
  return bluetooth;
};
