import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {MEASUREMENT_NAMES} from '@bhunadi/common/src/limits';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {Text} from '@bhunadi/mobile/src/components/Text';
import type {DiagnosisPair} from '@bhunadi/mobile/src/model/diagnosis/compareDiagnoses';
import {ChangeText} from '@bhunadi/mobile/src/screens/CompareScreen/components/ChangeText';
import {ComparisonRow} from '@bhunadi/mobile/src/screens/CompareScreen/components/ComparisonRow';
import {
  formatMeasurement,
  roundMeasurement,
} from '@bhunadi/mobile/src/translations/formatMeasurement';

export const MeasurementComparison = ({
  earlier,
  later,
}: DiagnosisPair): ReactNode => {
  const {t} = useTranslation();
  return (
    <Card title={t('measurements.title')}>
      {MEASUREMENT_NAMES.map(name => {
        const earlierValue = roundMeasurement(name, earlier.reading[name]);
        const laterValue = roundMeasurement(name, later.reading[name]);
        return (
          <ComparisonRow
            key={name}
            label={t(`measurements.${name}`)}
            earlier={
              <Text variant="heading">
                {formatMeasurement(name, earlierValue)}
              </Text>
            }
            later={
              <Text variant="heading">
                {formatMeasurement(name, laterValue)}
              </Text>
            }
            change={
              <ChangeText
                difference={laterValue - earlierValue}
                formatAmount={amount => formatMeasurement(name, amount)}
              />
            }
          />
        );
      })}
    </Card>
  );
};
