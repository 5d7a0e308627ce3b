// Provides crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';

import {registerRootComponent} from 'expo';
import {preventAutoHideAsync as keepSplashScreen} from 'expo-splash-screen';

import {App} from '@bhunadi/mobile/src/App';
import type {Services} from '@bhunadi/mobile/src/services/Services';

export const registerApp = (services: Services): void => {
  void keepSplashScreen();
  registerRootComponent(() => <App services={services} />);
};
