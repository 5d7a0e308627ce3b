import {useField} from 'formik';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {Icon} from '@bhunadi/mobile/src/components/Icon';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors, TOUCH_TARGET_SIZE} from '@bhunadi/mobile/src/theme';

export const ConsentCheckbox = (): ReactNode => {
  const {t} = useTranslation();
  const [{value: isChecked}, , {setValue}] = useField<boolean>(
    'isDisclaimerAccepted',
  );

  return (
    <TouchableRipple
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => setValue(!isChecked)}>
      <Row style={styles.row}>
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={32}
          color={colors.primary}
        />
        <Text variant="label">{t('signIn.accept')}</Text>
      </Row>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  row: {minHeight: TOUCH_TARGET_SIZE},
});
