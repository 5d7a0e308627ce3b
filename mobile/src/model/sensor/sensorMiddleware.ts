import {createListenerMiddleware, type Middleware} from '@reduxjs/toolkit';

import {addConnectionListener} from '@bhunadi/mobile/src/model/sensor/connectionListener';
import {addLifecycleListener} from '@bhunadi/mobile/src/model/sensor/lifecycleListener';
import {addSampleListeners} from '@bhunadi/mobile/src/model/sensor/sampleListeners';
import {addScanListener} from '@bhunadi/mobile/src/model/sensor/scanListener';
import type {StartListening} from '@bhunadi/mobile/src/model/sensor/sensorListener';
import type {Services} from '@bhunadi/mobile/src/services/Services';

export const createSensorMiddleware = (services: Services): Middleware => {
  const listenerMiddleware = createListenerMiddleware({extra: services});
  const startListening = listenerMiddleware.startListening as StartListening;
  addLifecycleListener(startListening);
  addConnectionListener(startListening);
  addScanListener(startListening);
  addSampleListeners(startListening);
  return listenerMiddleware.middleware;
};
