import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ConnectionBadge} from '@bhunadi/mobile/src/components/badges/ConnectionBadge';
import {Button} from '@bhunadi/mobile/src/components/Button';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';

export const SensorCard = (): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const deviceName = useAppSelector(state => state.sensor.selectedDevice?.name);

  return (
    <Card title={deviceName ?? t('device.sensor')} badge={<ConnectionBadge />}>
      <Button
        variant="secondary"
        icon="swap-horizontal"
        label={t('capture.changeDevice')}
        onPress={() => navigation.navigate('DeviceConnect', {})}
      />
    </Card>
  );
};
