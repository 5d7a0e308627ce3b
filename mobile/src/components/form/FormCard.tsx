import type {ReactNode} from 'react';

import {Card} from '@bhunadi/mobile/src/components/Card';
import {Column} from '@bhunadi/mobile/src/components/layout/Column';

type Props = {title?: string; children: ReactNode};

export const FormCard = ({title, children}: Props): ReactNode => (
  <Card title={title}>
    <Column gap="md">{children}</Column>
  </Card>
);
