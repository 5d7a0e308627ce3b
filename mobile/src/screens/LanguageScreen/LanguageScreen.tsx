import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {LANGUAGES} from '@bhunadi/common/src/languages';
import {Button} from '@bhunadi/mobile/src/components/Button';
import {ErrorBanner} from '@bhunadi/mobile/src/components/ErrorBanner';
import {BrandHeader} from '@bhunadi/mobile/src/components/layout/BrandHeader';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {useLanguage} from '@bhunadi/mobile/src/hooks/useLanguage';
import {useSettingsUpdate} from '@bhunadi/mobile/src/hooks/useSettingsUpdate';
import {LanguageTile} from '@bhunadi/mobile/src/screens/LanguageScreen/components/LanguageTile';

export const LanguageScreen = (): ReactNode => {
  const {t} = useTranslation();
  const selectedLanguage = useLanguage();
  const settingsUpdate = useSettingsUpdate();

  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <Button
          label={t('general.continue')}
          onPress={() => settingsUpdate.run({isLanguageConfirmed: true})}
        />
      }>
      <Text role="heading" variant="title">
        {t('language.prompt')}
      </Text>
      <ErrorBanner errorCode={settingsUpdate.errorCode} />
      <Row wrap align="stretch" role="radiogroup">
        {LANGUAGES.map(language => (
          <LanguageTile
            key={language}
            language={language}
            isSelected={language === selectedLanguage}
            onPress={() => settingsUpdate.run({language})}
          />
        ))}
      </Row>
    </Screen>
  );
};
