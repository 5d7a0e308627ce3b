import type {TFunction} from 'i18next';

import {DISEASES, type Disease} from '@bhunadi/common/src/diagnosis';
import type {MeasurementName} from '@bhunadi/common/src/limits';
import type {TrendPoint} from '@bhunadi/mobile/src/model/reading/Reading';
import {colors, tones} from '@bhunadi/mobile/src/theme';
import {formatDate} from '@bhunadi/mobile/src/translations/formatDate';
import {
  formatMeasurement,
  formatMeasurementLabel,
} from '@bhunadi/mobile/src/translations/formatMeasurement';

export type TrendMetric = MeasurementName | 'risks';

export type SeriesPoint = {capturedAt: string; value: number};

type LineStyle = {color: string; dashPattern?: string};

export type TrendSeries = LineStyle & {
  label: string;
  /** Oldest first. */
  points: SeriesPoint[];
  formatValue: (value: number) => string;
};

// The dash patterns distinguish the three risk lines without colour.
const LINE_STYLES: Record<MeasurementName | Disease, LineStyle> = {
  moisturePct: {color: tones.info.fill},
  ecDsM: {color: tones.excess.fill},
  tempC: {color: colors.accent},
  rootRot: {color: colors.accent},
  bacterialWilt: {color: tones.info.fill, dashPattern: '7 4'},
  nematode: {color: tones.excess.fill, dashPattern: '2 3'},
};

const createMeasurementSeries = (
  name: MeasurementName,
  trendPoints: TrendPoint[],
  t: TFunction,
): TrendSeries => ({
  ...LINE_STYLES[name],
  label: formatMeasurementLabel(name, t),
  points: trendPoints.map(point => ({
    capturedAt: point.capturedAt,
    value: point[name],
  })),
  formatValue: value => formatMeasurement(name, value),
});

const createRiskSeries = (
  disease: Disease,
  trendPoints: TrendPoint[],
  t: TFunction,
): TrendSeries => ({
  ...LINE_STYLES[disease],
  label: t(`risks.diseases.${disease}`),
  points: trendPoints.flatMap(({capturedAt, riskScores}) =>
    riskScores ? [{capturedAt, value: riskScores[disease]}] : [],
  ),
  formatValue: value => value.toFixed(0),
});

/** Returns only the series that have at least one point. */
export const createTrendSeries = (
  metric: TrendMetric,
  trendPoints: TrendPoint[],
  t: TFunction,
): TrendSeries[] => {
  const seriesList =
    metric === 'risks'
      ? DISEASES.map(disease => createRiskSeries(disease, trendPoints, t))
      : [createMeasurementSeries(metric, trendPoints, t)];
  return seriesList.filter(series => series.points.length > 0);
};

/** The text that TalkBack reads instead of the line. */
export const describeSeries = (
  {label, points, formatValue}: TrendSeries,
  t: TFunction,
): string => {
  const first = points[0];
  const latest = points[points.length - 1];
  if (points.length === 1) {
    return t('trends.singleSummary', {
      name: label,
      date: formatDate(first.capturedAt, t),
      value: formatValue(first.value),
    });
  }
  const values = points.map(point => point.value);
  return t('trends.summary', {
    name: label,
    startDate: formatDate(first.capturedAt, t),
    endDate: formatDate(latest.capturedAt, t),
    first: formatValue(first.value),
    latest: formatValue(latest.value),
    min: formatValue(Math.min(...values)),
    max: formatValue(Math.max(...values)),
  });
};
