import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ReadingStatusBadge} from '@bhunadi/mobile/src/components/badges/ReadingStatusBadge';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {HighestRiskRow} from '@bhunadi/mobile/src/components/reading/HighestRiskRow';
import {MeasurementGrid} from '@bhunadi/mobile/src/components/reading/MeasurementGrid';
import {WaterGauge} from '@bhunadi/mobile/src/components/reading/WaterGauge';
import {Text} from '@bhunadi/mobile/src/components/Text';
import type {ReadingListItem} from '@bhunadi/mobile/src/model/reading/Reading';
import {tones} from '@bhunadi/mobile/src/theme';
import {formatDateTime} from '@bhunadi/mobile/src/translations/formatDate';

type Props = {reading: ReadingListItem; title?: string};

export const ReadingCard = ({reading, title}: Props): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {soilType, crop} = reading.field;

  return (
    <Card
      title={title}
      onPress={() =>
        navigation.navigate(reading.diagnosisId ? 'Diagnosis' : 'Analyse', {
          readingId: reading.id,
        })
      }>
      <Row wrap justify="space-between">
        <Text variant="label">{formatDateTime(reading.capturedAt, t)}</Text>
        <ReadingStatusBadge status={reading.status} />
      </Row>
      <MeasurementGrid measurements={reading} />
      {soilType && (
        <WaterGauge
          moisturePct={reading.moisturePct}
          soilType={soilType}
          crop={crop}
        />
      )}
      {reading.highestRiskScore !== null && (
        <HighestRiskRow score={reading.highestRiskScore} />
      )}
      {reading.errorMessage && (
        <Text color={tones.danger.foreground}>
          {t(`errors.${reading.errorMessage}`)}
        </Text>
      )}
    </Card>
  );
};
