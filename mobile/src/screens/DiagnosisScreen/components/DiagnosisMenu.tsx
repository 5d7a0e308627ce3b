import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Language} from '@bhunadi/common/src/languages';
import {LanguageDialog} from '@bhunadi/mobile/src/components/dialogs/LanguageDialog';
import {MenuCard} from '@bhunadi/mobile/src/components/MenuCard';
import {MenuRow} from '@bhunadi/mobile/src/components/MenuRow';
import {useDialog} from '@bhunadi/mobile/src/hooks/useDialog';
import type {DiagnosisDetail} from '@bhunadi/mobile/src/model/diagnosis/Diagnosis';

type Props = {detail: DiagnosisDetail; onRerun: (language: Language) => void};

export const DiagnosisMenu = ({
  detail: {diagnosis, field},
  onRerun,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const languageDialog = useDialog();

  return (
    <MenuCard>
      <MenuRow
        icon="translate"
        label={t('diagnosis.rerunInLanguage')}
        onPress={languageDialog.open}
      />
      <MenuRow
        icon="compare-horizontal"
        label={t('compare.title')}
        onPress={() =>
          navigation.navigate('Compare', {
            fieldId: field.id,
            diagnosisId: diagnosis.id,
          })
        }
      />
      {languageDialog.isOpen && (
        <LanguageDialog
          title={t('diagnosis.rerunInLanguage')}
          message={t('diagnosis.rerunInLanguageHint')}
          onSelect={onRerun}
          onClose={languageDialog.close}
        />
      )}
    </MenuCard>
  );
};
