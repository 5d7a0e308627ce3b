import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getRiskLevel, MAX_SCORE} from '@bhunadi/common/src/riskLevel';
import {
  RISK_APPEARANCES,
  RiskBadge,
} from '@bhunadi/mobile/src/components/badges/RiskBadge';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {ProgressBar} from '@bhunadi/mobile/src/components/ProgressBar';
import {Text} from '@bhunadi/mobile/src/components/Text';

type Props = {title: string; score: number; children: ReactNode};

export const ScoreCard = ({title, score, children}: Props): ReactNode => {
  const {t} = useTranslation();
  const scoreLabel = t('risks.score', {score});

  return (
    <Card title={title} badge={<RiskBadge score={score} />}>
      <Row gap="md" accessible aria-label={scoreLabel}>
        <Column fill aria-hidden>
          <ProgressBar
            tone={RISK_APPEARANCES[getRiskLevel(score)].tone}
            label={title}
            fraction={score / MAX_SCORE}
          />
        </Column>
        <Text variant="label">{`${score} / ${MAX_SCORE}`}</Text>
      </Row>
      {children}
    </Card>
  );
};
