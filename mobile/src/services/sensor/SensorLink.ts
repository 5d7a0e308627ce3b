export type SensorDevice = {address: string; name: string; isPaired: boolean};

export type BluetoothAvailability =
  'ready' | 'permissionDenied' | 'bluetoothOff' | 'unsupported';

export type BluetoothStatus = {
  availability: BluetoothAvailability;
  /** Empty unless `availability` is 'ready'. */
  pairedDevices: SensorDevice[];
};

export type ScanResult =
  'finished' | 'locationDenied' | 'locationOff' | 'failed';

export type SensorLine = {
  text: string;
  /** True for the first line read, because reading can start in the middle of a line. */
  mayBePartial: boolean;
};

export type StreamListener = {
  onConnect: () => void;
  onLine: (line: SensorLine) => void;
};

export type StreamResult = 'connectFailed' | 'connectTimeout' | 'disconnected';

/** No method rejects: a failure is part of the result, or of the next status. */
export type SensorLink = {
  /** Shows no dialog. */
  getStatus: () => Promise<BluetoothStatus>;
  /** Calls `listener` when the status may have changed. Returns the unsubscribe function. */
  subscribeToStatus: (listener: () => void) => () => void;
  /** Shows the system's permission dialog, unless the permission is granted. */
  requestPermission: () => Promise<void>;
  /** Shows the system's dialog for enabling Bluetooth. */
  requestEnable: () => Promise<void>;
  /** Can report a device more than once. */
  scanDevices: (
    onDevice: (device: SensorDevice) => void,
    signal: AbortSignal,
  ) => Promise<ScanResult>;
  /** Resolves when pairing has succeeded, failed or timed out. */
  pairDevice: (address: string) => Promise<void>;
  /** Connects, then delivers new lines until the connection drops or `signal` aborts. */
  streamLines: (
    address: string,
    listener: StreamListener,
    signal: AbortSignal,
  ) => Promise<StreamResult>;
};
