import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {MenuCard} from '@bhunadi/mobile/src/components/MenuCard';
import {MenuRow} from '@bhunadi/mobile/src/components/MenuRow';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';
import {formatDate} from '@bhunadi/mobile/src/translations/formatDate';

type Props = {field: Field};

export const SoilTestRow = ({field: {id, soilTest}}: Props): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const description = soilTest
    ? t('soilTest.testedOn', {date: formatDate(soilTest.testDate, t)})
    : t('soilTest.invitation');

  return (
    <MenuCard>
      <MenuRow
        icon="flask-outline"
        label={t('soilTest.title')}
        description={description}
        onPress={() => navigation.navigate('SoilTest', {fieldId: id})}
      />
    </MenuCard>
  );
};
