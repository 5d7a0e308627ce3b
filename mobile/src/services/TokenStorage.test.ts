import {createTokenStorage} from '@bhunadi/mobile/src/services/TokenStorage';
import {installSecureStoreDouble} from '@bhunadi/mobile/test/native/secureStore';

jest.mock(
  'expo-secure-store/build/ExpoSecureStore',
  () =>
    jest.requireActual('@bhunadi/mobile/test/native/secureStore')
      .secureStoreModule,
);

const CREDENTIALS = {accountId: 'account', token: 'token'};
const {loadCredentials, saveCredentials, deleteCredentials} =
  createTokenStorage();

let secureStore: ReturnType<typeof installSecureStoreDouble>;

beforeEach(async () => {
  secureStore = installSecureStoreDouble();
  await saveCredentials(CREDENTIALS);
});

test('a new instance loads the saved credentials', async () => {
  expect(await createTokenStorage().loadCredentials()).toEqual(CREDENTIALS);
});

test('loads null after a deletion', async () => {
  await deleteCredentials();

  expect(await loadCredentials()).toBeNull();
});

test.each([
  ['loadCredentials', loadCredentials],
  ['saveCredentials', () => saveCredentials(CREDENTIALS)],
])(
  '%s reports a keystore failure with the code storage',
  async (_name, accessStorage) => {
    secureStore.isKeystoreAvailable = false;

    await expect(accessStorage()).rejects.toMatchObject({code: 'storage'});
  },
);
