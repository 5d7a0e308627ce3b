import {lightFormat} from 'date-fns/lightFormat';
import {parseISO} from 'date-fns/parseISO';
import type {TFunction} from 'i18next';

// The names come from the translations: date-fns has no Marathi or Punjabi, and Intl's output
// varies with the Android version and uses non-Latin digits for Marathi and Bengali.
const MONTHS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
] as const;

const DAY_PERIODS = [
  {name: 'afterMidnight', endHour: 4},
  {name: 'morning', endHour: 12},
  {name: 'afternoon', endHour: 16},
  {name: 'lateAfternoon', endHour: 18},
  {name: 'evening', endHour: 20},
  {name: 'night', endHour: 24},
] as const;

/** `isoText` is a timestamp or a YYYY-MM-DD date. The result is in the phone's time zone. */
export const formatDate = (isoText: string, t: TFunction): string => {
  const date = parseISO(isoText);
  return `${date.getDate()} ${t(`dates.months.${MONTHS[date.getMonth()]}`)} ${date.getFullYear()}`;
};

const formatTime = (timestamp: string, t: TFunction): string => {
  const date = parseISO(timestamp);
  const [dayPeriod] = DAY_PERIODS.filter(
    ({endHour}) => date.getHours() < endHour,
  );
  return t(`dates.times.${dayPeriod.name}`, {time: lightFormat(date, 'h:mm')});
};

export const formatDateTime = (timestamp: string, t: TFunction): string =>
  `${formatDate(timestamp, t)}, ${formatTime(timestamp, t)}`;

/** Returns YYYY-MM-DD in the phone's time zone. */
export const formatIsoDate = (date: Date): string =>
  lightFormat(date, 'yyyy-MM-dd');
