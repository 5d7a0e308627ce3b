import {refreshBluetoothStatus} from '@bhunadi/mobile/src/model/sensor/sensorActions';
import {
  createChangePredicate,
  type StartListening,
} from '@bhunadi/mobile/src/model/sensor/sensorListener';
import {sensorSlice} from '@bhunadi/mobile/src/model/sensor/sensorSlice';
import type {RootState} from '@bhunadi/mobile/src/store/createStore';

const {actions} = sensorSlice;

const selectIsScanning = (state: RootState): boolean =>
  state.sensor.scanStatus === 'scanning';

/** Runs a scan for as long as scanStatus is 'scanning'. */
export const addScanListener = (startListening: StartListening): void => {
  startListening({
    predicate: createChangePredicate(selectIsScanning),
    effect: async (_action, api) => {
      api.cancelActiveListeners();
      if (!selectIsScanning(api.getState())) {
        return;
      }
      // Any availability other than 'ready' resets scanStatus, which cancels this effect.
      await api.pause(api.dispatch(refreshBluetoothStatus()));
      const result = await api.pause(
        api.extra.sensorLink.scanDevices(
          device => api.dispatch(actions.addDiscoveredDevice(device)),
          api.signal,
        ),
      );
      api.dispatch(actions.finishScan(result));
    },
  });
};
