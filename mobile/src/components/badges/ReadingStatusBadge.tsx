import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {
  Badge,
  type BadgeAppearance,
} from '@bhunadi/mobile/src/components/badges/Badge';
import type {ReadingStatus} from '@bhunadi/mobile/src/model/reading/Reading';

const APPEARANCES: Record<ReadingStatus, BadgeAppearance> = {
  saved: {tone: 'neutral', icon: 'content-save-outline'},
  pending: {tone: 'warning', icon: 'clock-outline'},
  sending: {tone: 'info', icon: 'cloud-upload-outline'},
  analysed: {tone: 'neutral', icon: 'check'},
  failed: {tone: 'danger', icon: 'alert-circle'},
};

type Props = {status: ReadingStatus};

export const ReadingStatusBadge = ({status}: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    <Badge {...APPEARANCES[status]} label={t(`reading.statuses.${status}`)} />
  );
};
