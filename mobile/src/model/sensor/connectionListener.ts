import {getAccountDatabase} from '@bhunadi/mobile/src/model/account/getAccountDatabase';
import type {AppThunk} from '@bhunadi/mobile/src/model/appThunk';
import {receiveLine} from '@bhunadi/mobile/src/model/sensor/receiveLine';
import {refreshBluetoothStatus} from '@bhunadi/mobile/src/model/sensor/sensorActions';
import {
  createChangePredicate,
  type ListenerApi,
  type StartListening,
} from '@bhunadi/mobile/src/model/sensor/sensorListener';
import {
  getTargetDevice,
  sensorSlice,
} from '@bhunadi/mobile/src/model/sensor/sensorSlice';
import {saveConnectedDevice} from '@bhunadi/mobile/src/persistence/deviceRepository';
import type {
  SensorDevice,
  StreamListener,
  StreamResult,
} from '@bhunadi/mobile/src/services/sensor/SensorLink';

const {actions} = sensorSlice;

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

const saveDevice =
  ({address, name}: SensorDevice): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (getState().account.profile) {
      const {id} = await saveConnectedDevice(dispatch(getAccountDatabase()), {
        btAddress: address,
        name,
      });
      dispatch(actions.setSavedDevice({id, address}));
    }
  };

const runConnection = async (
  device: SensorDevice,
  api: ListenerApi,
): Promise<StreamResult> => {
  // Connecting cancels discovery, so an automatic attempt waits for the user's scan to end.
  if (api.getState().sensor.scanStatus === 'scanning') {
    await api.condition(
      (_action, {sensor}) => sensor.scanStatus !== 'scanning',
    );
  }
  await api.pause(api.dispatch(refreshBluetoothStatus()));

  const listener: StreamListener = {
    onConnect: () => {
      api.dispatch(actions.markConnected());
      // A capture does not depend on the record: without it, deviceId is null.
      api.dispatch(saveDevice(device)).catch(console.error);
    },
    onLine: line => api.dispatch(receiveLine(line)),
  };
  return api.pause(
    api.extra.sensorLink.streamLines(device.address, listener, api.signal),
  );
};

/** Runs until the listener is cancelled, which makes `pause` and `condition` throw. */
const maintainConnection = async (
  device: SensorDevice,
  api: ListenerApi,
): Promise<void> => {
  const waitForRetry = (delayMs: number): Promise<boolean> =>
    api.condition(
      (_action, {sensor}) => sensor.connectionStatus === 'connecting',
      delayMs,
    );

  let retryDelayMs = MIN_RETRY_DELAY_MS;
  api.dispatch(actions.requestConnection());
  while (true) {
    const result = await runConnection(device, api);
    if (result === 'disconnected') {
      retryDelayMs = MIN_RETRY_DELAY_MS;
      api.dispatch(actions.markDisconnected());
      await waitForRetry(retryDelayMs);
      api.dispatch(actions.requestConnection());
    } else {
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      api.dispatch(actions.markConnectionFailed(result));
      await waitForRetry(retryDelayMs);
    }
  }
};

/** Keeps exactly one connection, to the target device, for as long as there is one. */
export const addConnectionListener = (startListening: StartListening): void => {
  startListening({
    predicate: createChangePredicate(
      ({sensor}) => getTargetDevice(sensor)?.address,
    ),
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      const device = getTargetDevice(api.getState().sensor);
      if (device) {
        await maintainConnection(device, api);
      }
    },
  });
};
