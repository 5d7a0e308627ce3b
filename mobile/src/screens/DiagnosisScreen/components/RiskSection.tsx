import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {AnalysisResult} from '@bhunadi/common/src/api/analysisResult';
import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {SectionHeading} from '@bhunadi/mobile/src/components/SectionHeading';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {TextInLanguage} from '@bhunadi/mobile/src/components/TextInLanguage';
import {ScoreCard} from '@bhunadi/mobile/src/screens/DiagnosisScreen/components/ScoreCard';
import {colors} from '@bhunadi/mobile/src/theme';

type Props = {diagnosis: AnalysisResult};

export const RiskSection = ({
  diagnosis: {risks, language},
}: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    <Column gap="sm">
      <SectionHeading>{t('risks.title')}</SectionHeading>
      <Text color={colors.secondaryText}>{t('disclaimer.risks')}</Text>
      {risks.map(({disease, score, interpretation}) => (
        <ScoreCard
          key={disease}
          title={t(`risks.diseases.${disease}`)}
          score={score}>
          <TextInLanguage language={language}>{interpretation}</TextInLanguage>
        </ScoreCard>
      ))}
    </Column>
  );
};
