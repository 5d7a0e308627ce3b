import type {ReactNode} from 'react';
import {Divider} from 'react-native-paper';

import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {ColumnPair} from '@bhunadi/mobile/src/screens/CompareScreen/components/ColumnPair';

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
    <Text variant="label">{label}</Text>
    <ColumnPair earlier={earlier} later={later} />
    {change}
  </Column>
);
