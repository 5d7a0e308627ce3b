import type {ReactNode} from 'react';

import {Chip} from '@bhunadi/mobile/src/components/Chip';
import type {Option} from '@bhunadi/mobile/src/components/inputs/OptionRow';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';

type Props<Value> = {
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
};

export const ChipGroup = <Value,>({
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactNode => (
  <Row wrap role="radiogroup">
    {options.map(({value, label}) => (
      <Chip
        key={label}
        role="radio"
        aria-checked={value === selectedValue}
        label={label}
        isSelected={value === selectedValue}
        onPress={() => onSelect(value)}
      />
    ))}
  </Row>
);
