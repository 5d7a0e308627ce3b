import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import type {MeasurementName} from '@bhunadi/common/src/limits';
import {Badge} from '@bhunadi/mobile/src/components/badges/Badge';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {
  selectIsValueStable,
  selectLatestValue,
} from '@bhunadi/mobile/src/model/sensor/sampleSelectors';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';
import {colors, spacing} from '@bhunadi/mobile/src/theme';
import {
  formatMeasurementValue,
  MEASUREMENT_UNITS,
} from '@bhunadi/mobile/src/translations/formatMeasurement';

const INDICATOR_APPEARANCES = {
  waiting: {tone: 'neutral', icon: 'timer-sand'},
  unstable: {tone: 'warning', icon: 'sine-wave'},
  stable: {tone: 'success', icon: 'check-circle'},
} as const;

type Props = {name: MeasurementName};

export const ValueTile = ({name}: Props): ReactNode => {
  const {t} = useTranslation();
  const value = useAppSelector(state => selectLatestValue(state, name));
  const isStable = useAppSelector(state => selectIsValueStable(state, name));
  const stability = isStable ? 'stable' : 'unstable';
  const indicator = value === null ? 'waiting' : stability;

  return (
    <Card
      title={t(`measurements.${name}`)}
      badge={
        <Badge
          {...INDICATOR_APPEARANCES[indicator]}
          label={t(`capture.${indicator}`)}
        />
      }>
      <Text variant="display" style={styles.value}>
        {value === null ? '–' : formatMeasurementValue(name, value)}{' '}
        <Text variant="title" color={colors.secondaryText} style={styles.unit}>
          {MEASUREMENT_UNITS[name]}
        </Text>
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  // Digits need less than the line height, and all three tiles must fit on a small screen.
  value: {marginVertical: -spacing.sm - spacing.xs},
  // Android applies the last line height in a line to all of it, which would clip the digits.
  unit: {lineHeight: undefined},
});
