import {screen} from '@testing-library/react-native';

import {AppError} from '@bhunadi/mobile/src/services/AppError';
import {
  openReading,
  openSignIn,
  requestCode,
  signIn,
} from '@bhunadi/mobile/test/app/openScreen';
import {
  renderSignedInApp,
  restartApp,
  services,
  setOffline,
} from '@bhunadi/mobile/test/app/renderApp';
import {
  doubleTapControl,
  enterText,
  getControl,
  getInput,
  getTitle,
  listHeadings,
  tapControl,
  tapControls,
} from '@bhunadi/mobile/test/app/userActions';
import {TEST_PROFILE} from '@bhunadi/mobile/test/fixtures/profile';

test('an email address and its code lead to Fields', async () => {
  await openSignIn();

  await signIn();

  expect(getTitle()).toBe('Fields');
});

test('requests no code until the disclaimer is accepted', async () => {
  const codeRequest = jest.spyOn(services.accountApi, 'requestCode');
  await openSignIn();

  await enterText('Email address', TEST_PROFILE.email);
  await tapControl('Sign in');

  expect(screen.getByText('Tick the box to continue.')).toBeOnTheScreen();
  expect(codeRequest).not.toHaveBeenCalled();
});

test('an incomplete address gets an inline error', async () => {
  await openSignIn();

  await requestCode({email: 'asha@'});

  expect(screen.getByText(/^Enter a full email address/)).toBeOnTheScreen();
});

test('a double tap requests one code', async () => {
  const codeRequest = jest.spyOn(services.accountApi, 'requestCode');
  await openSignIn();
  await enterText('Email address', TEST_PROFILE.email);
  await tapControl(/^I understand this/);

  await doubleTapControl('Sign in');

  expect(codeRequest).toHaveBeenCalledTimes(1);
});

test('an unreachable server shows an error, and Retry continues', async () => {
  jest
    .spyOn(services.accountApi, 'requestCode')
    .mockRejectedValueOnce(new AppError('connection'));
  await openSignIn();
  await requestCode();
  expect(screen.getByText(/^Could not reach BhuNadi/)).toBeOnTheScreen();

  await tapControl('Retry');

  expect(getInput('6-digit code')).toBeOnTheScreen();
});

test('a wrong code shows an error', async () => {
  await openSignIn();
  await requestCode();

  await enterText('6-digit code', '000000');
  await tapControl('Sign in');

  expect(screen.getByText(/^This code is wrong/)).toBeOnTheScreen();
});

test('accepts a code in Devanagari digits with a space', async () => {
  await openSignIn();
  await requestCode();

  await enterText('6-digit code', '१२३ ४५६');
  await tapControl('Sign in');

  expect(getTitle()).toBe('Fields');
});

test('the code step survives a restart', async () => {
  await openSignIn();
  await requestCode();

  await restartApp();

  expect(
    screen.getByText(/^We sent a code to asha@example.com/),
  ).toBeOnTheScreen();
});

test('"Send a new code" requests one for the same address', async () => {
  await openSignIn();
  await requestCode();
  const codeRequest = jest.spyOn(services.accountApi, 'requestCode');

  await tapControl('Send a new code');

  expect(codeRequest).toHaveBeenCalledWith({
    email: TEST_PROFILE.email,
    language: 'en',
  });
  expect(screen.getByText('A new code is on its way.')).toBeOnTheScreen();
});

test('"Use another email" returns to the email step', async () => {
  await openSignIn();
  await requestCode();

  await tapControl('Use another email');

  expect(getInput('Email address')).toBeOnTheScreen();
});

test('the privacy notice opens offline', async () => {
  services.networkMonitor.setOffline(true);
  await openSignIn();

  await tapControl('Privacy notice');

  expect(listHeadings()).toEqual([
    'Privacy notice',
    'What we collect',
    'Why we collect it',
    'How to delete it',
  ]);
});

test.each([
  ['unauthorized', /^You were signed out/],
  ['accountDeleted', /^Your account and its data have been deleted/],
])(
  'a 401 with the code %s opens Sign-in with a notice',
  async (errorCode, notice) => {
    services.analysisApi.setBehavior({errorCode});
    await openReading();

    await tapControl('Analyse');

    expect(screen.getByText(notice)).toBeOnTheScreen();
    expect(getControl('Sign in')).toBeEnabled();
  },
);

test('does not show the offline strip of the previous session', async () => {
  services.networkMonitor.setOffline(true);
  await renderSignedInApp();
  await tapControls('Settings', 'Sign out', 'Sign out');

  await setOffline(false);

  expect(screen.queryByText(/^No internet/)).not.toBeOnTheScreen();
});
