import {useNavigation} from '@react-navigation/native';
import {FormikProvider, type FormikValues} from 'formik';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@bhunadi/mobile/src/components/Button';
import {DiscardGuard} from '@bhunadi/mobile/src/components/dialogs/DiscardGuard';
import {SubmitErrors} from '@bhunadi/mobile/src/components/form/SubmitErrors';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {
  useSchemaForm,
  type SchemaFormConfig,
} from '@bhunadi/mobile/src/hooks/useSchemaForm';

type Props<Values, Output> = SchemaFormConfig<Values, Output> & {
  title: string;
  children: ReactNode;
};

/** Closes once `onSubmit` has resolved. */
export const FormScreen = <Values extends FormikValues, Output>({
  title,
  children,
  ...config
}: Props<Values, Output>): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {form, isSubmitted, submitErrorCode} = useSchemaForm(config);

  // Unlike a promise callback, an effect does not run after the user has left the screen.
  useEffect(() => {
    if (isSubmitted) {
      navigation.goBack();
    }
  }, [isSubmitted, navigation]);

  return (
    <FormikProvider value={form}>
      <Screen
        title={title}
        footer={
          <>
            <SubmitErrors errorCode={submitErrorCode} />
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
        hasUnsavedData={form.dirty && !isSubmitted}
        message={t('discard.formMessage')}
      />
    </FormikProvider>
  );
};
