import {subDays} from 'date-fns/subDays';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Chip} from '@bhunadi/mobile/src/components/Chip';
import {OptionDialog} from '@bhunadi/mobile/src/components/dialogs/OptionDialog';
import {useDialog} from '@bhunadi/mobile/src/hooks/useDialog';
import {DateRangePicker} from '@bhunadi/mobile/src/screens/HistoryScreen/components/DateRangePicker';
import {
  formatDate,
  formatIsoDate,
} from '@bhunadi/mobile/src/translations/formatDate';

export type DateRange = {startDate: string; endDate: string};

const PERIODS = ['all', 'today', 'last7Days', 'last30Days', 'custom'] as const;
type Period = (typeof PERIODS)[number];

const PERIOD_DAY_COUNTS = {today: 1, last7Days: 7, last30Days: 30};

/** Typed dates can be in either order. */
const createDateRange = (firstDate: Date, secondDate: Date): DateRange => {
  const [startDate, endDate] = [firstDate, secondDate]
    .map(formatIsoDate)
    .sort();
  return {startDate, endDate};
};

type Props = {
  dateRange: DateRange | null;
  onChange: (dateRange: DateRange | null) => void;
};

export const DateFilter = ({dateRange, onChange}: Props): ReactNode => {
  const {t} = useTranslation();
  const periodDialog = useDialog();
  const calendar = useDialog();
  const [selectedPeriod, setSelectedPeriod] = useState<Period>('all');
  const label = dateRange
    ? [...new Set([dateRange.startDate, dateRange.endDate])]
        .map(date => formatDate(date, t))
        .join(' – ')
    : t('history.periods.all');

  const selectPeriod = (period: Period): void => {
    if (period === 'custom') {
      calendar.open();
      return;
    }
    const today = new Date();
    setSelectedPeriod(period);
    onChange(
      period === 'all'
        ? null
        : createDateRange(subDays(today, PERIOD_DAY_COUNTS[period] - 1), today),
    );
  };

  const selectDates = (firstDate: Date, secondDate: Date): void => {
    setSelectedPeriod('custom');
    onChange(createDateRange(firstDate, secondDate));
  };

  return (
    <>
      <Chip
        icon="calendar-range"
        label={label}
        aria-label={`${t('history.dateFilter')}: ${label}`}
        isSelected={dateRange !== null}
        onPress={periodDialog.open}
      />
      {periodDialog.isOpen && (
        <OptionDialog
          title={t('history.dateFilter')}
          options={PERIODS.map(value => ({
            value,
            label: t(`history.periods.${value}`),
          }))}
          selectedValue={selectedPeriod}
          onSelect={selectPeriod}
          onClose={periodDialog.close}
        />
      )}
      {calendar.isOpen && (
        <DateRangePicker onSelect={selectDates} onClose={calendar.close} />
      )}
    </>
  );
};
