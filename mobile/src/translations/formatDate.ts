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

const HOURS_PER_DAY_PERIOD = 4;
const DAY_PERIODS = [
  'afterMidnight',
  'morning',
  'morning',
  'afternoon',
  'evening',
  'night',
] as const;

/** `isoText` is a timestamp or a YYYY-MM-DD date. The result is in the phone's time zone. */
export const formatDate = (isoText: string, t: TFunction): string => {
  const date = parseISO(isoText);
  return `${date.getDate()} ${t(`dates.months.${MONTHS[date.getMonth()]}`)} ${date.getFullYear()}`;
};

const formatTime = (timestamp: string, t: TFunction): string => {
  const date = parseISO(timestamp);
  const dayPeriod =
    DAY_PERIODS[Math.floor(date.getHours() / HOURS_PER_DAY_PERIOD)];
  return t(`dates.times.${dayPeriod}`, {time: lightFormat(date, 'h:mm')});
};

export const formatDateTime = (timestamp: string, t: TFunction): string =>
  `${formatDate(timestamp, t)}, ${formatTime(timestamp, t)}`;

/** Returns YYYY-MM-DD in the phone's time zone. */
export const formatIsoDate = (date: Date): string =>
  lightFormat(date, 'yyyy-MM-dd');
