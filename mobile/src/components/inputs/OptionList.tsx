import type {ReactNode} from 'react';
import {View} from 'react-native';

import {
  OptionRow,
  type Option,
} from '@bhunadi/mobile/src/components/inputs/OptionRow';

export type OptionListProps<Value> = {
  options: Option<Value>[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
};

export const OptionList = <Value,>({
  options,
  selectedValue,
  onSelect,
}: OptionListProps<Value>): ReactNode => (
  <View role="radiogroup">
    {options.map(({value, ...optionText}) => (
      <OptionRow
        key={String(value)}
        {...optionText}
        isSelected={value === selectedValue}
        onPress={() => onSelect(value)}
      />
    ))}
  </View>
);
