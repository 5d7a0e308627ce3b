import * as Location from 'expo-location';

import type {Coordinates} from '@bhunadi/common/src/coordinates';
import {raceWithTimeout} from '@bhunadi/mobile/src/services/timers';

export type PositionResult =
  | {status: 'found'; coordinates: Coordinates}
  | {status: 'denied' | 'disabled' | 'approximate' | 'unavailable'};

export type LocationProvider = {
  /**
   * Requests the permission if necessary. Always resolves. 'approximate' means that the user
   * withheld precise location, and 'unavailable' that no fresh, precise fix arrived in time.
   */
  getPosition: () => Promise<PositionResult>;
};

const FIX_TIMEOUT_MS = 30_000;
const MAX_FIX_AGE_MS = 30_000;
const MAX_FIX_ERROR_METERS = 50;

/**
 * The phone's clock can be ahead of the satellite time in `timestamp`. Only the first
 * fix of a watch can come from a cache, so a later one is fresh regardless of the clock.
 */
const isFresh = (
  fix: Location.LocationObject,
  firstFix: Location.LocationObject,
): boolean =>
  fix.timestamp > firstFix.timestamp ||
  Date.now() - fix.timestamp <= MAX_FIX_AGE_MS;

const isPrecise = ({coords}: Location.LocationObject): boolean =>
  coords.accuracy !== null && coords.accuracy <= MAX_FIX_ERROR_METERS;

// getCurrentPositionAsync cannot be cancelled, and returns the first fix even if it is imprecise.
const waitForFix = async (): Promise<PositionResult> => {
  let resolvePosition: (result: PositionResult) => void;
  const positionPromise = new Promise<PositionResult>(resolve => {
    resolvePosition = resolve;
  });
  let firstFix: Location.LocationObject | undefined;
  const subscription = await Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.Highest,
      // The default suppresses further fixes until the phone has moved 25 m.
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    },
    fix => {
      firstFix ??= fix;
      if (isFresh(fix, firstFix) && isPrecise(fix)) {
        const {latitude: lat, longitude: lon} = fix.coords;
        resolvePosition({status: 'found', coordinates: {lat, lon}});
      }
    },
  );
  const result = await raceWithTimeout(positionPromise, FIX_TIMEOUT_MS, {
    status: 'unavailable',
  });
  subscription.remove();
  return result;
};

// Repeating the request after an approximate grant would show the dialog at every capture.
const requestPermission =
  async (): Promise<Location.LocationPermissionResponse> => {
    const permission = await Location.getForegroundPermissionsAsync();
    return permission.granted
      ? permission
      : Location.requestForegroundPermissionsAsync();
  };

const getPosition = async (): Promise<PositionResult> => {
  const permission = await requestPermission();
  if (!permission.granted) {
    return {status: 'denied'};
  }
  if (permission.android?.accuracy === 'coarse') {
    return {status: 'approximate'};
  }
  if (!(await Location.hasServicesEnabledAsync())) {
    return {status: 'disabled'};
  }
  return waitForFix();
};

export const createLocationProvider = (): LocationProvider => ({
  getPosition: () => getPosition().catch(() => ({status: 'unavailable'})),
});
