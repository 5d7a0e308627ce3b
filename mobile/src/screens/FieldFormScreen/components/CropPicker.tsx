import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {resolveCropId, searchCropIds} from '@bhunadi/common/src/cropNames';
import type {PickerProps} from '@bhunadi/mobile/src/components/form/FormPicker';
import type {Option} from '@bhunadi/mobile/src/components/inputs/OptionRow';
import {SearchPicker} from '@bhunadi/mobile/src/screens/FieldFormScreen/components/SearchPicker';
import {formatCrop} from '@bhunadi/mobile/src/translations/formatCrop';

export const CropPicker = (props: PickerProps<string>): ReactNode => {
  const {t} = useTranslation();

  const findOptions = (search: string): Option<string>[] => {
    const cropOptions = searchCropIds(search).map(cropId => ({
      value: cropId,
      label: formatCrop(cropId, t),
    }));
    const isFreeText = search !== '' && resolveCropId(search) === null;
    return isFreeText
      ? [
          ...cropOptions,
          {value: search, label: t('fieldForm.useTypedCrop', {crop: search})},
        ]
      : cropOptions;
  };

  return (
    <SearchPicker
      title={t('field.crop')}
      placeholder={t('fieldForm.cropSearch')}
      findOptions={findOptions}
      {...props}
    />
  );
};
