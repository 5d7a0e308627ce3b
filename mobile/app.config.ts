// Expo transpiles only this file; tsx loads the TypeScript modules that it imports.
import 'tsx/cjs';

import type {ExpoConfig} from 'expo/config';

import {withBackCallback} from '@bhunadi/mobile/plugins/withBackCallback';
import {withLightTheme} from '@bhunadi/mobile/plugins/withLightTheme';
import {withoutDebugKeyInRelease} from '@bhunadi/mobile/plugins/withoutDebugKeyInRelease';
import {parseApiUrl} from '@bhunadi/mobile/src/services/apiUrl';

/** Has no path relative to this directory, so another Expo project can extend it. */
export const baseConfig: ExpoConfig = {
  name: 'BhuNadi',
  slug: 'bhunadi',
  version: '1.0.0',
  platforms: ['android'],
  orientation: 'portrait',
  android: {
    package: 'org.bhunadi.app',
    versionCode: 1,
    allowBackup: false,
    predictiveBackGestureEnabled: true,
    // Each library's manifest declares its permissions. The app does not use these.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
};

const createConfig = (): ExpoConfig => {
  // Expo sets NODE_ENV to 'production' when it bundles a release.
  if (process.env.NODE_ENV === 'production') {
    parseApiUrl(process.env.EXPO_PUBLIC_API_URL, {isRelease: true});
  }

  const config: ExpoConfig = {
    ...baseConfig,
    icon: './assets/icon.png',
    android: {
      ...baseConfig.android,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: '#17663A',
      },
    },
    plugins: [
      // Its backup rules also exclude the databases from device transfer, which ignores allowBackup.
      'expo-secure-store',
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: '#0E4226',
        },
      ],
    ],
  };
  return withBackCallback(withLightTheme(withoutDebugKeyInRelease(config)));
};

export default createConfig;
