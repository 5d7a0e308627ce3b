import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {G, Line, Text as SvgText} from 'react-native-svg';

import {useLanguage} from '@bhunadi/mobile/src/hooks/useLanguage';
import {
  applyScale,
  listTicks,
  type Scale,
} from '@bhunadi/mobile/src/screens/FieldDetailScreen/chartScales';
import {colors, spacing, typography} from '@bhunadi/mobile/src/theme';
import {getFontFamily} from '@bhunadi/mobile/src/translations/fonts';
import {formatDate} from '@bhunadi/mobile/src/translations/formatDate';

type Props = {
  timeScale: Scale;
  valueScale: Scale;
};

export const ChartAxes = ({timeScale, valueScale}: Props): ReactNode => {
  const {t} = useTranslation();
  const labelProps = {
    fontFamily: getFontFamily(useLanguage(), 'regular'),
    fontSize: typography.caption.fontSize,
    fill: colors.secondaryText,
  };
  const [left, right] = timeScale.range;
  const [bottom] = valueScale.range;
  const [startLabel, endLabel] = timeScale.domain.map(timeMs =>
    formatDate(new Date(timeMs).toISOString(), t),
  );

  return (
    <G>
      {listTicks(valueScale).map(value => (
        <G key={value}>
          <Line
            x1={left}
            x2={right}
            y1={applyScale(valueScale, value)}
            y2={applyScale(valueScale, value)}
            stroke={colors.outline}
            strokeOpacity={0.3}
          />
          <SvgText
            {...labelProps}
            x={left - spacing.sm}
            y={applyScale(valueScale, value) + spacing.xs}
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
