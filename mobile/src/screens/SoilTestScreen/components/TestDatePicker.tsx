import {parseISO} from 'date-fns/parseISO';
import {useState, type ReactNode} from 'react';
import {DatePickerModal} from 'react-native-paper-dates';

import type {PickerProps} from '@bhunadi/mobile/src/components/form/FormPicker';
import {usePastDatePickerProps} from '@bhunadi/mobile/src/hooks/usePastDatePickerProps';
import {formatIsoDate} from '@bhunadi/mobile/src/translations/formatDate';

export const TestDatePicker = ({
  selectedValue,
  onSelect,
  onClose,
}: PickerProps<string>): ReactNode => {
  // The picker resets its selection whenever `date` is a new object.
  const [initialDate] = useState(
    selectedValue ? parseISO(selectedValue) : undefined,
  );

  return (
    <DatePickerModal
      {...usePastDatePickerProps()}
      mode="single"
      date={initialDate}
      onDismiss={onClose}
      onConfirm={({date}) => {
        onClose();
        onSelect(date ? formatIsoDate(date) : null);
      }}
    />
  );
};
