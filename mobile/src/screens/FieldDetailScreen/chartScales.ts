import {nice, ticks} from 'd3-array';
import {endOfDay} from 'date-fns/endOfDay';
import {startOfDay} from 'date-fns/startOfDay';

import type {Range} from '@bhunadi/common/src/limits';
import type {SeriesPoint} from '@bhunadi/mobile/src/screens/FieldDetailScreen/trendSeries';

const TICK_COUNT = 4;

type Interval = [start: number, end: number];

/** A linear map from data values in `domain` to chart coordinates in `range`. */
export type Scale = {domain: Interval; range: Interval};

export const applyScale = ({domain, range}: Scale, value: number): number => {
  const fraction = (value - domain[0]) / (domain[1] - domain[0]);
  return range[0] + fraction * (range[1] - range[0]);
};

export const listTicks = ({domain}: Scale): number[] =>
  ticks(...domain, TICK_COUNT);

/** Covers whole local days, so a single reading still has an axis. */
export const createTimeScale = (
  points: SeriesPoint[],
  range: Interval,
): Scale => {
  const timesMs = points.map(point => Date.parse(point.capturedAt));
  const start = startOfDay(Math.min(...timesMs));
  const end = endOfDay(Math.max(...timesMs));
  return {domain: [start.getTime(), end.getTime()], range};
};

/** Covers at least `minimumDomain`, which keeps sensor noise from filling the chart. */
export const createValueScale = (
  points: SeriesPoint[],
  minimumDomain: Range,
  range: Interval,
): Scale => {
  const values = points.map(point => point.value);
  const min = Math.min(minimumDomain.min, ...values);
  const max = Math.max(minimumDomain.max, ...values);
  return {domain: nice(min, max, TICK_COUNT), range};
};
