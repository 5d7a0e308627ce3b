import {AppState, PermissionsAndroid, Platform} from 'react-native';

/** Replaces React Native's API level, runtime permissions and activity lifecycle. */
export const installAndroidDouble = (apiLevel: number) => {
  const appStateListeners = new Set<(state: string) => void>();
  const setAppState = (state: string) => {
    android.isPaused = state === 'background';
    appStateListeners.forEach(listener => listener(state));
  };

  const android = {
    apiLevel,
    isPaused: false,
    grantedPermissions: new Set<string>(),
    /** The permissions for which a dialog was shown. */
    requestedPermissions: [] as string[],
    isPermissionDialogAccepted: true,
    pauseActivity: () => setAppState('background'),
    resumeActivity: () => setAppState('active'),
  };

  const requestPermission = (permission: string) => {
    if (!android.grantedPermissions.has(permission)) {
      android.requestedPermissions.push(permission);
      const isDefined = apiLevel >= 31 || !permission.includes('BLUETOOTH');
      if (isDefined && android.isPermissionDialogAccepted) {
        android.grantedPermissions.add(permission);
      }
    }
    return android.grantedPermissions.has(permission) ? 'granted' : 'denied';
  };

  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  Object.assign(PermissionsAndroid, {
    check: async (name: string) => android.grantedPermissions.has(name),
    request: async (name: string) => requestPermission(name),
    requestMultiple: async (names: string[]) =>
      Object.fromEntries(names.map(name => [name, requestPermission(name)])),
  });
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return {remove: () => appStateListeners.delete(listener)};
    });
  return android;
};
