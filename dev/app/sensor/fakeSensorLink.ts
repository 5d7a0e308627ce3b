import {FAKE_SENSORS} from '@bhunadi/dev/app/sensor/fakeSensors';
import type {
  BluetoothAvailability,
  ScanResult,
  SensorDevice,
  SensorLink,
  StreamListener,
} from '@bhunadi/mobile/src/services/sensor/SensorLink';
import {waitForDuration} from '@bhunadi/mobile/src/services/timers';

type FakeSensorOptions = {
  availability: BluetoothAvailability;
  scanResult: ScanResult;
  connectResult: 'connected' | 'connectFailed' | 'connectTimeout';
  isPairingAccepted: boolean;
  /** Suspends the generated lines; emitLine still works. */
  isStreamPaused: boolean;
};

type FakeSensorLink = SensorLink & {
  setOptions: (changes: Partial<FakeSensorOptions>) => void;
  emitLine: (text: string) => void;
  dropConnection: () => void;
};

type Connection = {sendLine: (text: string) => void; close: () => void};

const DEFAULT_OPTIONS: FakeSensorOptions = {
  availability: 'ready',
  scanResult: 'finished',
  connectResult: 'connected',
  isPairingAccepted: true,
  isStreamPaused: false,
};

const LINE_INTERVAL_MS = 1_000;
const SCAN_DURATION_MS = 3_000;

export const createFakeSensorLink = (
  initialOptions: Partial<FakeSensorOptions> = {},
): FakeSensorLink => {
  const options = {...DEFAULT_OPTIONS, ...initialOptions};
  const statusListeners = new Set<() => void>();
  const connections = new Set<Connection>();
  const newlyPairedAddresses = new Set<string>();

  const listDevices = (): SensorDevice[] =>
    FAKE_SENSORS.map(({address, name, isPaired}) => ({
      address,
      name,
      isPaired: isPaired || newlyPairedAddresses.has(address),
    }));

  const setOptions = (changes: Partial<FakeSensorOptions>): void => {
    Object.assign(options, changes);
    if (changes.availability) {
      statusListeners.forEach(listener => listener());
    }
  };

  const runConnection = (
    address: string,
    listener: StreamListener,
    signal: AbortSignal,
  ): Promise<'disconnected'> =>
    new Promise(resolve => {
      const sensor = FAKE_SENSORS.find(sensor => sensor.address === address);
      let lineIndex = 0;
      const timer = setInterval(() => {
        const text = sensor?.generateLine(lineIndex);
        if (text && !options.isStreamPaused) {
          lineIndex += 1;
          connection.sendLine(text);
        }
      }, LINE_INTERVAL_MS);
      const connection: Connection = {
        sendLine: text => listener.onLine({text, mayBePartial: false}),
        close: () => {
          clearInterval(timer);
          connections.delete(connection);
          signal.removeEventListener('abort', connection.close);
          resolve('disconnected');
        },
      };
      connections.add(connection);
      signal.addEventListener('abort', connection.close);
      listener.onConnect();
    });

  return {
    getStatus: async () => ({
      availability: options.availability,
      pairedDevices:
        options.availability === 'ready'
          ? listDevices().filter(device => device.isPaired)
          : [],
    }),
    subscribeToStatus: listener => {
      statusListeners.add(listener);
      return () => statusListeners.delete(listener);
    },
    requestPermission: async () => {},
    requestEnable: async () => {
      if (options.availability === 'bluetoothOff') {
        setOptions({availability: 'ready'});
      }
    },
    scanDevices: async onDevice => {
      if (options.scanResult === 'finished') {
        listDevices().forEach(device => onDevice(device));
        await waitForDuration(SCAN_DURATION_MS);
      }
      return options.scanResult;
    },
    pairDevice: async address => {
      if (options.isPairingAccepted) {
        newlyPairedAddresses.add(address);
      }
    },
    streamLines: async (address, listener, signal) =>
      options.connectResult === 'connected'
        ? runConnection(address, listener, signal)
        : options.connectResult,
    setOptions,
    emitLine: text => connections.forEach(({sendLine}) => sendLine(text)),
    dropConnection: () => connections.forEach(({close}) => close()),
  };
};
