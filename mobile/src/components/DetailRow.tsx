import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors, spacing} from '@bhunadi/mobile/src/theme';

type Props = {label: string; value: string};

export const DetailRow = ({label, value}: Props): ReactNode => (
  <View accessible style={styles.row}>
    <Text color={colors.secondaryText} style={styles.label}>
      {label}
    </Text>
    <Text variant="label">{value}</Text>
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // A long label wraps beside the value; a long value moves to the next line.
  label: {maxWidth: '70%'},
});
