import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors} from '@bhunadi/mobile/src/theme';

type Props = {label: string; value: string};

export const DetailRow = ({label, value}: Props): ReactNode => (
  <Row wrap justify="space-between" accessible style={styles.row}>
    <Text color={colors.secondaryText} style={styles.label}>
      {label}
    </Text>
    <Text variant="label">{value}</Text>
  </Row>
);

const styles = StyleSheet.create({
  row: {rowGap: 0},
  // A long label wraps beside the value; a long value moves to the next line.
  label: {flexBasis: '38%', flexGrow: 1},
});
