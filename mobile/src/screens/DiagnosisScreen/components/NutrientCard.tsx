import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';

import type {AnalysisResult} from '@bhunadi/common/src/api/analysisResult';
import {DataSourceMark} from '@bhunadi/mobile/src/components/badges/DataSourceMark';
import {NutrientBadge} from '@bhunadi/mobile/src/components/badges/NutrientBadge';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {TextInLanguage} from '@bhunadi/mobile/src/components/TextInLanguage';
import {colors} from '@bhunadi/mobile/src/theme';
import {formatNutrient} from '@bhunadi/mobile/src/translations/formatNutrient';

type Props = {diagnosis: AnalysisResult};

export const NutrientCard = ({
  diagnosis: {nutrients, language},
}: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    <Card title={t('nutrients.title')}>
      <Text color={colors.secondaryText}>{t('nutrients.estimateNotice')}</Text>
      {nutrients.map(({nutrient, status, advice, dataSource}) => (
        <Column key={nutrient} gap="sm" accessible role="listitem">
          <Divider />
          <Row wrap justify="space-between" align="flex-start">
            <Column>
              <Text variant="label">{formatNutrient(nutrient, t)}</Text>
              <DataSourceMark dataSource={dataSource} />
            </Column>
            <NutrientBadge status={status} />
          </Row>
          <TextInLanguage language={language}>{advice}</TextInLanguage>
        </Column>
      ))}
    </Card>
  );
};
