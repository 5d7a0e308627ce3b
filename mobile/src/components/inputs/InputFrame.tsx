import type {ReactNode} from 'react';

import {InputError} from '@bhunadi/mobile/src/components/inputs/InputError';
import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors} from '@bhunadi/mobile/src/theme';

type Props = {
  label: string;
  children: ReactNode;
  hint?: string;
  error?: string;
  counter?: string;
};

/** The label is outside the input because Paper's floating label cannot wrap. */
export const InputFrame = ({
  label,
  children,
  hint,
  error,
  counter,
}: Props): ReactNode => (
  <Column gap="xs">
    <Row wrap justify="space-between">
      <Text variant="label">{label}</Text>
      {counter !== undefined && (
        <Text variant="caption" color={colors.secondaryText}>
          {counter}
        </Text>
      )}
    </Row>
    {children}
    {error !== undefined && <InputError message={error} />}
    {error === undefined && hint !== undefined && (
      <Text variant="caption" color={colors.secondaryText}>
        {hint}
      </Text>
    )}
  </Column>
);
