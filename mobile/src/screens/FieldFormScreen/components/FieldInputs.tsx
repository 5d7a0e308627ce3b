import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {FIELD_NAME_MAX_LENGTH} from '@bhunadi/common/src/limits';
import {SoilTypeDialog} from '@bhunadi/mobile/src/components/dialogs/SoilTypeDialog';
import {FormCard} from '@bhunadi/mobile/src/components/form/FormCard';
import {FormPicker} from '@bhunadi/mobile/src/components/form/FormPicker';
import {FormTextInput} from '@bhunadi/mobile/src/components/form/FormTextInput';
import {ClientNameInput} from '@bhunadi/mobile/src/screens/FieldFormScreen/components/ClientNameInput';
import {CropPicker} from '@bhunadi/mobile/src/screens/FieldFormScreen/components/CropPicker';
import {StatePicker} from '@bhunadi/mobile/src/screens/FieldFormScreen/components/StatePicker';
import {formatCrop} from '@bhunadi/mobile/src/translations/formatCrop';

type Props = {clientNames: string[]};

export const FieldInputs = ({clientNames}: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    <FormCard>
      <FormTextInput
        name="name"
        label={t('field.name')}
        maxLength={FIELD_NAME_MAX_LENGTH}
      />
      <ClientNameInput clientNames={clientNames} />
      <FormPicker
        name="soilType"
        label={t('field.soilType')}
        hint={t('fieldForm.soilTypeHint')}
        Picker={SoilTypeDialog}
        formatValue={soilType => t(`soilTypes.names.${soilType}`)}
      />
      <FormPicker
        name="crop"
        label={t('field.crop')}
        Picker={CropPicker}
        formatValue={crop => formatCrop(crop, t)}
      />
      <FormPicker
        name="stateId"
        label={t('field.state')}
        Picker={StatePicker}
        formatValue={stateId => t(`states.${stateId}`)}
      />
      <FormTextInput
        name="areaAcres"
        label={t('field.area')}
        keyboardType="decimal-pad"
      />
    </FormCard>
  );
};
