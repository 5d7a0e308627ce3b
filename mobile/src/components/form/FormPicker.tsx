import {useField} from 'formik';
import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {Icon} from '@bhunadi/mobile/src/components/Icon';
import {InputFrame} from '@bhunadi/mobile/src/components/inputs/InputFrame';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {useDialog} from '@bhunadi/mobile/src/hooks/useDialog';
import {colors, spacing} from '@bhunadi/mobile/src/theme';

export type PickerProps<Value> = {
  selectedValue: Value | null;
  onSelect: (value: Value | null) => void;
  onClose: () => void;
};

type Props<Value> = {
  name: string;
  label: string;
  hint?: string;
  formatValue: (value: Value) => string;
  Picker: ComponentType<PickerProps<Value>>;
};

/** Looks like a text input and opens `Picker`. */
export const FormPicker = <Value,>({
  name,
  label,
  hint,
  formatValue,
  Picker,
}: Props<Value>): ReactNode => {
  const {t} = useTranslation();
  const dialog = useDialog();
  const [{value}, {error, touched}, {setValue}] = useField<Value | null>(name);
  const valueText = value === null ? t('general.choose') : formatValue(value);

  const openPicker = (): void => {
    Keyboard.dismiss();
    dialog.open();
  };

  return (
    <InputFrame label={label} hint={hint} error={touched ? error : undefined}>
      <TouchableRipple
        role="button"
        aria-label={`${label}: ${valueText}`}
        onPress={openPicker}
        style={styles.input}>
        <Row justify="space-between">
          <Text color={value === null ? colors.secondaryText : colors.text}>
            {valueText}
          </Text>
          <Icon name="menu-down" />
        </Row>
      </TouchableRipple>
      {dialog.isOpen && (
        <Picker
          selectedValue={value}
          onSelect={selectedValue => setValue(selectedValue)}
          onClose={dialog.close}
        />
      )}
    </InputFrame>
  );
};

const styles = StyleSheet.create({
  input: {
    padding: spacing.md,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.outline,
    backgroundColor: colors.inputFill,
  },
});
