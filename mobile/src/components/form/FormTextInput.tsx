import {useField} from 'formik';
import type {ReactNode} from 'react';
import {TextInput, type TextInputProps} from 'react-native-paper';

import {InputFrame} from '@bhunadi/mobile/src/components/inputs/InputFrame';

type Props = Pick<
  TextInputProps,
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'autoFocus'
  | 'keyboardType'
  | 'multiline'
  | 'onChangeText'
> & {
  name: string;
  label: string;
  hint?: string;
  /** Shows a counter. Longer text is kept and gets the schema's error, so a paste is never cut. */
  maxLength?: number;
  onBlur?: () => void;
};

export const FormTextInput = ({
  name,
  label,
  hint,
  maxLength,
  onBlur,
  ...inputProps
}: Props): ReactNode => {
  const [{value}, {error, touched}, {setValue, setTouched}] =
    useField<string>(name);
  const isTooLong = maxLength !== undefined && value.length > maxLength;
  const visibleError = touched || isTooLong ? error : undefined;

  const handleBlur = (): void => {
    void setTouched(true);
    onBlur?.();
  };

  return (
    <InputFrame
      label={label}
      hint={hint}
      error={visibleError}
      counter={
        maxLength === undefined ? undefined : `${value.length}/${maxLength}`
      }>
      <TextInput
        aria-label={label}
        value={value}
        error={visibleError !== undefined}
        onChangeText={text => setValue(text)}
        onBlur={handleBlur}
        {...inputProps}
      />
    </InputFrame>
  );
};
