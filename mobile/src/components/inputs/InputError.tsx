import type {ReactNode} from 'react';

import {Icon} from '@bhunadi/mobile/src/components/Icon';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {LIVE_REGION_PROPS} from '@bhunadi/mobile/src/components/liveRegion';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {tones} from '@bhunadi/mobile/src/theme';

type Props = {message: string};

export const InputError = ({message}: Props): ReactNode => (
  <Row {...LIVE_REGION_PROPS}>
    <Icon name="alert-circle" size={20} color={tones.danger.foreground} />
    <Text color={tones.danger.foreground}>{message}</Text>
  </Row>
);
