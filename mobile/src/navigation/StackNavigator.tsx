import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';

import type {StackRoutes} from '@bhunadi/mobile/src/navigation/routes';
import {TabNavigator} from '@bhunadi/mobile/src/navigation/TabNavigator';
import {AccountDeletionScreen} from '@bhunadi/mobile/src/screens/AccountDeletionScreen/AccountDeletionScreen';
import {AnalyseScreen} from '@bhunadi/mobile/src/screens/AnalyseScreen/AnalyseScreen';
import {CompareScreen} from '@bhunadi/mobile/src/screens/CompareScreen/CompareScreen';
import {DeviceConnectScreen} from '@bhunadi/mobile/src/screens/DeviceConnectScreen/DeviceConnectScreen';
import {DiagnosisScreen} from '@bhunadi/mobile/src/screens/DiagnosisScreen/DiagnosisScreen';
import {DisclaimerScreen} from '@bhunadi/mobile/src/screens/DisclaimerScreen/DisclaimerScreen';
import {FieldDetailScreen} from '@bhunadi/mobile/src/screens/FieldDetailScreen/FieldDetailScreen';
import {FieldFormScreen} from '@bhunadi/mobile/src/screens/FieldFormScreen/FieldFormScreen';
import {LanguageScreen} from '@bhunadi/mobile/src/screens/LanguageScreen/LanguageScreen';
import {LiveCaptureScreen} from '@bhunadi/mobile/src/screens/LiveCaptureScreen/LiveCaptureScreen';
import {PrivacyScreen} from '@bhunadi/mobile/src/screens/PrivacyScreen/PrivacyScreen';
import {ProfileScreen} from '@bhunadi/mobile/src/screens/ProfileScreen/ProfileScreen';
import {SignInScreen} from '@bhunadi/mobile/src/screens/SignInScreen/SignInScreen';
import {SoilTestScreen} from '@bhunadi/mobile/src/screens/SoilTestScreen/SoilTestScreen';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';

const Stack = createNativeStackNavigator<StackRoutes>();

export const StackNavigator = (): ReactNode => {
  const isLanguageConfirmed = useAppSelector(
    state => state.settings.isLanguageConfirmed,
  );
  const accountId = useAppSelector(state => state.account.profile?.id);

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {/* A change of navigationKey removes every screen of the previous account. */}
      <Stack.Group navigationKey={accountId ?? 'signedOut'}>
        {accountId === undefined && !isLanguageConfirmed && (
          <Stack.Screen name="Language" component={LanguageScreen} />
        )}
        {accountId === undefined && isLanguageConfirmed && (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
        {accountId !== undefined && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="FieldForm" component={FieldFormScreen} />
            <Stack.Screen name="FieldDetail" component={FieldDetailScreen} />
            <Stack.Screen name="SoilTest" component={SoilTestScreen} />
            <Stack.Screen
              name="DeviceConnect"
              component={DeviceConnectScreen}
            />
            <Stack.Screen name="LiveCapture" component={LiveCaptureScreen} />
            <Stack.Screen name="Analyse" component={AnalyseScreen} />
            <Stack.Screen name="Diagnosis" component={DiagnosisScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen
              name="AccountDeletion"
              component={AccountDeletionScreen}
            />
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
          </>
        )}
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
};
