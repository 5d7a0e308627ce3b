import type {ScaleLinear, ScaleTime} from 'd3-scale';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {G, Line, Text as SvgText} from 'react-native-svg';

import {useLanguage} from '@bhunadi/mobile/src/hooks/useLanguage';
import {colors, spacing, typography} from '@bhunadi/mobile/src/theme';
import {getFontFamily} from '@bhunadi/mobile/src/translations/fonts';
import {formatDate} from '@bhunadi/mobile/src/translations/formatDate';

const TICK_COUNT = 4;

type Props = {
  timeScale: ScaleTime<number, number>;
  valueScale: ScaleLinear<number, number>;
};

export const ChartAxes = ({timeScale, valueScale}: Props): ReactNode => {
  const {t} = useTranslation();
  const labelProps = {
    fontFamily: getFontFamily(useLanguage(), 'regular'),
    fontSize: typography.caption.fontSize,
    fill: colors.secondaryText,
  };
  const [left, right] = timeScale.range();
  const [bottom] = valueScale.range();
  const [startLabel, endLabel] = timeScale
    .domain()
    .map(date => formatDate(date.toISOString(), t));

  return (
    <G>
      {valueScale.ticks(TICK_COUNT).map(value => (
        <G key={value}>
          <Line
            x1={left}
            x2={right}
            y1={valueScale(value)}
            y2={valueScale(value)}
            stroke={colors.outline}
            strokeOpacity={0.3}
          />
          <SvgText
            {...labelProps}
            x={left - spacing.sm}
            y={valueScale(value) + spacing.xs}
            textAnchor="end">
            {value}
          </SvgText>
        </G>
      ))}
      {startLabel === endLabel ? (
        <SvgText
          {...labelProps}
          x={(left + right) / 2}
          y={bottom + spacing.lg}
          textAnchor="middle">
          {startLabel}
        </SvgText>
      ) : (
        <>
          <SvgText {...labelProps} x={left} y={bottom + spacing.lg}>
            {startLabel}
          </SvgText>
          <SvgText
            {...labelProps}
            x={right}
            y={bottom + spacing.lg}
            textAnchor="end">
            {endLabel}
          </SvgText>
        </>
      )}
    </G>
  );
};
