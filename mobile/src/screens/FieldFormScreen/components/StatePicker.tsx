import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {matchesSearch} from '@bhunadi/common/src/searchText';
import {STATE_IDS, type StateId} from '@bhunadi/common/src/states';
import type {PickerProps} from '@bhunadi/mobile/src/components/form/FormPicker';
import type {Option} from '@bhunadi/mobile/src/components/inputs/OptionRow';
import {useLanguage} from '@bhunadi/mobile/src/hooks/useLanguage';
import {SearchPicker} from '@bhunadi/mobile/src/screens/FieldFormScreen/components/SearchPicker';

export const StatePicker = (props: PickerProps<StateId>): ReactNode => {
  const {t} = useTranslation();
  const collator = new Intl.Collator(useLanguage());

  // English names also match, because many phones have only a Latin keyboard.
  const findOptions = (search: string): Option<StateId>[] =>
    STATE_IDS.map(stateId => ({value: stateId, label: t(`states.${stateId}`)}))
      .filter(({value, label}) =>
        matchesSearch([label, t(`states.${value}`, {lng: 'en'})], search),
      )
      .sort((first, second) => collator.compare(first.label, second.label));

  return (
    <SearchPicker
      title={t('field.state')}
      placeholder={t('fieldForm.stateSearch')}
      findOptions={findOptions}
      {...props}
    />
  );
};
