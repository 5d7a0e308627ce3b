import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {getCoordinates} from '@bhunadi/common/src/coordinates';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {DetailRow} from '@bhunadi/mobile/src/components/DetailRow';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';
import {formatCrop} from '@bhunadi/mobile/src/translations/formatCrop';

type Props = {field: Field};

export const FieldPropertiesCard = ({field}: Props): ReactNode => {
  const {t} = useTranslation();
  const {clientName, crop, soilType, stateId, areaAcres} = field;
  const coordinates = getCoordinates(field);
  const notSet = t('general.notSet');

  return (
    <Card title={field.name}>
      {clientName !== null && (
        <DetailRow label={t('field.clientName')} value={clientName} />
      )}
      <DetailRow
        label={t('field.crop')}
        value={crop ? formatCrop(crop, t) : notSet}
      />
      <DetailRow
        label={t('field.soilType')}
        value={soilType ? t(`soilTypes.names.${soilType}`) : notSet}
      />
      {stateId !== null && (
        <DetailRow label={t('field.state')} value={t(`states.${stateId}`)} />
      )}
      {areaAcres !== null && (
        <DetailRow label={t('field.area')} value={String(areaAcres)} />
      )}
      <DetailRow
        label={t('field.location')}
        value={
          coordinates
            ? `${coordinates.lat.toFixed(4)}, ${coordinates.lon.toFixed(4)}`
            : notSet
        }
      />
    </Card>
  );
};
