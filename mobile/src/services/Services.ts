import type {Database} from '@bhunadi/mobile/src/persistence/Database';
import type {AccountApi} from '@bhunadi/mobile/src/services/api/AccountApi';
import type {AnalysisApi} from '@bhunadi/mobile/src/services/api/AnalysisApi';
import type {LocationProvider} from '@bhunadi/mobile/src/services/LocationProvider';
import type {NetworkMonitor} from '@bhunadi/mobile/src/services/NetworkMonitor';
import type {SensorLink} from '@bhunadi/mobile/src/services/sensor/SensorLink';
import type {ShareSheet} from '@bhunadi/mobile/src/services/ShareSheet';
import type {SpeechSynthesizer} from '@bhunadi/mobile/src/services/SpeechSynthesizer';
import type {SystemControls} from '@bhunadi/mobile/src/services/SystemControls';
import type {TokenStorage} from '@bhunadi/mobile/src/services/TokenStorage';

/** The app's I/O dependencies. An entry point creates them, and thunks receive them as `extra`. */
export type Services = {
  accountApi: AccountApi;
  analysisApi: AnalysisApi;
  database: Database;
  locationProvider: LocationProvider;
  networkMonitor: NetworkMonitor;
  sensorLink: SensorLink;
  shareSheet: ShareSheet;
  speechSynthesizer: SpeechSynthesizer;
  systemControls: SystemControls;
  tokenStorage: TokenStorage;
};
