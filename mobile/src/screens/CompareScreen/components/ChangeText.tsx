import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {IconText} from '@bhunadi/mobile/src/components/IconText';

type Props = {difference: number; formatAmount: (amount: number) => string};

export const ChangeText = ({difference, formatAmount}: Props): ReactNode => {
  const {t} = useTranslation();
  const amount = formatAmount(Math.abs(difference));

  if (difference > 0) {
    return (
      <IconText icon="trending-up">{t('compare.increase', {amount})}</IconText>
    );
  }
  if (difference < 0) {
    return (
      <IconText icon="trending-down">
        {t('compare.decrease', {amount})}
      </IconText>
    );
  }
  return <IconText icon="equal">{t('compare.noChange')}</IconText>;
};
