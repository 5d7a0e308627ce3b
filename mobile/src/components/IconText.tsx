import type {ReactNode} from 'react';

import {Icon, type IconName} from '@bhunadi/mobile/src/components/Icon';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';

type Props = {icon: IconName; children: string};

export const IconText = ({icon, children}: Props): ReactNode => (
  <Row>
    <Icon name={icon} size={20} />
    <Text>{children}</Text>
  </Row>
);
