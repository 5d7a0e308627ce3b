import type {
  BluetoothNativeDevice,
  default as RNBluetoothClassic,
} from 'react-native-bluetooth-classic';

import type {SensorDevice} from '@bhunadi/mobile/src/services/sensor/SensorLink';

export type BluetoothModule = typeof RNBluetoothClassic;

/** Returns plain objects, without the Low Energy devices, which have no serial profile. */
export const convertNativeDevices = (
  devices: BluetoothNativeDevice[],
): SensorDevice[] =>
  devices
    .filter(({type}) => type !== 'LOW_ENERGY')
    .map(({address, name, bonded}) => ({
      address,
      name: name.trim() || address,
      isPaired: bonded === true,
    }));
