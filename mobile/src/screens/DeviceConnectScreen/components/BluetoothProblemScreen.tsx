import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@bhunadi/mobile/src/components/Button';
import {EmptyState} from '@bhunadi/mobile/src/components/EmptyState';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {useServices} from '@bhunadi/mobile/src/hooks/useServices';
import {enableBluetooth} from '@bhunadi/mobile/src/model/sensor/sensorActions';
import {useAppDispatch} from '@bhunadi/mobile/src/store/hooks';

type Props = {problem: 'permissionDenied' | 'bluetoothOff' | 'unsupported'};

export const BluetoothProblemScreen = ({problem}: Props): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {systemControls} = useServices();
  const buttons = {
    permissionDenied: (
      <Button
        icon="cog"
        label={t('general.openSettings')}
        onPress={systemControls.openAppSettings}
      />
    ),
    bluetoothOff: (
      <Button
        icon="bluetooth"
        label={t('device.enableBluetooth')}
        onPress={() => dispatch(enableBluetooth())}
      />
    ),
    unsupported: null,
  };

  return (
    <Screen title={t('device.title')} footer={buttons[problem]}>
      <EmptyState
        icon="bluetooth-off"
        title={t(`device.problemTitles.${problem}`)}
        message={t(`device.problemMessages.${problem}`)}
      />
    </Screen>
  );
};
