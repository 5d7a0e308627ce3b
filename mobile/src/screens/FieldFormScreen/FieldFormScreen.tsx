import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import {FormScreen} from '@bhunadi/mobile/src/components/form/FormScreen';
import {PlaceholderScreen} from '@bhunadi/mobile/src/components/layout/PlaceholderScreen';
import {
  useGetFieldQuery,
  useGetFieldSuggestionsQuery,
  useSaveFieldMutation,
} from '@bhunadi/mobile/src/model/field/fieldApi';
import type {ScreenProps} from '@bhunadi/mobile/src/navigation/routes';
import {
  createFieldFormValues,
  createFieldSchema,
} from '@bhunadi/mobile/src/schemas/fieldSchema';
import {FieldInputs} from '@bhunadi/mobile/src/screens/FieldFormScreen/components/FieldInputs';
import {LocationInputs} from '@bhunadi/mobile/src/screens/FieldFormScreen/components/LocationInputs';

export const FieldFormScreen = ({
  route,
}: ScreenProps<'FieldForm'>): ReactNode => {
  const {t} = useTranslation();
  // One id for the lifetime of the form, so a repeated Save creates one field.
  const [fieldId] = useState(() => route.params.fieldId ?? createUuid());
  const fieldQuery = useGetFieldQuery(fieldId);
  const suggestionsQuery = useGetFieldSuggestionsQuery();
  const [saveField] = useSaveFieldMutation();
  const title = t(route.params.fieldId ? 'fieldForm.editTitle' : 'fields.add');

  if (fieldQuery.data === undefined) {
    return <PlaceholderScreen title={title} query={fieldQuery} />;
  }
  if (!suggestionsQuery.data) {
    return <PlaceholderScreen title={title} query={suggestionsQuery} />;
  }
  const {lastStateId, clientNames} = suggestionsQuery.data;

  return (
    <FormScreen
      title={title}
      initialValues={createFieldFormValues(
        fieldQuery.data ?? {stateId: lastStateId},
      )}
      schema={createFieldSchema(t)}
      onSubmit={input => saveField({fieldId, input}).unwrap()}>
      <FieldInputs clientNames={clientNames} />
      <LocationInputs />
    </FormScreen>
  );
};
