import {act, screen} from '@testing-library/react-native';
import {loadAsync as loadFonts} from 'expo-font';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {ErrorBoundary} from 'react-error-boundary';

import {LANGUAGE_NAMES} from '@bhunadi/common/src/languages';
import {waitForDuration} from '@bhunadi/mobile/src/services/timers';
import {TRANSLATIONS} from '@bhunadi/mobile/src/translations/resources';
import {openFieldDetail} from '@bhunadi/mobile/test/app/openScreen';
import {
  renderApp,
  renderSignedInApp,
  services,
  setPhoneLanguage,
} from '@bhunadi/mobile/test/app/renderApp';
import {
  advanceTime,
  getControl,
  getTitle,
  tapControl,
  tapControls,
} from '@bhunadi/mobile/test/app/userActions';
import {createSignedInStore} from '@bhunadi/mobile/test/createTestStore';
import {insertField} from '@bhunadi/mobile/test/fixtures/records';

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  loadAsync: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({hide: jest.fn()}));

const FONT_DELAY_MS = 1_000;

const delayNextFonts = () =>
  jest
    .mocked(loadFonts)
    .mockImplementationOnce(() => waitForDuration(FONT_DELAY_MS));

beforeEach(() => {
  jest.mocked(loadFonts).mockReset();
  jest.mocked(hideSplashScreen).mockReset();
});

describe('start-up', () => {
  test('the splash screen waits only for the fonts of the current language', async () => {
    setPhoneLanguage('ta');
    delayNextFonts();

    await renderApp();
    expect(
      jest
        .mocked(loadFonts)
        .mock.calls.flatMap(([sources]) => Object.keys(sources)),
    ).toEqual(['Tamil-regular', 'Tamil-bold']);
    expect(hideSplashScreen).not.toHaveBeenCalled();

    await advanceTime(FONT_DELAY_MS);
    expect(hideSplashScreen).toHaveBeenCalled();
  });

  test('sends no request before Fields is shown', async () => {
    const listAnalyses = jest.spyOn(services.analysisApi, 'listAnalyses');
    await createSignedInStore(services);
    delayNextFonts();

    await renderApp();
    expect(listAnalyses).not.toHaveBeenCalled();

    await advanceTime(FONT_DELAY_MS);
    expect(getTitle()).toBe('Fields');
    expect(listAnalyses).toHaveBeenCalledTimes(1);
  });

  test('Fields is usable while the server does not respond', async () => {
    jest
      .spyOn(services.analysisApi, 'listAnalyses')
      .mockReturnValue(new Promise(() => {}));

    await openFieldDetail();

    expect(getControl('Take reading')).toBeEnabled();
  });
});

describe('language screen', () => {
  test('preselects English among nine tiles for an unsupported locale', async () => {
    setPhoneLanguage('fr');

    await renderApp();

    expect(screen.getAllByRole('radio')).toHaveLength(9);
    expect(getControl('English')).toBeChecked();
  });

  test('the last tap applies although the fonts of an earlier tap load later', async () => {
    await renderApp();
    delayNextFonts();

    await tapControls(LANGUAGE_NAMES.ta, LANGUAGE_NAMES.hi);
    await advanceTime(FONT_DELAY_MS);

    expect(getControl(LANGUAGE_NAMES.hi)).toBeChecked();
  });
});

describe('recovery screen', () => {
  /** Calls the boundary as React does for a render error. A thrown error would also be logged. */
  const simulateRenderError = () =>
    act(async () =>
      screen
        .UNSAFE_getByType(ErrorBoundary)
        .instance.setState(
          ErrorBoundary.getDerivedStateFromError(new Error('Render failed')),
        ),
    );

  beforeEach(async () => {
    setPhoneLanguage('hi');
    await insertField(services.database);
    await renderSignedInApp();
    await simulateRenderError();
  });

  test("is in the user's language", () => {
    expect(screen.getByText(TRANSLATIONS.hi.recovery.message)).toHaveStyle({
      fontFamily: 'Devanagari-regular',
    });
  });

  test('its button returns to Fields with the stored records', async () => {
    await tapControl(TRANSLATIONS.hi.recovery.restart);

    expect(getControl('North plot')).toBeOnTheScreen();
  });
});
