import '@shopify/flash-list/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Keeps jestSetup's layout measurements, but not its FlashList, which is undefined in version 2.0.2.
jest.dontMock('@shopify/flash-list');

beforeEach(() => AsyncStorage.clear());
