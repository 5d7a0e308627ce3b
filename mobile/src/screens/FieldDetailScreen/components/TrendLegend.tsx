import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Line, Svg} from 'react-native-svg';

import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import type {TrendSeries} from '@bhunadi/mobile/src/screens/FieldDetailScreen/trendSeries';
import {colors} from '@bhunadi/mobile/src/theme';

const SWATCH_SIZE = 18;

type EntryProps = {
  label: string;
  color: string;
  dashPattern?: string;
  strokeWidth?: number;
};

const LegendEntry = ({
  label,
  color,
  dashPattern,
  strokeWidth = 3,
}: EntryProps): ReactNode => (
  <Row gap="xs">
    <Svg width={SWATCH_SIZE} height={SWATCH_SIZE}>
      <Line
        x1={0}
        x2={SWATCH_SIZE}
        y1={SWATCH_SIZE / 2}
        y2={SWATCH_SIZE / 2}
        stroke={color}
        strokeWidth={strokeWidth}
        strokeDasharray={dashPattern}
      />
    </Svg>
    <Text variant="caption">{label}</Text>
  </Row>
);

type Props = {seriesList: TrendSeries[]; hasBand: boolean};

export const TrendLegend = ({seriesList, hasBand}: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    <Row wrap>
      {seriesList.map(({label, color, dashPattern}) => (
        <LegendEntry
          key={label}
          label={label}
          color={color}
          dashPattern={dashPattern}
        />
      ))}
      {hasBand && (
        <LegendEntry
          label={t('trends.adequateBand')}
          color={colors.chartBand}
          strokeWidth={SWATCH_SIZE}
        />
      )}
    </Row>
  );
};
