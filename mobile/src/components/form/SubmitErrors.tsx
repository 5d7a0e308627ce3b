import {useFormikContext} from 'formik';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ErrorBanner} from '@bhunadi/mobile/src/components/ErrorBanner';
import {InputError} from '@bhunadi/mobile/src/components/inputs/InputError';
import type {ErrorCode} from '@bhunadi/mobile/src/services/AppError';

type Props = {errorCode: ErrorCode | null};

/** Shown beside the submit button, because an invalid input can be outside the viewport. */
export const SubmitErrors = ({errorCode}: Props): ReactNode => {
  const {t} = useTranslation();
  const {submitCount, isValid} = useFormikContext();

  return (
    <>
      {submitCount > 0 && !isValid && (
        <InputError message={t('form.hasErrors')} />
      )}
      <ErrorBanner errorCode={errorCode} />
    </>
  );
};
