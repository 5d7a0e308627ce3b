import {isAnyOf} from '@reduxjs/toolkit';

import {getAccountDatabase} from '@bhunadi/mobile/src/model/account/getAccountDatabase';
import {clearSamples} from '@bhunadi/mobile/src/model/sensor/sampleSlice';
import {
  reconnectSensor,
  startSensorConnection,
  stopSensorConnection,
} from '@bhunadi/mobile/src/model/sensor/sensorActions';
import type {StartListening} from '@bhunadi/mobile/src/model/sensor/sensorListener';
import {sensorSlice} from '@bhunadi/mobile/src/model/sensor/sensorSlice';
import {findLastConnectedDevice} from '@bhunadi/mobile/src/persistence/deviceRepository';

const {actions} = sensorSlice;

/** From start to stop, follows the Bluetooth status with the account's last device selected. */
export const addLifecycleListener = (startListening: StartListening): void => {
  startListening({
    matcher: isAnyOf(startSensorConnection, stopSensorConnection),
    effect: async (action, api) => {
      api.cancelActiveListeners();
      const {sensorLink} = api.extra;
      const {profile} = api.getState().account;
      if (stopSensorConnection.match(action) || !profile) {
        return;
      }

      const device = await api.pause(
        findLastConnectedDevice(api.dispatch(getAccountDatabase())),
      );
      if (device) {
        api.dispatch(
          actions.restoreDevice({address: device.btAddress, name: device.name}),
        );
      }
      api.dispatch(reconnectSensor());

      const unsubscribe = sensorLink.subscribeToStatus(() => {
        // The no-data timer does not run in the background, so the samples can be of any age.
        api.dispatch(clearSamples());
        api.dispatch(reconnectSensor());
      });
      await api.condition(stopSensorConnection.match).finally(unsubscribe);
    },
  });
};
