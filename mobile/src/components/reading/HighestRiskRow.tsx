import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {RiskBadge} from '@bhunadi/mobile/src/components/badges/RiskBadge';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors} from '@bhunadi/mobile/src/theme';

type Props = {score: number};

export const HighestRiskRow = ({score}: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    <Row wrap justify="space-between">
      <Text color={colors.secondaryText}>{t('risks.title')}</Text>
      <RiskBadge score={score} />
    </Row>
  );
};
