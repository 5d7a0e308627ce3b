import type {BluetoothModule} from '@bhunadi/mobile/src/services/sensor/bluetoothModule';
import {raceWithTimeout} from '@bhunadi/mobile/src/services/timers';

/** Includes the time that the user needs to type the PIN. */
const PAIRING_TIMEOUT_MS = 60_000;

const createBond = async (
  bluetooth: BluetoothModule,
  address: string,
): Promise<void> => {
  // The native promise stays pending for a device that is already bonded.
  const bondedDevices = await bluetooth.getBondedDevices();
  if (bondedDevices.some(device => device.address === address)) {
    return;
  }
  // It resolves on the next bond change of any device, including a failed pairing.
  const changedDevice = await bluetooth.pairDevice(address);
  if (changedDevice.address !== address) {
    await createBond(bluetooth, address);
  }
};

/** After a failure of any kind, the device is absent from the paired devices. */
export const pairDevice = (
  bluetooth: BluetoothModule,
  address: string,
): Promise<void> =>
  raceWithTimeout(
    createBond(bluetooth, address).catch(() => {}),
    PAIRING_TIMEOUT_MS,
    undefined,
  );
