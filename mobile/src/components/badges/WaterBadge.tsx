import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {WaterStatus} from '@bhunadi/common/src/waterStatus';
import {
  Badge,
  type BadgeAppearance,
} from '@bhunadi/mobile/src/components/badges/Badge';

export const WATER_APPEARANCES: Record<WaterStatus, BadgeAppearance> = {
  dry: {tone: 'warning', icon: 'water-off'},
  adequate: {tone: 'success', icon: 'water-check'},
  wet: {tone: 'info', icon: 'water-plus'},
  waterlogged: {tone: 'excess', icon: 'waves'},
};

type Props = {status: WaterStatus};

export const WaterBadge = ({status}: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    <Badge
      {...WATER_APPEARANCES[status]}
      label={t(`water.statuses.${status}`)}
    />
  );
};
