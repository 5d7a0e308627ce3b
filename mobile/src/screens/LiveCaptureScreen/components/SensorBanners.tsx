import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {
  selectHasNoData,
  selectIsConnectionWeak,
} from '@bhunadi/mobile/src/model/sensor/sampleSelectors';
import {enableBluetooth} from '@bhunadi/mobile/src/model/sensor/sensorActions';
import {useAppDispatch, useAppSelector} from '@bhunadi/mobile/src/store/hooks';

export const SensorBanners = (): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isBluetoothOff = useAppSelector(
    state => state.sensor.availability === 'bluetoothOff',
  );
  const isConnected = useAppSelector(
    state => state.sensor.connectionStatus === 'connected',
  );
  const hasNoData = useAppSelector(selectHasNoData);
  const isConnectionWeak = useAppSelector(selectIsConnectionWeak);

  if (isBluetoothOff) {
    return (
      <Banner
        tone="danger"
        icon="bluetooth-off"
        title={t('device.problemTitles.bluetoothOff')}
        action={{
          label: t('device.enableBluetooth'),
          onPress: () => dispatch(enableBluetooth()),
        }}
      />
    );
  }
  const hasProblem = !isConnected || hasNoData || isConnectionWeak;
  return (
    <>
      {!hasProblem && <Text>{t('capture.instructions')}</Text>}
      {!isConnected && (
        <Banner
          tone="warning"
          icon="bluetooth-off"
          title={t('capture.reconnecting')}
          message={t('device.connectionErrors.connectFailed')}
        />
      )}
      {hasNoData && (
        <Banner tone="danger" icon="alert-circle" title={t('capture.noData')} />
      )}
      {isConnectionWeak && (
        <Banner
          tone="warning"
          icon="signal-cellular-1"
          title={t('capture.weakConnection')}
          message={t('capture.weakConnectionHint')}
        />
      )}
    </>
  );
};
