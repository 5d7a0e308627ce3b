import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {NutrientStatus} from '@bhunadi/common/src/diagnosis';
import {
  Badge,
  type BadgeAppearance,
} from '@bhunadi/mobile/src/components/badges/Badge';

const APPEARANCES: Record<NutrientStatus, BadgeAppearance> = {
  deficient: {tone: 'danger', icon: 'chevron-double-down'},
  low: {tone: 'warning', icon: 'arrow-down'},
  adequate: {tone: 'success', icon: 'check'},
  high: {tone: 'info', icon: 'arrow-up'},
  excess: {tone: 'excess', icon: 'chevron-double-up'},
};

type Props = {status: NutrientStatus};

export const NutrientBadge = ({status}: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    <Badge {...APPEARANCES[status]} label={t(`nutrients.statuses.${status}`)} />
  );
};
