import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Text} from '@bhunadi/mobile/src/components/Text';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';
import type {Reading} from '@bhunadi/mobile/src/model/reading/Reading';
import {colors} from '@bhunadi/mobile/src/theme';
import {formatCrop} from '@bhunadi/mobile/src/translations/formatCrop';
import {formatDateTime} from '@bhunadi/mobile/src/translations/formatDate';
import {joinDetails} from '@bhunadi/mobile/src/translations/joinDetails';

type Props = {reading: Reading; field: Field};

export const ReadingHeader = ({reading, field}: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    <Column>
      <Text role="heading" variant="title">
        {field.name}
      </Text>
      <Text color={colors.secondaryText}>
        {joinDetails([
          field.crop && formatCrop(field.crop, t),
          formatDateTime(reading.capturedAt, t),
        ])}
      </Text>
    </Column>
  );
};
