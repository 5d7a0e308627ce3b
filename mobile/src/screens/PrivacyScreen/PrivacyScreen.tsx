import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '@bhunadi/mobile/src/components/Card';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {Text} from '@bhunadi/mobile/src/components/Text';

const SECTIONS = ['collected', 'purpose', 'deletion'] as const;

export const PrivacyScreen = (): ReactNode => {
  const {t} = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      {SECTIONS.map(section => (
        <Card key={section} title={t(`privacy.${section}Title`)}>
          <Text>{t(`privacy.${section}`)}</Text>
        </Card>
      ))}
    </Screen>
  );
};
