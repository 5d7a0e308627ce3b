import {NavigationContainer} from '@react-navigation/native';
import {hide as hideSplashScreen} from 'expo-splash-screen';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {PaperProvider} from 'react-native-paper';

import {useAccountTasks} from '@bhunadi/mobile/src/hooks/useAccountTasks';
import {useLanguage} from '@bhunadi/mobile/src/hooks/useLanguage';
import {loadSession} from '@bhunadi/mobile/src/model/account/accountActions';
import {loadSettings} from '@bhunadi/mobile/src/model/settings/settingsActions';
import {StackNavigator} from '@bhunadi/mobile/src/navigation/StackNavigator';
import {useAppDispatch} from '@bhunadi/mobile/src/store/hooks';
import {createPaperTheme} from '@bhunadi/mobile/src/theme';
import {getFontFamily} from '@bhunadi/mobile/src/translations/fonts';

/** Keeps the splash screen until the settings and session are read from local storage. */
export const StartupGate = (): ReactNode => {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const {showBoundary} = useErrorBoundary();
  const [isReady, setIsReady] = useState(false);
  const paperTheme = useMemo(
    () => createPaperTheme(getFontFamily(language, 'regular')),
    [language],
  );

  useAccountTasks(isReady);

  useEffect(() => {
    Promise.all([dispatch(loadSettings()), dispatch(loadSession())]).then(
      () => setIsReady(true),
      showBoundary,
    );
  }, [dispatch, showBoundary]);

  return (
    isReady && (
      <PaperProvider theme={paperTheme}>
        <NavigationContainer onReady={hideSplashScreen}>
          <StackNavigator />
        </NavigationContainer>
      </PaperProvider>
    )
  );
};
