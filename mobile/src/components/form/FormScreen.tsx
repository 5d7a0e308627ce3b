import {FormikProvider, type FormikValues} from 'formik';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@bhunadi/mobile/src/components/Button';
import {DiscardGuard} from '@bhunadi/mobile/src/components/dialogs/DiscardGuard';
import {ErrorBanner} from '@bhunadi/mobile/src/components/ErrorBanner';
import {InputError} from '@bhunadi/mobile/src/components/inputs/InputError';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {
  useSchemaForm,
  type SchemaFormConfig,
} from '@bhunadi/mobile/src/hooks/useSchemaForm';

type Props<Values, Output> = SchemaFormConfig<Values, Output> & {
  title: string;
  children: ReactNode;
};

export const FormScreen = <Values extends FormikValues, Output>({
  title,
  children,
  ...config
}: Props<Values, Output>): ReactNode => {
  const {t} = useTranslation();
  const {form, submitErrorCode} = useSchemaForm(config);

  return (
    <FormikProvider value={form}>
      <Screen
        title={title}
        footer={
          <>
            {form.submitCount > 0 && !form.isValid && (
              <InputError message={t('form.hasErrors')} />
            )}
            <ErrorBanner errorCode={submitErrorCode} />
            <Button
              label={t('general.save')}
              isLoading={form.isSubmitting}
              onPress={form.submitForm}
            />
          </>
        }>
        {children}
      </Screen>
      <DiscardGuard
        hasUnsavedData={form.dirty && !form.isSubmitting}
        message={t('discard.formMessage')}
      />
    </FormikProvider>
  );
};
