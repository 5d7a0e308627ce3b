import {registerApp} from '@bhunadi/mobile/src/registerApp';
import {parseApiUrl} from '@bhunadi/mobile/src/services/apiUrl';
import {createPhoneServices} from '@bhunadi/mobile/src/services/createPhoneServices';
import {createBluetoothSensorLink} from '@bhunadi/mobile/src/services/sensor/bluetoothSensorLink';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, {
  isRelease: !__DEV__,
});

registerApp({
  ...createPhoneServices(apiUrl),
  sensorLink: createBluetoothSensorLink(),
});
