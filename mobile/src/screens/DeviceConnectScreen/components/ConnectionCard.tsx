import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ConnectionBadge} from '@bhunadi/mobile/src/components/badges/ConnectionBadge';
import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {Button} from '@bhunadi/mobile/src/components/Button';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {LIVE_REGION_PROPS} from '@bhunadi/mobile/src/components/liveRegion';
import {ProgressBar} from '@bhunadi/mobile/src/components/ProgressBar';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {
  connectDevice,
  forgetDevice,
} from '@bhunadi/mobile/src/model/sensor/sensorActions';
import {useAppDispatch, useAppSelector} from '@bhunadi/mobile/src/store/hooks';

export const ConnectionCard = (): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {selectedDevice, connectionStatus, connectionError} = useAppSelector(
    state => state.sensor,
  );

  if (selectedDevice === null) {
    return (
      <Card title={t('device.sensor')} badge={<ConnectionBadge />}>
        <Text>{t('device.instructions')}</Text>
      </Card>
    );
  }
  return (
    <Card
      title={selectedDevice.name}
      badge={<ConnectionBadge />}
      {...LIVE_REGION_PROPS}>
      {connectionStatus === 'connecting' && (
        <ProgressBar tone="info" label={t('device.statuses.connecting')} />
      )}
      {connectionError && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={t(`device.connectionErrors.${connectionError}`)}
          action={{
            label: t('general.retry'),
            onPress: () => dispatch(connectDevice(selectedDevice)),
          }}
        />
      )}
      <Button
        variant="secondary"
        label={t('device.forget')}
        onPress={() => dispatch(forgetDevice())}
      />
    </Card>
  );
};
