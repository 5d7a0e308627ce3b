import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {NutrientDataSource} from '@bhunadi/common/src/diagnosis';
import {Icon} from '@bhunadi/mobile/src/components/Icon';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors, tones} from '@bhunadi/mobile/src/theme';

const APPEARANCES = {
  labTest: {icon: 'flask', color: tones.info.foreground, variant: 'smallLabel'},
  estimate: {
    icon: 'approximately-equal',
    color: colors.secondaryText,
    variant: 'caption',
  },
} as const;

type Props = {dataSource: NutrientDataSource};

export const DataSourceMark = ({dataSource}: Props): ReactNode => {
  const {t} = useTranslation();
  const {icon, color, variant} = APPEARANCES[dataSource];

  return (
    <Row gap="xs">
      <Icon name={icon} size={16} color={color} />
      <Text variant={variant} color={color}>
        {t(`nutrients.dataSources.${dataSource}`)}
      </Text>
    </Row>
  );
};
