import {act, render, screen} from '@testing-library/react-native';
import {getLocales} from 'expo-localization';

import {App} from '@bhunadi/mobile/src/App';
import {updateSettings} from '@bhunadi/mobile/src/model/settings/settingsActions';
import {i18n} from '@bhunadi/mobile/src/translations/i18n';
import {advanceTime} from '@bhunadi/mobile/test/app/userActions';
import {
  createSignedInStore,
  createTestServices,
} from '@bhunadi/mobile/test/createTestStore';
import {TEST_PROFILE} from '@bhunadi/mobile/test/fixtures/profile';

jest.mock('expo-localization', () => ({getLocales: jest.fn()}));

/** 15 June 2026 at noon, in the local time zone. */
const START_TIME = new Date(2026, 5, 15, 12);

/** The services of the current test: an empty SQLite database and a fake of every other one. */
export let services: Awaited<ReturnType<typeof createTestServices>>;

export const setPhoneLanguage = (languageCode: string) =>
  jest.mocked(getLocales).mockReturnValue([{languageCode}]);

beforeEach(async () => {
  services = await createTestServices();
  // The store notifies its subscribers in a microtask.
  jest.useFakeTimers({now: START_TIME, doNotFake: ['queueMicrotask']});
  setPhoneLanguage('en');
});

export const renderApp = async () => {
  render(<App services={services} />);
  await advanceTime();
};

export const renderSignedInApp = async (profile = TEST_PROFILE) => {
  const store = await createSignedInStore(services, profile);
  await store.dispatch(
    updateSettings({
      language: getLocales()[0].languageCode,
      isLanguageConfirmed: true,
    }),
  );
  await renderApp();
};

/** Keeps only what the app has stored. */
export const restartApp = async () => {
  screen.unmount();
  await i18n.changeLanguage('en');
  await renderApp();
};

export const setOffline = async (isOffline: boolean) => {
  act(() => services.networkMonitor.setOffline(isOffline));
  await advanceTime();
};
