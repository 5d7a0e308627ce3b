import {createFakeSensorLink} from '@bhunadi/dev/app/sensor/fakeSensorLink';
import {beginSession} from '@bhunadi/mobile/src/model/account/session';
import {createDatabase} from '@bhunadi/mobile/src/persistence/Database';
import type {Services} from '@bhunadi/mobile/src/services/Services';
import {createStore} from '@bhunadi/mobile/src/store/createStore';
import {createFakeAccountApi} from '@bhunadi/mobile/test/fakes/fakeAccountApi';
import {createFakeAnalysisApi} from '@bhunadi/mobile/test/fakes/fakeAnalysisApi';
import {createFakeLocationProvider} from '@bhunadi/mobile/test/fakes/fakeLocationProvider';
import {createFakeNetworkMonitor} from '@bhunadi/mobile/test/fakes/fakeNetworkMonitor';
import {createFakeShareSheet} from '@bhunadi/mobile/test/fakes/fakeShareSheet';
import {createFakeSpeechSynthesizer} from '@bhunadi/mobile/test/fakes/fakeSpeechSynthesizer';
import {createFakeSystemControls} from '@bhunadi/mobile/test/fakes/fakeSystemControls';
import {createFakeTokenStorage} from '@bhunadi/mobile/test/fakes/fakeTokenStorage';
import {TEST_PROFILE} from '@bhunadi/mobile/test/fixtures/profile';
import {openSqlJsConnection} from '@bhunadi/mobile/test/fixtures/sqlJsConnection';

/** Creates an empty SQLite database and a fake of every other service. */
export const createTestServices = async <
  Overrides extends Partial<Services> = object,
>(
  overrides = {} as Overrides,
) => {
  const connection = await openSqlJsConnection();
  return {
    accountApi: createFakeAccountApi(),
    analysisApi: createFakeAnalysisApi(),
    database: createDatabase(async () => connection),
    locationProvider: createFakeLocationProvider(),
    networkMonitor: createFakeNetworkMonitor(),
    sensorLink: createFakeSensorLink(),
    shareSheet: createFakeShareSheet(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
    systemControls: createFakeSystemControls(),
    tokenStorage: createFakeTokenStorage(),
    ...overrides,
  };
};

/** Stores a session without a request. Does not dispatch `startSync`. */
export const createSignedInStore = async (
  services: Services,
  profile = TEST_PROFILE,
) => {
  const store = createStore(services);
  await store.dispatch(beginSession({token: 'test-token', profile}));
  return store;
};
