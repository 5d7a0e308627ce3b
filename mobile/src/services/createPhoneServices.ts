import {openDatabase} from '@bhunadi/mobile/src/persistence/openDatabase';
import {createAccountApi} from '@bhunadi/mobile/src/services/api/AccountApi';
import {createAnalysisApi} from '@bhunadi/mobile/src/services/api/AnalysisApi';
import {createHttpClient} from '@bhunadi/mobile/src/services/api/httpClient';
import {createLocationProvider} from '@bhunadi/mobile/src/services/LocationProvider';
import {createNetworkMonitor} from '@bhunadi/mobile/src/services/NetworkMonitor';
import type {Services} from '@bhunadi/mobile/src/services/Services';
import {createShareSheet} from '@bhunadi/mobile/src/services/ShareSheet';
import {createSpeechSynthesizer} from '@bhunadi/mobile/src/services/SpeechSynthesizer';
import {createSystemControls} from '@bhunadi/mobile/src/services/SystemControls';
import {
  createTokenStorage,
  type TokenStorage,
} from '@bhunadi/mobile/src/services/TokenStorage';

/** Creates every service except the sensor link, which the entry point chooses. */
export const createPhoneServices = (
  apiUrl: string,
  tokenStorage: TokenStorage = createTokenStorage(),
): Omit<Services, 'sensorLink'> => {
  const httpClient = createHttpClient(apiUrl, tokenStorage);
  return {
    accountApi: createAccountApi(httpClient),
    analysisApi: createAnalysisApi(httpClient),
    database: openDatabase(),
    locationProvider: createLocationProvider(),
    networkMonitor: createNetworkMonitor(),
    shareSheet: createShareSheet(),
    speechSynthesizer: createSpeechSynthesizer(),
    systemControls: createSystemControls(),
    tokenStorage,
  };
};
