import AsyncStorage from '@react-native-async-storage/async-storage';
import {Mutex} from 'async-mutex';
import {loadAsync as loadFonts} from 'expo-font';
import {getLocales} from 'expo-localization';

import {isLanguage, type Language} from '@bhunadi/common/src/languages';
import type {AppThunk} from '@bhunadi/mobile/src/model/appThunk';
import {
  mergeSettings,
  type Settings,
} from '@bhunadi/mobile/src/model/settings/settingsSlice';
import {getFontSources} from '@bhunadi/mobile/src/translations/fonts';
import {i18n} from '@bhunadi/mobile/src/translations/i18n';

const SETTINGS_STORAGE_KEY = 'settings';

/** Applies updates in call order, although one can wait for its fonts. */
const updateMutex = new Mutex();

const getDeviceLanguage = (): Language => {
  const [{languageCode}] = getLocales();
  return isLanguage(languageCode) ? languageCode : 'en';
};

const applySettings =
  (settings: Partial<Settings>): AppThunk<Promise<void>> =>
  async dispatch => {
    if (settings.language) {
      // Android does not redraw text whose font arrives after layout.
      await loadFonts(getFontSources(settings.language));
      await i18n.changeLanguage(settings.language);
    }
    dispatch(mergeSettings(settings));
  };

export const loadSettings = (): AppThunk<Promise<void>> => async dispatch => {
  const storedJson = await AsyncStorage.getItem(SETTINGS_STORAGE_KEY);
  const storedSettings: Partial<Settings> = JSON.parse(storedJson ?? '{}');
  await dispatch(
    applySettings({language: getDeviceLanguage(), ...storedSettings}),
  );
};

export const updateSettings =
  (settings: Partial<Settings>): AppThunk<Promise<void>> =>
  (dispatch, getState) =>
    updateMutex.runExclusive(async () => {
      await dispatch(applySettings(settings));
      await AsyncStorage.setItem(
        SETTINGS_STORAGE_KEY,
        JSON.stringify(getState().settings),
      );
    });
