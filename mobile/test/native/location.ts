import {NativeModule} from 'expo';
import type {LocationOptions} from 'expo-location';

export const locationModule = new NativeModule();

type Accuracy = 'fine' | 'coarse' | 'none';

/** Reproduces LocationModule.kt of expo-location. */
export const installLocationDouble = () => {
  const location = {
    grantedAccuracy: 'none' as Accuracy,
    dialogAnswer: 'fine' as Accuracy,
    permissionDialogCount: 0,
    settingsDialogCount: 0,
    isEnabled: true,
    isRequestRejected: false,
    watches: new Map<number, LocationOptions & {fixCount: number}>(),
    /** The phone is stationary, so a watch with a distance interval receives only its first fix. */
    emitFix: ({latitude = 18.52, accuracy = 8, ageMs = 0} = {}) => {
      const fix = {
        coords: {latitude, longitude: 73.85, accuracy},
        timestamp: Date.now() - ageMs,
      };
      location.watches.forEach((watch, watchId) => {
        if (watch.fixCount === 0 || watch.distanceInterval === 0) {
          watch.fixCount += 1;
          locationModule.emit('Expo.locationChanged', {watchId, location: fix});
        }
      });
    },
  };

  const getPermission = async () => ({
    granted: location.grantedAccuracy !== 'none',
    android: {accuracy: location.grantedAccuracy},
  });

  Object.assign(locationModule, {
    getForegroundPermissionsAsync: getPermission,
    requestForegroundPermissionsAsync: () => {
      if (location.grantedAccuracy !== 'fine') {
        location.permissionDialogCount += 1;
        location.grantedAccuracy = location.dialogAnswer;
      }
      return getPermission();
    },
    hasServicesEnabledAsync: async () => location.isEnabled,
    watchPositionImplAsync: async (
      watchId: number,
      options: LocationOptions,
    ) => {
      if (location.isRequestRejected) {
        throw new Error('LocationRequestRejectedException');
      }
      if (options.mayShowUserSettingsDialog ?? true) {
        location.settingsDialogCount += 1;
      }
      location.watches.set(watchId, {...options, fixCount: 0});
    },
    removeWatchAsync: async (watchId: number) =>
      location.watches.delete(watchId),
  });
  return location;
};
