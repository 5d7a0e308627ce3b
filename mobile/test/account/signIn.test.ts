import {
  cancelSignIn,
  requestSignInCode,
  signOut,
  updateProfile,
  verifySignInCode,
} from '@bhunadi/mobile/src/model/account/accountActions';
import {mergeSettings} from '@bhunadi/mobile/src/model/settings/settingsSlice';
import {buildErrorResponse} from '@bhunadi/mobile/test/fixtures/fakeServer';
import {FAULTS} from '@bhunadi/mobile/test/fixtures/fakeTransport';
import {
  TEST_PROFILE,
  TEST_SIGN_IN_CODE,
} from '@bhunadi/mobile/test/fixtures/profile';
import {
  advanceTime,
  createTestPhone,
} from '@bhunadi/mobile/test/fixtures/testPhone';

jest.useFakeTimers();

const SESSION_ROUTE = 'POST /auth/session';

let phone;

const getAccount = () => phone.getState().account;
const requestCode = () => phone.dispatch(requestSignInCode(TEST_PROFILE.email));

beforeEach(async () => {
  phone = await createTestPhone();
});

test('sends the normalized address, the language and the disclaimer time', async () => {
  phone.dispatch(mergeSettings({language: 'ta'}));

  await phone.signIn({email: ' Asha@Example.com '});

  const request = {email: 'asha@example.com', language: 'ta'};
  expect(phone.listRequests(SESSION_ROUTE).map(({body}) => body)).toEqual([
    request,
    {
      ...request,
      code: TEST_SIGN_IN_CODE,
      disclaimerAcceptedAt: new Date().toISOString(),
    },
  ]);
});

test.each([
  ['connection', FAULTS.refusedConnection],
  ['connection', FAULTS.captivePortal],
  ['rateLimited', FAULTS.rateLimit],
  ['mailUnavailable', () => buildErrorResponse(503, 'mailUnavailable')],
])('does not open the code step after the error %s', async (code, fault) => {
  phone.faults[SESSION_ROUTE] = fault;

  await expect(requestCode()).rejects.toMatchObject({code});
  expect(getAccount().pendingSignIn).toBeNull();
});

test('keeps the code step after a wrong code', async () => {
  await requestCode();

  await expect(
    phone.dispatch(verifySignInCode('000000')),
  ).rejects.toMatchObject({code: 'invalidCode'});
  expect(getAccount().pendingSignIn.email).toBe(TEST_PROFILE.email);
});

test('accepts the code after a restart', async () => {
  await requestCode();
  await advanceTime(599_000);
  await phone.restart();

  await phone.dispatch(verifySignInCode(TEST_SIGN_IN_CODE));

  expect(getAccount()).toMatchObject({
    profile: TEST_PROFILE,
    pendingSignIn: null,
  });
});

test.each([
  ['the code expires', () => advanceTime(600_000)],
  ['cancellation', () => phone.dispatch(cancelSignIn())],
  [
    'a completed session',
    () => phone.signIn().then(() => phone.dispatch(signOut())),
  ],
])('does not restart in the code step after %s', async (_name, endCodeStep) => {
  await requestCode();
  await endCodeStep();

  await phone.restart();

  expect(getAccount().pendingSignIn).toBeNull();
});

test('stays signed in after an offline restart', async () => {
  await phone.signIn();
  await phone.setOffline(true);

  await phone.restart();

  expect(getAccount().profile).toEqual(TEST_PROFILE);
});

test('starts signed out when the secure store fails', async () => {
  await phone.signIn();
  jest
    .spyOn(phone.tokenStorage, 'loadCredentials')
    .mockRejectedValue(new Error('Keystore failure'));

  await phone.restart();

  expect(getAccount().profile).toBeNull();
});

test('keeps an updated profile after a restart', async () => {
  await phone.signIn();

  await phone.dispatch(updateProfile({role: 'consultant'}));
  expect(getAccount().profile.role).toBe('consultant');

  await phone.restart();
  expect(getAccount().profile.role).toBe('consultant');
});
