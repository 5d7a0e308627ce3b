import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {DISEASES} from '@bhunadi/common/src/diagnosis';
import {RiskBadge} from '@bhunadi/mobile/src/components/badges/RiskBadge';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import type {DiagnosisPair} from '@bhunadi/mobile/src/model/diagnosis/compareDiagnoses';
import {getRiskScore} from '@bhunadi/mobile/src/model/diagnosis/diagnosisRows';
import {ChangeText} from '@bhunadi/mobile/src/screens/CompareScreen/components/ChangeText';
import {ComparisonRow} from '@bhunadi/mobile/src/screens/CompareScreen/components/ComparisonRow';

const ScoreCell = ({score}: {score: number}): ReactNode => (
  <>
    <Text variant="heading">{score}</Text>
    <Row>
      <RiskBadge score={score} />
    </Row>
  </>
);

type ScoreRowProps = {label: string; earlierScore: number; laterScore: number};

const ScoreRow = ({
  label,
  earlierScore,
  laterScore,
}: ScoreRowProps): ReactNode => (
  <ComparisonRow
    label={label}
    earlier={<ScoreCell score={earlierScore} />}
    later={<ScoreCell score={laterScore} />}
    change={
      <ChangeText
        difference={laterScore - earlierScore}
        formatAmount={String}
      />
    }
  />
);

export const RiskComparison = ({earlier, later}: DiagnosisPair): ReactNode => {
  const {t} = useTranslation();
  return (
    <Card title={t('compare.risks')}>
      {DISEASES.map(disease => (
        <ScoreRow
          key={disease}
          label={t(`risks.diseases.${disease}`)}
          earlierScore={getRiskScore(earlier.diagnosis, disease)}
          laterScore={getRiskScore(later.diagnosis, disease)}
        />
      ))}
      <ScoreRow
        label={t('salinity.title')}
        earlierScore={earlier.diagnosis.naClIndex}
        laterScore={later.diagnosis.naClIndex}
      />
    </Card>
  );
};
