import type {ReactNode} from 'react';
import {Divider} from 'react-native-paper';

import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {ColumnPair} from '@bhunadi/mobile/src/screens/CompareScreen/components/ColumnPair';
import {colors} from '@bhunadi/mobile/src/theme';

type Props = {
  label: string;
  earlier: ReactNode;
  later: ReactNode;
  change?: ReactNode;
};

export const ComparisonRow = ({
  label,
  earlier,
  later,
  change,
}: Props): ReactNode => (
  <Column gap="sm" accessible role="listitem">
    <Divider />
    <Row wrap justify="space-between">
      <Text color={colors.secondaryText}>{label}</Text>
      {change}
    </Row>
    <ColumnPair earlier={earlier} later={later} />
  </Column>
);
