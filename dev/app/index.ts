import {Platform} from 'react-native';

import {createBrowserServices} from '@bhunadi/dev/app/browser/createBrowserServices';
import {createFakeSensorLink} from '@bhunadi/dev/app/sensor/fakeSensorLink';
import {registerApp} from '@bhunadi/mobile/src/registerApp';
import {parseApiUrl} from '@bhunadi/mobile/src/services/apiUrl';
import {createPhoneServices} from '@bhunadi/mobile/src/services/createPhoneServices';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL, {isRelease: false});
const services =
  Platform.OS === 'web'
    ? createBrowserServices(apiUrl)
    : createPhoneServices(apiUrl);

registerApp({...services, sensorLink: createFakeSensorLink()});
