import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {MEASUREMENT_NAMES, type Measurements} from '@bhunadi/common/src/limits';
import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors} from '@bhunadi/mobile/src/theme';
import {formatMeasurement} from '@bhunadi/mobile/src/translations/formatMeasurement';

type Props = {measurements: Measurements};

export const MeasurementGrid = ({measurements}: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    <Row wrap justify="space-between">
      {MEASUREMENT_NAMES.map(name => (
        <Column key={name}>
          <Text variant="caption" color={colors.secondaryText}>
            {t(`measurements.${name}`)}
          </Text>
          <Text variant="heading">
            {formatMeasurement(name, measurements[name])}
          </Text>
        </Column>
      ))}
    </Row>
  );
};
