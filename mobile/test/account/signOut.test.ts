import {signOut} from '@bhunadi/mobile/src/model/account/accountActions';
import {FAULTS} from '@bhunadi/mobile/test/fixtures/fakeTransport';
import {
  OTHER_PROFILE,
  TEST_PROFILE,
} from '@bhunadi/mobile/test/fixtures/profile';
import {
  advanceTime,
  ANALYSE_ROUTE,
  createSignedInPhone,
} from '@bhunadi/mobile/test/fixtures/testPhone';

jest.useFakeTimers();

let phone;

const getAccount = () => phone.getState().account;

beforeEach(async () => {
  phone = await createSignedInPhone();
});

test('removes the token from the phone and the server', async () => {
  await phone.runAction(signOut());

  expect(await phone.tokenStorage.loadCredentials()).toBeNull();
  expect(phone.server.profilesByToken.size).toBe(0);
});

test('does not wait for the server', async () => {
  phone.faults['DELETE /auth/session'] = FAULTS.timeout;

  await phone.dispatch(signOut());

  expect(getAccount()).toMatchObject({profile: null, signOutReason: null});
});

test('stays signed out after a restart when the token cannot be deleted', async () => {
  jest
    .spyOn(phone.tokenStorage, 'deleteCredentials')
    .mockRejectedValue(new Error('Keystore failure'));
  await phone.dispatch(signOut());

  await phone.restart();

  expect(getAccount().profile).toBeNull();
});

describe('with an expired token', () => {
  let reading;

  beforeEach(async () => {
    reading = await phone.insertReading();
    phone.server.profilesByToken.clear();
  });

  test('a 401 signs out', async () => {
    await phone.analyseReading(reading);

    expect(getAccount()).toMatchObject({
      profile: null,
      signOutReason: 'sessionExpired',
    });
  });

  test('the queue resumes when the same account signs in', async () => {
    await phone.analyseReading(reading);

    await phone.signIn();

    expect((await phone.runQuery('getReading', reading.id)).status).toBe(
      'analysed',
    );
  });

  test.each([TEST_PROFILE, OTHER_PROFILE])(
    'a late 401 does not end the next session of $email',
    async profile => {
      phone.faults[ANALYSE_ROUTE] = FAULTS.slowResponse;
      await phone.analyseReading(reading);
      await phone.runAction(signOut());
      await phone.signIn(profile);

      await advanceTime(5_000);

      expect(getAccount().profile).toEqual(profile);
    },
  );

  test('a late 401 for the revocation does not end the next session', async () => {
    phone.faults['DELETE /auth/session'] = FAULTS.slowResponse;
    await phone.runAction(signOut());
    await phone.signIn();

    await advanceTime(5_000);

    expect(getAccount().profile).toEqual(TEST_PROFILE);
  });
});
