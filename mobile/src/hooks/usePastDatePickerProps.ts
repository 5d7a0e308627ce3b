import {useState} from 'react';
import type {DatePickerModalSingleProps} from 'react-native-paper-dates';

import {useLanguage} from '@bhunadi/mobile/src/hooks/useLanguage';
import {getDatePickerLocale} from '@bhunadi/mobile/src/translations/datePicker';

const FIRST_SELECTABLE_YEAR = 2000;

type PickerProps = Pick<
  DatePickerModalSingleProps,
  'visible' | 'locale' | 'startYear' | 'endYear' | 'validRange'
>;

/** Props for a DatePickerModal in the app's language that accepts no date after the day on which it mounts. */
export const usePastDatePickerProps = (): PickerProps => {
  const [validRange] = useState(() => ({
    startDate: new Date(FIRST_SELECTABLE_YEAR, 0),
    endDate: new Date(),
  }));
  return {
    visible: true,
    locale: getDatePickerLocale(useLanguage()),
    startYear: FIRST_SELECTABLE_YEAR,
    endYear: validRange.endDate.getFullYear(),
    validRange,
  };
};
