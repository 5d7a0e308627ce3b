import '@shopify/flash-list/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
// Metro bundles this source file. In the CommonJS build, Babel does not find every worklet.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual(
    'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  ),
);
// Keeps jestSetup's layout measurements, but not its FlashList, which is undefined in version 2.0.2.
jest.dontMock('@shopify/flash-list');

beforeEach(() => AsyncStorage.clear());
