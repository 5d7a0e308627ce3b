import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {ProgressBar} from '@bhunadi/mobile/src/components/ProgressBar';
import {SectionHeading} from '@bhunadi/mobile/src/components/SectionHeading';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {useServices} from '@bhunadi/mobile/src/hooks/useServices';
import {DeviceList} from '@bhunadi/mobile/src/screens/DeviceConnectScreen/components/DeviceList';
import type {SensorDevice} from '@bhunadi/mobile/src/services/sensor/SensorLink';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';

type Props = {onChoose: (device: SensorDevice) => void};

export const ScanResults = ({onChoose}: Props): ReactNode => {
  const {t} = useTranslation();
  const {openAppSettings, openLocationSettings} = useServices().systemControls;
  const {scanStatus, discoveredDevices} = useAppSelector(state => state.sensor);

  switch (scanStatus) {
    case 'idle':
      return null;
    case 'failed':
      return (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={t('device.scanErrors.failed')}
        />
      );
    case 'locationDenied':
    case 'locationOff':
      return (
        <Banner
          tone="warning"
          icon="map-marker-off"
          message={t(`device.scanErrors.${scanStatus}`)}
          action={{
            label: t('general.openSettings'),
            onPress:
              scanStatus === 'locationOff'
                ? openLocationSettings
                : openAppSettings,
          }}
        />
      );
    case 'scanning':
    case 'finished':
      return (
        <>
          <SectionHeading>{t('device.discovered')}</SectionHeading>
          {scanStatus === 'scanning' && (
            <ProgressBar tone="info" label={t('device.scan')} />
          )}
          {scanStatus === 'finished' && discoveredDevices.length === 0 && (
            <Text>{t('device.noneDiscovered')}</Text>
          )}
          <DeviceList devices={discoveredDevices} onChoose={onChoose} />
          {discoveredDevices.length > 0 && (
            <Banner
              tone="info"
              icon="key-outline"
              message={t('device.pinHelp')}
            />
          )}
        </>
      );
  }
};
