import type {ReactNode} from 'react';

import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';

type Props = {earlier: ReactNode; later: ReactNode};

export const ColumnPair = ({earlier, later}: Props): ReactNode => (
  <Row align="flex-start">
    <Column fill gap="xs">
      {earlier}
    </Column>
    <Column fill gap="xs">
      {later}
    </Column>
  </Row>
);
