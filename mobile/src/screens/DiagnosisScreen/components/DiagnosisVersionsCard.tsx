import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {AnalysisResult} from '@bhunadi/common/src/api/analysisResult';
import {LANGUAGE_NAMES} from '@bhunadi/common/src/languages';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {OptionList} from '@bhunadi/mobile/src/components/inputs/OptionList';
import {useListReadingDiagnosesQuery} from '@bhunadi/mobile/src/model/diagnosis/diagnosisApi';
import {formatDateTime} from '@bhunadi/mobile/src/translations/formatDate';

type Props = {
  diagnosis: AnalysisResult;
  onSelect: (diagnosisId: string) => void;
};

export const DiagnosisVersionsCard = ({
  diagnosis,
  onSelect,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const {data: versions = []} = useListReadingDiagnosesQuery(
    diagnosis.readingId,
  );
  const options = versions.map(({id, language, createdAt}) => ({
    value: id,
    label: LANGUAGE_NAMES[language],
    labelLanguage: language,
    description: formatDateTime(createdAt, t),
  }));

  return (
    options.length > 1 && (
      <Card title={t('diagnosis.versions')}>
        <OptionList
          options={options}
          selectedValue={diagnosis.id}
          onSelect={onSelect}
        />
      </Card>
    )
  );
};
