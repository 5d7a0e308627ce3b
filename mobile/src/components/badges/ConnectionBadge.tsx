import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Badge} from '@bhunadi/mobile/src/components/badges/Badge';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';

const APPEARANCES = {
  disconnected: {tone: 'neutral', icon: 'bluetooth-off'},
  connecting: {tone: 'info', icon: 'bluetooth-transfer'},
  connected: {tone: 'success', icon: 'bluetooth-connect'},
  error: {tone: 'danger', icon: 'alert-circle'},
} as const;

export const ConnectionBadge = (): ReactNode => {
  const {t} = useTranslation();
  const status = useAppSelector(state => state.sensor.connectionStatus);
  return (
    <Badge {...APPEARANCES[status]} label={t(`device.statuses.${status}`)} />
  );
};
