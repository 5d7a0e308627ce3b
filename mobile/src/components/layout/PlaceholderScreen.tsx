import type {ReactNode} from 'react';

import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {
  QueryPlaceholder,
  type QueryState,
} from '@bhunadi/mobile/src/components/QueryPlaceholder';

type Props = {title: string; query: QueryState; emptyState?: ReactNode};

export const PlaceholderScreen = ({
  title,
  query,
  emptyState,
}: Props): ReactNode => (
  <Screen title={title}>
    <QueryPlaceholder query={query} emptyState={emptyState} />
  </Screen>
);
