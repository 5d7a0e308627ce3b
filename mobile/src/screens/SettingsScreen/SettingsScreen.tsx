import {useNavigation} from '@react-navigation/native';
import Constants from 'expo-constants';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {MEASUREMENT_NAMES} from '@bhunadi/common/src/limits';
import {LanguageMenuRow} from '@bhunadi/mobile/src/components/LanguageMenuRow';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {MenuCard} from '@bhunadi/mobile/src/components/MenuCard';
import {MenuRow} from '@bhunadi/mobile/src/components/MenuRow';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {AccountCard} from '@bhunadi/mobile/src/screens/SettingsScreen/components/AccountCard';
import {SignOutRow} from '@bhunadi/mobile/src/screens/SettingsScreen/components/SignOutRow';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';
import {colors} from '@bhunadi/mobile/src/theme';
import {MEASUREMENT_UNITS} from '@bhunadi/mobile/src/translations/formatMeasurement';

export const SettingsScreen = (): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deviceName = useAppSelector(state => state.sensor.selectedDevice?.name);
  const unitLines = MEASUREMENT_NAMES.map(
    name => `${t(`measurements.${name}`)}: ${MEASUREMENT_UNITS[name]}`,
  );

  return (
    <Screen isTab title={t('settings.title')}>
      <AccountCard />
      <MenuCard>
        <MenuRow
          icon="account-edit-outline"
          label={t('profile.title')}
          onPress={() => navigation.navigate('Profile')}
        />
        <LanguageMenuRow />
        <MenuRow
          icon="bluetooth"
          label={t('settings.pairedDevice')}
          description={deviceName ?? t('general.notSet')}
          onPress={() => navigation.navigate('DeviceConnect', {})}
        />
        <MenuRow
          icon="ruler"
          label={t('settings.units')}
          description={unitLines.join('\n')}
        />
      </MenuCard>
      <MenuCard>
        <MenuRow
          icon="information-outline"
          label={t('disclaimer.title')}
          onPress={() => navigation.navigate('Disclaimer')}
        />
        <MenuRow
          icon="shield-lock-outline"
          label={t('privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </MenuCard>
      <MenuCard>
        <SignOutRow />
        <MenuRow
          icon="delete-forever-outline"
          label={t('accountDeletion.menuItem')}
          isDestructive
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </MenuCard>
      <Text variant="caption" color={colors.secondaryText} align="center">
        {t('settings.version', {version: Constants.expoConfig?.version})}
      </Text>
    </Screen>
  );
};
