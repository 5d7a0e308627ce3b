import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import type {Scale} from '@bhunadi/mobile/src/screens/FieldDetailScreen/chartScales';
import {colors} from '@bhunadi/mobile/src/theme';
import {formatDate} from '@bhunadi/mobile/src/translations/formatDate';

type Props = {timeScale: Scale; margin: {left: number; right: number}};

/** Not SVG text: Android draws that one cluster at a time, which breaks the conjuncts in month names. */
export const TimeAxis = ({timeScale, margin}: Props): ReactNode => {
  const {t} = useTranslation();
  const labels = new Set(
    timeScale.domain.map(timeMs =>
      formatDate(new Date(timeMs).toISOString(), t),
    ),
  );

  return (
    <Row
      justify={labels.size === 1 ? 'center' : 'space-between'}
      style={{paddingLeft: margin.left, paddingRight: margin.right}}>
      {[...labels].map(label => (
        <Text key={label} variant="caption" color={colors.secondaryText}>
          {label}
        </Text>
      ))}
    </Row>
  );
};
