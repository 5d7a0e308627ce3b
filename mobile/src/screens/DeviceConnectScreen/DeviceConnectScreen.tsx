import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';

import {Button} from '@bhunadi/mobile/src/components/Button';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {SectionHeading} from '@bhunadi/mobile/src/components/SectionHeading';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {
  connectDevice,
  prepareSensor,
  startScan,
  stopScan,
} from '@bhunadi/mobile/src/model/sensor/sensorActions';
import type {ScreenProps} from '@bhunadi/mobile/src/navigation/routes';
import {BluetoothProblemScreen} from '@bhunadi/mobile/src/screens/DeviceConnectScreen/components/BluetoothProblemScreen';
import {ConnectionCard} from '@bhunadi/mobile/src/screens/DeviceConnectScreen/components/ConnectionCard';
import {DeviceList} from '@bhunadi/mobile/src/screens/DeviceConnectScreen/components/DeviceList';
import {ScanResults} from '@bhunadi/mobile/src/screens/DeviceConnectScreen/components/ScanResults';
import type {SensorDevice} from '@bhunadi/mobile/src/services/sensor/SensorLink';
import {useAppDispatch, useAppSelector} from '@bhunadi/mobile/src/store/hooks';

export const DeviceConnectScreen = ({
  route,
  navigation,
}: ScreenProps<'DeviceConnect'>): ReactNode => {
  const {fieldId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {availability, connectionStatus, pairedDevices, scanStatus} =
    useAppSelector(state => state.sensor);
  const scrollRef = useRef<ScrollView>(null);
  const [hasChosenDevice, setHasChosenDevice] = useState(false);
  const isConnected = connectionStatus === 'connected';

  useEffect(() => {
    dispatch(prepareSensor());
    return () => void dispatch(stopScan());
  }, [dispatch]);

  useEffect(() => {
    if (isConnected && fieldId !== undefined) {
      navigation.replace('LiveCapture', {fieldId});
    } else if (isConnected && hasChosenDevice) {
      navigation.goBack();
    }
  }, [isConnected, hasChosenDevice, fieldId, navigation]);

  // The connection state and the scan results are above the paired devices.
  const scrollToTop = (): void => scrollRef.current?.scrollTo({y: 0});

  const scanForDevices = (): void => {
    dispatch(startScan());
    scrollToTop();
  };

  const chooseDevice = (device: SensorDevice): void => {
    dispatch(connectDevice(device));
    setHasChosenDevice(true);
    scrollToTop();
  };

  if (availability !== 'ready' && availability !== 'unknown') {
    return <BluetoothProblemScreen problem={availability} />;
  }
  return (
    <Screen
      title={t('device.title')}
      scrollRef={scrollRef}
      footer={
        scanStatus === 'scanning' ? (
          <Button
            variant="secondary"
            label={t('device.stopScan')}
            onPress={() => dispatch(stopScan())}
          />
        ) : (
          <Button
            icon="magnify"
            label={t('device.scan')}
            isLoading={availability === 'unknown'}
            onPress={scanForDevices}
          />
        )
      }>
      <ConnectionCard />
      <ScanResults onChoose={chooseDevice} />
      <SectionHeading>{t('device.paired')}</SectionHeading>
      <DeviceList devices={pairedDevices} onChoose={chooseDevice} />
      {availability === 'ready' && pairedDevices.length === 0 && (
        <Text>{t('device.nonePaired')}</Text>
      )}
    </Screen>
  );
};
