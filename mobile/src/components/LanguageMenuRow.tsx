import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {LANGUAGE_NAMES} from '@bhunadi/common/src/languages';
import {LanguageDialog} from '@bhunadi/mobile/src/components/dialogs/LanguageDialog';
import {ErrorBanner} from '@bhunadi/mobile/src/components/ErrorBanner';
import {MenuRow} from '@bhunadi/mobile/src/components/MenuRow';
import {useDialog} from '@bhunadi/mobile/src/hooks/useDialog';
import {useLanguage} from '@bhunadi/mobile/src/hooks/useLanguage';
import {useSettingsUpdate} from '@bhunadi/mobile/src/hooks/useSettingsUpdate';

export const LanguageMenuRow = (): ReactNode => {
  const {t} = useTranslation();
  const dialog = useDialog();
  const appLanguage = useLanguage();
  const settingsUpdate = useSettingsUpdate();

  return (
    <>
      <MenuRow
        icon="translate"
        label={t('language.title')}
        description={LANGUAGE_NAMES[appLanguage]}
        onPress={dialog.open}
      />
      <ErrorBanner errorCode={settingsUpdate.errorCode} />
      {dialog.isOpen && (
        <LanguageDialog
          title={t('language.prompt')}
          selectedValue={appLanguage}
          onSelect={language => settingsUpdate.run({language})}
          onClose={dialog.close}
        />
      )}
    </>
  );
};
