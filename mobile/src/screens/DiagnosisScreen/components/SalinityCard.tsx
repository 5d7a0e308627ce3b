import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {AnalysisResult} from '@bhunadi/common/src/api/analysisResult';
import {DetailRow} from '@bhunadi/mobile/src/components/DetailRow';
import {TextInLanguage} from '@bhunadi/mobile/src/components/TextInLanguage';
import {ScoreCard} from '@bhunadi/mobile/src/screens/DiagnosisScreen/components/ScoreCard';
import {formatEce} from '@bhunadi/mobile/src/translations/formatMeasurement';

type Props = {diagnosis: AnalysisResult};

export const SalinityCard = ({
  diagnosis: {naClIndex, naClAdvice, eceDsM, language},
}: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    <ScoreCard title={t('salinity.title')} score={naClIndex}>
      {eceDsM !== null && (
        <DetailRow label={t('salinity.estimate')} value={formatEce(eceDsM)} />
      )}
      <TextInLanguage language={language}>{naClAdvice}</TextInLanguage>
    </ScoreCard>
  );
};
