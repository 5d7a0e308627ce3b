import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {Linking, Vibration} from 'react-native';

export type SystemControls = {
  /** Returns the release function. The screen stays on until every caller has released it. */
  keepScreenAwake: () => () => void;
  vibrateOnce: () => void;
  openAppSettings: () => Promise<void>;
  openLocationSettings: () => Promise<void>;
};

/** Longer than haptic feedback, because the user is looking at the probe and not at the phone. */
const VIBRATION_DURATION_MS = 300;

export const createSystemControls = (): SystemControls => {
  let keepAwakeCount = 0;

  return {
    keepScreenAwake: () => {
      keepAwakeCount += 1;
      const tag = `screen-${keepAwakeCount}`;
      // Both calls reject only when the activity, and so its window, no longer exists.
      activateKeepAwakeAsync(tag).catch(() => {});
      return () => {
        deactivateKeepAwake(tag).catch(() => {});
      };
    },
    vibrateOnce: () => Vibration.vibrate(VIBRATION_DURATION_MS),
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings: () =>
      Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
  };
};
