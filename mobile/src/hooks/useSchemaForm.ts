import {useFormik, type FormikContextType, type FormikValues} from 'formik';
import type {Schema} from 'yup';

import {useAsyncAction} from '@bhunadi/mobile/src/hooks/useAsyncAction';
import type {ErrorCode} from '@bhunadi/mobile/src/services/AppError';

export type SchemaFormConfig<Values, Output> = {
  initialValues: Values;
  /** Validates the typed values and converts them to `Output`. */
  schema: Schema<Output>;
  onSubmit: (output: Output) => Promise<unknown>;
};

type SchemaForm<Values> = {
  form: FormikContextType<Values>;
  /** True once `onSubmit` has resolved. */
  isSubmitted: boolean;
  /** Set when `onSubmit` rejects. The form keeps its values. */
  submitErrorCode: ErrorCode | null;
};

export const useSchemaForm = <Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
}: SchemaFormConfig<Values, Output>): SchemaForm<Values> => {
  const submission = useAsyncAction((values: Values) =>
    onSubmit(schema.validateSync(values)),
  );
  const form = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: values => submission.run(values),
  });
  return {
    form,
    isSubmitted: submission.status === 'succeeded',
    submitErrorCode: submission.errorCode,
  };
};
