import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Card} from '@bhunadi/mobile/src/components/Card';
import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {MeasurementGrid} from '@bhunadi/mobile/src/components/reading/MeasurementGrid';
import {SoilTypePrompt} from '@bhunadi/mobile/src/components/reading/SoilTypePrompt';
import {WaterGauge} from '@bhunadi/mobile/src/components/reading/WaterGauge';
import {Text} from '@bhunadi/mobile/src/components/Text';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';
import type {Reading} from '@bhunadi/mobile/src/model/reading/Reading';
import {colors} from '@bhunadi/mobile/src/theme';

type Props = {reading: Reading; field: Field; badge?: ReactNode};

export const MeasurementCard = ({reading, field, badge}: Props): ReactNode => {
  const {t} = useTranslation();

  return (
    <Card title={t('measurements.title')} badge={badge}>
      <MeasurementGrid measurements={reading} />
      {field.soilType ? (
        <WaterGauge
          moisturePct={reading.moisturePct}
          soilType={field.soilType}
          crop={field.crop}
        />
      ) : (
        <SoilTypePrompt field={field} />
      )}
      {reading.note !== null && (
        <Column>
          <Text variant="caption" color={colors.secondaryText}>
            {t('reading.note')}
          </Text>
          <Text>{reading.note}</Text>
        </Column>
      )}
    </Card>
  );
};
