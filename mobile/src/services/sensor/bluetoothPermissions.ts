import {hasServicesEnabledAsync} from 'expo-location';
import {PermissionsAndroid, Platform, type Permission} from 'react-native';

const ANDROID_12_API_LEVEL = 31;

const isAndroid12OrNewer = (): boolean =>
  Number(Platform.Version) >= ANDROID_12_API_LEVEL;

// Connecting also needs BLUETOOTH_SCAN, because it cancels discovery first.
const getRuntimePermissions = (): Permission[] =>
  isAndroid12OrNewer()
    ? [
        PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT,
        PermissionsAndroid.PERMISSIONS.BLUETOOTH_SCAN,
      ]
    : [];

export const hasBluetoothPermission = async (): Promise<boolean> => {
  const grants = await Promise.all(
    getRuntimePermissions().map(permission =>
      PermissionsAndroid.check(permission),
    ),
  );
  return grants.every(isGranted => isGranted);
};

export const requestBluetoothPermission = async (): Promise<void> => {
  // The request rejects when there is no activity; the permission then stays denied.
  await PermissionsAndroid.requestMultiple(getRuntimePermissions()).catch(
    () => {},
  );
};

/** Before Android 12, discovery fails silently without location permission and location services. */
export const requestLocationForScan = async (): Promise<
  'ready' | 'locationDenied' | 'locationOff'
> => {
  if (isAndroid12OrNewer()) {
    return 'ready';
  }
  const permissionStatus = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
  );
  if (permissionStatus !== PermissionsAndroid.RESULTS.GRANTED) {
    return 'locationDenied';
  }
  return (await hasServicesEnabledAsync()) ? 'ready' : 'locationOff';
};
