import type {BluetoothModule} from '@bhunadi/mobile/src/services/sensor/bluetoothModule';
import {createLineSplitter} from '@bhunadi/mobile/src/services/sensor/lineSplitter';
import type {
  StreamListener,
  StreamResult,
} from '@bhunadi/mobile/src/services/sensor/SensorLink';
import {
  raceWithTimeout,
  waitForDuration,
} from '@bhunadi/mobile/src/services/timers';

const CONNECT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 200;

/** Timers stop in the background while the native buffer fills, so data read after a longer gap is stale. */
const MAX_POLL_GAP_MS = 2_000;

const openSocket = async (
  bluetooth: BluetoothModule,
  address: string,
): Promise<'connected' | 'connectFailed'> => {
  try {
    await bluetooth.cancelDiscovery();
    // With a delimiter, the native buffer grows without limit on a stream that has no newline.
    await bluetooth.connectToDevice(address, {delimiter: ''});
    // The module reuses a socket that is already open, together with its buffered data.
    await bluetooth.clearFromDevice(address);
    return 'connected';
  } catch {
    return 'connectFailed';
  }
};

/**
 * Polls instead of subscribing with onDeviceRead, which terminates the app if the device has
 * just disconnected. A read rejects instead, and so also detects every kind of disconnection.
 */
const pollLines = async (
  bluetooth: BluetoothModule,
  address: string,
  listener: StreamListener,
  signal: AbortSignal,
): Promise<void> => {
  let splitLines = createLineSplitter();
  let lastReadTimeMs = Date.now();

  while (!signal.aborted) {
    const chunk = await bluetooth.readFromDevice(address).catch(() => null);
    if (chunk === null || signal.aborted) {
      return;
    }
    if (Date.now() - lastReadTimeMs > MAX_POLL_GAP_MS) {
      splitLines = createLineSplitter();
    } else {
      splitLines(chunk).forEach(line => listener.onLine(line));
    }
    lastReadTimeMs = Date.now();
    await waitForDuration(POLL_INTERVAL_MS);
  }
};

export const streamLines = async (
  bluetooth: BluetoothModule,
  address: string,
  listener: StreamListener,
  signal: AbortSignal,
): Promise<StreamResult> => {
  const closeSocket = (): void => {
    // The call rejects only if the socket is already closed or Bluetooth is off.
    bluetooth.disconnectFromDevice(address).catch(() => {});
  };

  const attempt = openSocket(bluetooth, address);
  const result = await raceWithTimeout(
    attempt,
    CONNECT_TIMEOUT_MS,
    'connectTimeout',
  );
  if (result !== 'connected' || signal.aborted) {
    // A native attempt cannot be cancelled, so it can succeed after the timeout or the abort.
    attempt.then(finalResult => {
      if (finalResult === 'connected') {
        closeSocket();
      }
    });
    return result === 'connected' ? 'disconnected' : result;
  }

  signal.addEventListener('abort', closeSocket);
  listener.onConnect();
  await pollLines(bluetooth, address, listener, signal);
  signal.removeEventListener('abort', closeSocket);
  return 'disconnected';
};
