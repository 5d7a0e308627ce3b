import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {Text} from '@bhunadi/mobile/src/components/Text';

export const DisclaimerScreen = (): ReactNode => {
  const {t} = useTranslation();
  return (
    <Screen title={t('disclaimer.title')}>
      <Banner tone="warning" message={t('disclaimer.full')} />
      <Card title={t('risks.title')}>
        <Text>{t('disclaimer.risks')}</Text>
      </Card>
      <Card title={t('nutrients.title')}>
        <Text>{t('disclaimer.nutrients')}</Text>
      </Card>
    </Screen>
  );
};
