import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Circle, G, Polyline, Rect, Svg} from 'react-native-svg';

import type {Range} from '@bhunadi/common/src/limits';
import type {WaterBand} from '@bhunadi/common/src/waterStatus';
import {
  applyScale,
  createTimeScale,
  createValueScale,
} from '@bhunadi/mobile/src/screens/FieldDetailScreen/chartScales';
import {TimeAxis} from '@bhunadi/mobile/src/screens/FieldDetailScreen/components/TimeAxis';
import {ValueAxis} from '@bhunadi/mobile/src/screens/FieldDetailScreen/components/ValueAxis';
import {
  describeSeries,
  type SeriesPoint,
  type TrendSeries,
} from '@bhunadi/mobile/src/screens/FieldDetailScreen/trendSeries';
import {colors} from '@bhunadi/mobile/src/theme';

const CHART_HEIGHT = 168;
const MARGIN = {top: 12, right: 8, bottom: 8, left: 36};
/** Markers would overlap on a longer series. */
const MAX_MARKER_COUNT = 40;

type Props = {
  seriesList: TrendSeries[];
  minimumDomain: Range;
  band?: WaterBand;
};

export const TrendChart = ({
  seriesList,
  minimumDomain,
  band,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const [width, setWidth] = useState(0);
  const plotWidth = Math.max(width - MARGIN.left - MARGIN.right, 0);
  const allPoints = seriesList.flatMap(series => series.points);
  const timeScale = createTimeScale(allPoints, [
    MARGIN.left,
    MARGIN.left + plotWidth,
  ]);
  const valueScale = createValueScale(allPoints, minimumDomain, [
    CHART_HEIGHT - MARGIN.bottom,
    MARGIN.top,
  ]);
  const getX = (point: SeriesPoint): number =>
    applyScale(timeScale, Date.parse(point.capturedAt));
  const getY = (value: number): number => applyScale(valueScale, value);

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
            y={getY(band.maxPct)}
            width={plotWidth}
            height={getY(band.minPct) - getY(band.maxPct)}
            fill={colors.chartBand}
          />
        )}
        <ValueAxis timeScale={timeScale} valueScale={valueScale} />
        {seriesList.map(({label, points, color, dashPattern}) => (
          <G key={label}>
            <Polyline
              points={points.flatMap(point => [getX(point), getY(point.value)])}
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
                  cy={getY(point.value)}
                  r={3.5}
                  fill={color}
                />
              ))}
          </G>
        ))}
      </Svg>
      <TimeAxis timeScale={timeScale} margin={MARGIN} />
    </View>
  );
};
