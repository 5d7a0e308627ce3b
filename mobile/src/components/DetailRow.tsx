import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors} from '@bhunadi/mobile/src/theme';

type Props = {label: string; value: string};

export const DetailRow = ({label, value}: Props): ReactNode => (
  <Row wrap justify="space-between" accessible style={styles.row}>
    <Text color={colors.secondaryText}>{label}</Text>
    <Text variant="label">{value}</Text>
  </Row>
);

const styles = StyleSheet.create({
  row: {rowGap: 0},
});
