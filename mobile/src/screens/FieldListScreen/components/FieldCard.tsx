import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {RiskBadge} from '@bhunadi/mobile/src/components/badges/RiskBadge';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {IconText} from '@bhunadi/mobile/src/components/IconText';
import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import type {FieldListItem} from '@bhunadi/mobile/src/model/field/Field';
import {formatCrop} from '@bhunadi/mobile/src/translations/formatCrop';
import {formatDate} from '@bhunadi/mobile/src/translations/formatDate';

type Props = {field: FieldListItem; onDelete: () => void};

export const FieldCard = ({field, onDelete}: Props): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {crop, clientName, lastCapturedAt, distanceKm, highestRiskScore} =
    field;

  return (
    <Card
      title={field.name}
      badge={
        highestRiskScore !== null && <RiskBadge score={highestRiskScore} />
      }
      onPress={() => navigation.navigate('FieldDetail', {fieldId: field.id})}
      // TalkBack users cannot swipe a row.
      accessibilityActions={[{name: 'delete', label: t('fieldDetail.delete')}]}
      onAccessibilityAction={onDelete}>
      <Column gap="xs">
        {crop !== null && (
          <IconText icon="sprout-outline">{formatCrop(crop, t)}</IconText>
        )}
        {clientName !== null && (
          <IconText icon="account-outline">{clientName}</IconText>
        )}
        <IconText icon="calendar-blank-outline">
          {lastCapturedAt === null
            ? t('fields.noReadings')
            : t('fields.lastReading', {date: formatDate(lastCapturedAt, t)})}
        </IconText>
        {distanceKm !== null && (
          <IconText icon="map-marker-outline">
            {t('fields.distance', {distance: distanceKm.toFixed(1)})}
          </IconText>
        )}
      </Column>
    </Card>
  );
};
