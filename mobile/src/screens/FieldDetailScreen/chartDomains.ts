import {endOfDay} from 'date-fns/endOfDay';
import {startOfDay} from 'date-fns/startOfDay';

import type {Range} from '@bhunadi/common/src/limits';
import type {SeriesPoint} from '@bhunadi/mobile/src/screens/FieldDetailScreen/trendSeries';

/** Whole local days around `points`, so a single reading still has an axis. */
export const getTimeDomain = (points: SeriesPoint[]): [Date, Date] => {
  const timesMs = points.map(point => Date.parse(point.capturedAt));
  return [startOfDay(Math.min(...timesMs)), endOfDay(Math.max(...timesMs))];
};

/** Covers `points` and `minimumRange`, which keeps sensor noise from filling the chart. */
export const getValueDomain = (
  points: SeriesPoint[],
  minimumRange: Range,
): [number, number] => {
  const values = points.map(point => point.value);
  return [
    Math.min(minimumRange.min, ...values),
    Math.max(minimumRange.max, ...values),
  ];
};
