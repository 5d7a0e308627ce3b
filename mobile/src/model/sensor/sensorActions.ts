import {createAction} from '@reduxjs/toolkit';

import {getAccountDatabase} from '@bhunadi/mobile/src/model/account/getAccountDatabase';
import type {AppThunk} from '@bhunadi/mobile/src/model/appThunk';
import {sensorSlice} from '@bhunadi/mobile/src/model/sensor/sensorSlice';
import {clearLastConnectedDevice} from '@bhunadi/mobile/src/persistence/deviceRepository';
import type {SensorDevice} from '@bhunadi/mobile/src/services/sensor/SensorLink';

const {actions} = sensorSlice;

/** Keeps the account's last device connected, without any dialog, until stopSensorConnection. */
export const startSensorConnection = createAction(
  'sensor/startSensorConnection',
);

export const {stopSensorConnection, startScan, stopScan} = actions;

export const refreshBluetoothStatus =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {sensorLink}) => {
    dispatch(actions.setBluetoothStatus(await sensorLink.getStatus()));
  };

/** Reconnects to the selected device without waiting for the next automatic retry. */
export const reconnectSensor =
  (): AppThunk<Promise<void>> => async dispatch => {
    await dispatch(refreshBluetoothStatus());
    dispatch(actions.requestConnection());
  };

export const prepareSensor =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {sensorLink}) => {
    await sensorLink.requestPermission();
    await dispatch(reconnectSensor());
  };

export const enableBluetooth =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {sensorLink}) => {
    await sensorLink.requestEnable();
    await dispatch(reconnectSensor());
  };

/** Selects `device` and pairs it if necessary. The connection listener then connects to it. */
export const connectDevice =
  (device: SensorDevice): AppThunk<Promise<void>> =>
  async (dispatch, getState, {sensorLink}) => {
    const isPairingRequired = (): boolean => {
      const {availability, selectedDevice} = getState().sensor;
      return (
        availability === 'ready' &&
        selectedDevice?.address === device.address &&
        !selectedDevice.isPaired
      );
    };

    dispatch(actions.chooseDevice(device));
    await dispatch(refreshBluetoothStatus());
    if (!isPairingRequired()) {
      return;
    }
    await sensorLink.pairDevice(device.address);
    await dispatch(refreshBluetoothStatus());
    if (isPairingRequired()) {
      dispatch(actions.markConnectionFailed('pairingFailed'));
    }
  };

/** Disconnects and stops reconnecting. The device stays paired with the phone. */
export const forgetDevice =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    dispatch(actions.clearSelectedDevice());
    if (getState().account.profile) {
      await clearLastConnectedDevice(dispatch(getAccountDatabase()));
    }
  };
