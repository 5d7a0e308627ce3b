import {hide as hideSplashScreen} from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {useState, type ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {ServicesContext} from '@bhunadi/mobile/src/hooks/useServices';
import {RecoveryScreen} from '@bhunadi/mobile/src/screens/RecoveryScreen/RecoveryScreen';
import type {Services} from '@bhunadi/mobile/src/services/Services';
import {StartupGate} from '@bhunadi/mobile/src/StartupGate';
import {createStore} from '@bhunadi/mobile/src/store/createStore';

type Props = {services: Services};

export const App = ({services}: Props): ReactNode => {
  const [store] = useState(() => createStore(services));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <StatusBar style="light" />
            <ErrorBoundary
              FallbackComponent={RecoveryScreen}
              onError={hideSplashScreen}>
              <StartupGate />
            </ErrorBoundary>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
