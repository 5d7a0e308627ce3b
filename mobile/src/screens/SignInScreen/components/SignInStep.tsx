import {ErrorMessage, FormikProvider, type FormikValues} from 'formik';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@bhunadi/mobile/src/components/Button';
import {InputError} from '@bhunadi/mobile/src/components/inputs/InputError';
import {BrandHeader} from '@bhunadi/mobile/src/components/layout/BrandHeader';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {
  useSchemaForm,
  type SchemaFormConfig,
} from '@bhunadi/mobile/src/hooks/useSchemaForm';

type Props<Values, Output> = SchemaFormConfig<Values, Output> & {
  children: ReactNode;
};

export const SignInStep = <Values extends FormikValues, Output>({
  children,
  ...config
}: Props<Values, Output>): ReactNode => {
  const {t} = useTranslation();
  const {form, submitErrorCode} = useSchemaForm(config);

  return (
    <FormikProvider value={form}>
      <Screen
        header={<BrandHeader />}
        footer={
          <>
            {/* The checkbox can be outside the viewport, so its error is beside the button. */}
            <ErrorMessage name="isDisclaimerAccepted">
              {message => <InputError message={message} />}
            </ErrorMessage>
            {submitErrorCode && (
              <InputError message={t(`errors.${submitErrorCode}`)} />
            )}
            <Button
              label={t(submitErrorCode ? 'general.retry' : 'signIn.submit')}
              isLoading={form.isSubmitting}
              onPress={form.submitForm}
            />
          </>
        }>
        {children}
      </Screen>
    </FormikProvider>
  );
};
