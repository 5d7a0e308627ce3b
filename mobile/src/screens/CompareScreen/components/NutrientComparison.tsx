import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {NutrientRow} from '@bhunadi/common/src/api/analysisResult';
import {DataSourceMark} from '@bhunadi/mobile/src/components/badges/DataSourceMark';
import {NutrientBadge} from '@bhunadi/mobile/src/components/badges/NutrientBadge';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {
  listNutrientChanges,
  type DiagnosisPair,
} from '@bhunadi/mobile/src/model/diagnosis/compareDiagnoses';
import {ComparisonRow} from '@bhunadi/mobile/src/screens/CompareScreen/components/ComparisonRow';
import {formatNutrient} from '@bhunadi/mobile/src/translations/formatNutrient';

const StatusCell = ({row}: {row: NutrientRow}): ReactNode => (
  <>
    <Row>
      <NutrientBadge status={row.status} />
    </Row>
    <DataSourceMark dataSource={row.dataSource} />
  </>
);

export const NutrientComparison = ({
  earlier,
  later,
}: DiagnosisPair): ReactNode => {
  const {t} = useTranslation();
  const changes = listNutrientChanges(earlier.diagnosis, later.diagnosis);

  return (
    <Card title={t('compare.changedNutrients')}>
      {changes.length === 0 && <Text>{t('compare.noChangedNutrients')}</Text>}
      {changes.map(({earlierRow, laterRow}) => (
        <ComparisonRow
          key={laterRow.nutrient}
          label={formatNutrient(laterRow.nutrient, t)}
          earlier={<StatusCell row={earlierRow} />}
          later={<StatusCell row={laterRow} />}
        />
      ))}
    </Card>
  );
};
