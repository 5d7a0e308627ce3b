import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {FullScreenDialog} from '@bhunadi/mobile/src/components/dialogs/FullScreenDialog';
import {EmptyState} from '@bhunadi/mobile/src/components/EmptyState';
import type {PickerProps} from '@bhunadi/mobile/src/components/form/FormPicker';
import {OptionList} from '@bhunadi/mobile/src/components/inputs/OptionList';
import type {Option} from '@bhunadi/mobile/src/components/inputs/OptionRow';
import {SearchBox} from '@bhunadi/mobile/src/components/inputs/SearchBox';
import {spacing} from '@bhunadi/mobile/src/theme';

type Props<Value> = PickerProps<Value> & {
  title: string;
  placeholder: string;
  findOptions: (search: string) => Option<Value>[];
};

export const SearchPicker = <Value,>({
  title,
  placeholder,
  findOptions,
  selectedValue,
  onSelect,
  onClose,
}: Props<Value>): ReactNode => {
  const {t} = useTranslation();
  const [typedText, setTypedText] = useState('');
  const search = typedText.trim();
  const canClear = search === '' && selectedValue !== null;
  const options: Option<Value | null>[] = [
    ...(canClear ? [{value: null, label: t('general.notSet')}] : []),
    ...findOptions(search),
  ];

  const selectAndClose = (value: Value | null): void => {
    onClose();
    onSelect(value);
  };

  return (
    <FullScreenDialog title={title} onClose={onClose}>
      <SearchBox
        placeholder={placeholder}
        value={typedText}
        onChangeText={setTypedText}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}>
        <OptionList
          options={options}
          selectedValue={selectedValue}
          onSelect={selectAndClose}
        />
        {options.length === 0 && (
          <EmptyState icon="magnify" message={t('general.noMatches')} />
        )}
      </ScrollView>
    </FullScreenDialog>
  );
};

const styles = StyleSheet.create({
  options: {padding: spacing.md},
});
