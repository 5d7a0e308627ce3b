import {scaleLinear, scaleTime} from 'd3-scale';
import {line} from 'd3-shape';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Circle, G, Path, Rect, Svg} from 'react-native-svg';

import type {Range} from '@bhunadi/common/src/limits';
import type {WaterBand} from '@bhunadi/common/src/waterStatus';
import {
  getTimeDomain,
  getValueDomain,
} from '@bhunadi/mobile/src/screens/FieldDetailScreen/chartDomains';
import {ChartAxes} from '@bhunadi/mobile/src/screens/FieldDetailScreen/components/ChartAxes';
import {
  describeSeries,
  type SeriesPoint,
  type TrendSeries,
} from '@bhunadi/mobile/src/screens/FieldDetailScreen/trendSeries';
import {colors} from '@bhunadi/mobile/src/theme';

const CHART_HEIGHT = 190;
const MARGIN = {top: 12, right: 8, bottom: 30, left: 36};
/** Markers would overlap on a longer series. */
const MAX_MARKER_COUNT = 40;

type Props = {seriesList: TrendSeries[]; minimumRange: Range; band?: WaterBand};

export const TrendChart = ({
  seriesList,
  minimumRange,
  band,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const plotWidth = Math.max(width - MARGIN.left - MARGIN.right, 0);
  const allPoints = seriesList.flatMap(series => series.points);
  const timeScale = scaleTime(getTimeDomain(allPoints), [
    MARGIN.left,
    MARGIN.left + plotWidth,
  ]);
  const valueScale = scaleLinear(getValueDomain(allPoints, minimumRange), [
    CHART_HEIGHT - MARGIN.bottom,
    MARGIN.top,
  ]).nice();
  const getX = (point: SeriesPoint): number =>
    timeScale(Date.parse(point.capturedAt));
  const getY = (point: SeriesPoint): number => valueScale(point.value);
  const createPath = line(getX, getY);

  return (
    <View
      accessible
      role="img"
      aria-label={seriesList.map(series => describeSeries(series, t)).join(' ')}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={CHART_HEIGHT}>
        {band && (
          <Rect
            testID="adequate-band"
            x={MARGIN.left}
            y={valueScale(band.maxPct)}
            width={plotWidth}
            height={valueScale(band.minPct) - valueScale(band.maxPct)}
            fill={colors.chartBand}
          />
        )}
        <ChartAxes timeScale={timeScale} valueScale={valueScale} />
        {seriesList.map(({label, points, color, dashPattern}) => (
          <G key={label}>
            <Path
              d={createPath(points) ?? ''}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinejoin="round"
              strokeDasharray={dashPattern}
            />
            {points.length <= MAX_MARKER_COUNT &&
              points.map((point, index) => (
                <Circle
                  key={index}
                  testID="trend-marker"
                  cx={getX(point)}
                  cy={getY(point)}
                  r={3.5}
                  fill={color}
                />
              ))}
          </G>
        ))}
      </Svg>
    </View>
  );
};
