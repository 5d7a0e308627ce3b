import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {MenuCard} from '@bhunadi/mobile/src/components/MenuCard';
import {MenuRow} from '@bhunadi/mobile/src/components/MenuRow';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';
import {formatDate} from '@bhunadi/mobile/src/translations/formatDate';

type Props = {field: Field};

export const FieldMenu = ({field}: Props): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <MenuCard>
      <MenuRow
        icon="flask-outline"
        label={t('soilTest.title')}
        description={
          field.soilTest
            ? t('soilTest.testedOn', {
                date: formatDate(field.soilTest.testDate, t),
              })
            : t('soilTest.invitation')
        }
        onPress={() => navigation.navigate('SoilTest', {fieldId: field.id})}
      />
      <MenuRow
        icon="compare-horizontal"
        label={t('compare.title')}
        onPress={() => navigation.navigate('Compare', {fieldId: field.id})}
      />
    </MenuCard>
  );
};
