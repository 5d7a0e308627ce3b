import type {ReactNode} from 'react';
import {G, Line, Text as SvgText} from 'react-native-svg';

import {useLanguage} from '@bhunadi/mobile/src/hooks/useLanguage';
import {
  applyScale,
  listTicks,
  type Scale,
} from '@bhunadi/mobile/src/screens/FieldDetailScreen/chartScales';
import {colors, spacing, typography} from '@bhunadi/mobile/src/theme';
import {getFontFamily} from '@bhunadi/mobile/src/translations/fonts';

type Props = {
  timeScale: Scale;
  valueScale: Scale;
};

export const ValueAxis = ({timeScale, valueScale}: Props): ReactNode => {
  const fontFamily = getFontFamily(useLanguage(), 'regular');
  const [left, right] = timeScale.range;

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
            fontFamily={fontFamily}
            fontSize={typography.caption.fontSize}
            fill={colors.secondaryText}
            x={left - spacing.sm}
            y={applyScale(valueScale, value) + spacing.xs}
            textAnchor="end">
            {value}
          </SvgText>
        </G>
      ))}
    </G>
  );
};
