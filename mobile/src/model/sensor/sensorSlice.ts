import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

import type {
  BluetoothAvailability,
  BluetoothStatus,
  ScanResult,
  SensorDevice,
} from '@bhunadi/mobile/src/services/sensor/SensorLink';

type ConnectionStatus = 'disconnected' | 'connecting' | 'connected' | 'error';
type ConnectionError = 'pairingFailed' | 'connectFailed' | 'connectTimeout';

type SensorState = {
  availability: 'unknown' | BluetoothAvailability;
  /** Stays 'error' during automatic retries, so that the message remains readable. */
  connectionStatus: ConnectionStatus;
  connectionError: ConnectionError | null;
  /** The device that the user chose, or else the last one used. */
  selectedDevice: SensorDevice | null;
  /** The database record of the device that connected most recently. */
  savedDevice: {id: string; address: string} | null;
  pairedDevices: SensorDevice[];
  /** Unpaired devices only. */
  discoveredDevices: SensorDevice[];
  scanStatus: 'idle' | 'scanning' | ScanResult;
};

const initialState: SensorState = {
  availability: 'unknown',
  connectionStatus: 'disconnected',
  connectionError: null,
  selectedDevice: null,
  savedDevice: null,
  pairedDevices: [],
  discoveredDevices: [],
  scanStatus: 'idle',
};

/** Returns the device to stay connected to. Connecting to an unpaired one would open the PIN dialog. */
export const getTargetDevice = (state: SensorState): SensorDevice | null =>
  state.availability === 'ready' && state.selectedDevice?.isPaired
    ? state.selectedDevice
    : null;

const findDevice = (
  devices: SensorDevice[],
  address: string,
): SensorDevice | undefined =>
  devices.find(device => device.address === address);

const setConnectionStatus = (
  state: SensorState,
  status: ConnectionStatus,
  error: ConnectionError | null = null,
): void => {
  state.connectionStatus = status;
  state.connectionError = error;
};

const setSelectedDevice = (
  state: SensorState,
  {address, name}: Omit<SensorDevice, 'isPaired'>,
): void => {
  const unpairedDevice = {address, name, isPaired: false};
  state.selectedDevice =
    findDevice(state.pairedDevices, address) ?? unpairedDevice;
};

export const sensorSlice = createSlice({
  name: 'sensor',
  initialState,
  reducers: {
    stopSensorConnection: () => initialState,
    setBluetoothStatus: (state, {payload}: PayloadAction<BluetoothStatus>) => {
      const hadTargetDevice = getTargetDevice(state) !== null;
      state.availability = payload.availability;
      state.pairedDevices = payload.pairedDevices;
      state.discoveredDevices = state.discoveredDevices.filter(
        ({address}) => !findDevice(payload.pairedDevices, address),
      );
      if (state.selectedDevice) {
        setSelectedDevice(state, state.selectedDevice);
      }
      if (payload.availability !== 'ready') {
        state.scanStatus = 'idle';
        setConnectionStatus(state, 'disconnected');
      } else if (hadTargetDevice && !getTargetDevice(state)) {
        setConnectionStatus(state, 'disconnected');
      }
    },
    restoreDevice: (
      state,
      {payload}: PayloadAction<Omit<SensorDevice, 'isPaired'>>,
    ) => {
      setSelectedDevice(state, state.selectedDevice ?? payload);
    },
    chooseDevice: (state, {payload}: PayloadAction<SensorDevice>) => {
      const isSameDevice = state.selectedDevice?.address === payload.address;
      if (!isSameDevice || state.connectionStatus !== 'connected') {
        setSelectedDevice(state, payload);
        setConnectionStatus(state, 'connecting');
      }
      state.scanStatus = 'idle';
    },
    clearSelectedDevice: state => {
      state.selectedDevice = null;
      setConnectionStatus(state, 'disconnected');
    },
    setSavedDevice: (
      state,
      {payload}: PayloadAction<SensorState['savedDevice']>,
    ) => {
      state.savedDevice = payload;
    },
    requestConnection: state => {
      if (getTargetDevice(state) && state.connectionStatus !== 'connected') {
        setConnectionStatus(state, 'connecting');
      }
    },
    markConnected: state => setConnectionStatus(state, 'connected'),
    markDisconnected: state => setConnectionStatus(state, 'disconnected'),
    markConnectionFailed: (state, {payload}: PayloadAction<ConnectionError>) =>
      setConnectionStatus(state, 'error', payload),
    startScan: state => {
      if (state.scanStatus !== 'scanning') {
        state.scanStatus = 'scanning';
        state.discoveredDevices = [];
      }
    },
    addDiscoveredDevice: (state, {payload}: PayloadAction<SensorDevice>) => {
      const listedDevice = findDevice(state.discoveredDevices, payload.address);
      if (listedDevice) {
        listedDevice.name = payload.name;
      } else if (!payload.isPaired) {
        state.discoveredDevices.push(payload);
      }
    },
    finishScan: (state, {payload}: PayloadAction<ScanResult>) => {
      state.scanStatus = payload;
    },
    stopScan: state => {
      state.scanStatus = 'idle';
    },
  },
});
