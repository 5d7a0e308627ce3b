import {Linking, Vibration} from 'react-native';

import {createSystemControls} from '@bhunadi/mobile/src/services/SystemControls';
import {keepAwakeTags} from '@bhunadi/mobile/test/native/keepAwake';

jest.mock(
  '../../../node_modules/expo-keep-awake/src/ExpoKeepAwake',
  () =>
    jest.requireActual('@bhunadi/mobile/test/native/keepAwake').keepAwakeModule,
);

beforeEach(() => keepAwakeTags.clear());

test('lets the screen sleep after the release', () => {
  const releaseScreen = createSystemControls().keepScreenAwake();
  releaseScreen();
  expect(keepAwakeTags.size).toBe(0);
});

test('keeps the screen awake until every caller has released it', () => {
  const {keepScreenAwake} = createSystemControls();
  const releaseScreen = keepScreenAwake();
  keepScreenAwake();
  releaseScreen();
  expect(keepAwakeTags.size).toBe(1);
});

test('vibrates with a single pulse', () => {
  createSystemControls().vibrateOnce();
  expect(jest.mocked(Vibration.vibrate).mock.calls).toEqual([[300]]);
});

test('opens the settings page of the app', async () => {
  await createSystemControls().openAppSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('opens the location settings of the phone', async () => {
  await createSystemControls().openLocationSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.LOCATION_SOURCE_SETTINGS',
  );
});
