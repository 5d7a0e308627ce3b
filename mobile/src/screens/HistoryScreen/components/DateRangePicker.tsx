import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DatePickerModal} from 'react-native-paper-dates';

import {usePastDatePickerProps} from '@bhunadi/mobile/src/hooks/usePastDatePickerProps';

type Props = {
  onSelect: (firstDate: Date, secondDate: Date) => void;
  onClose: () => void;
};

export const DateRangePicker = ({onSelect, onClose}: Props): ReactNode => {
  const {t} = useTranslation();

  return (
    <DatePickerModal
      {...usePastDatePickerProps()}
      mode="range"
      startLabel={t('datePicker.start')}
      endLabel={t('datePicker.end')}
      startDate={undefined}
      endDate={undefined}
      onDismiss={onClose}
      onConfirm={({startDate, endDate}) => {
        onClose();
        if (startDate) {
          onSelect(startDate, endDate ?? startDate);
        }
      }}
    />
  );
};
