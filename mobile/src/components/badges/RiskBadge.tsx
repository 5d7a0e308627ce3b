import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getRiskLevel, type RiskLevel} from '@bhunadi/common/src/riskLevel';
import {
  Badge,
  type BadgeAppearance,
} from '@bhunadi/mobile/src/components/badges/Badge';

export const RISK_APPEARANCES: Record<RiskLevel, BadgeAppearance> = {
  low: {tone: 'success', icon: 'shield-check'},
  moderate: {tone: 'warning', icon: 'alert'},
  high: {tone: 'danger', icon: 'alert-octagon'},
};

type Props = {score: number};

export const RiskBadge = ({score}: Props): ReactNode => {
  const {t} = useTranslation();
  const level = getRiskLevel(score);
  return (
    <Badge {...RISK_APPEARANCES[level]} label={t(`risks.levels.${level}`)} />
  );
};
