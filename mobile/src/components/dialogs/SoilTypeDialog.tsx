import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SOIL_TYPES, type SoilType} from '@bhunadi/common/src/soilTypes';
import {OptionDialog} from '@bhunadi/mobile/src/components/dialogs/OptionDialog';
import type {PickerProps} from '@bhunadi/mobile/src/components/form/FormPicker';

export const SoilTypeDialog = (props: PickerProps<SoilType>): ReactNode => {
  const {t} = useTranslation();
  const options = SOIL_TYPES.map(soilType => ({
    value: soilType,
    label: t(`soilTypes.names.${soilType}`),
    description: t(`soilTypes.descriptions.${soilType}`),
  }));

  return (
    <OptionDialog
      title={t('field.soilType')}
      message={t('fieldForm.soilTypePrompt')}
      options={[
        ...options,
        {value: null, label: t('fieldForm.soilTypeUnknown')},
      ]}
      {...props}
    />
  );
};
