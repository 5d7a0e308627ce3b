import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {SoilTest} from '@bhunadi/common/src/api/analysisRequest';
import {SOIL_TEST_PARAMETERS} from '@bhunadi/common/src/soilTest';
import {FormCard} from '@bhunadi/mobile/src/components/form/FormCard';
import {FormPicker} from '@bhunadi/mobile/src/components/form/FormPicker';
import {FormScreen} from '@bhunadi/mobile/src/components/form/FormScreen';
import {PlaceholderScreen} from '@bhunadi/mobile/src/components/layout/PlaceholderScreen';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {
  useGetFieldQuery,
  useSaveSoilTestMutation,
} from '@bhunadi/mobile/src/model/field/fieldApi';
import type {ScreenProps} from '@bhunadi/mobile/src/navigation/routes';
import {
  convertToSoilTest,
  createSoilCardFormValues,
  createSoilCardSchema,
} from '@bhunadi/mobile/src/schemas/soilTestSchema';
import {ParameterInput} from '@bhunadi/mobile/src/screens/SoilTestScreen/components/ParameterInput';
import {RemoveSoilTestButton} from '@bhunadi/mobile/src/screens/SoilTestScreen/components/RemoveSoilTestButton';
import {TestDatePicker} from '@bhunadi/mobile/src/screens/SoilTestScreen/components/TestDatePicker';
import {formatDate} from '@bhunadi/mobile/src/translations/formatDate';

export const SoilTestScreen = ({
  route,
  navigation,
}: ScreenProps<'SoilTest'>): ReactNode => {
  const {fieldId} = route.params;
  const {t} = useTranslation();
  const fieldQuery = useGetFieldQuery(fieldId);
  const [saveSoilTest] = useSaveSoilTestMutation();
  const field = fieldQuery.data;

  const storeSoilTest = (soilTest: SoilTest | null): Promise<unknown> =>
    saveSoilTest({fieldId, soilTest}).unwrap();

  if (!field) {
    return <PlaceholderScreen title={t('soilTest.title')} query={fieldQuery} />;
  }
  return (
    <FormScreen
      title={t('soilTest.title')}
      initialValues={createSoilCardFormValues(field.soilTest)}
      schema={createSoilCardSchema(t)}
      onSubmit={card => storeSoilTest(convertToSoilTest(card))}>
      <Text>{t('soilTest.instructions')}</Text>
      <FormCard>
        <FormPicker
          name="testDate"
          label={t('soilTest.testDate')}
          hint={t('soilTest.ageHint')}
          Picker={TestDatePicker}
          formatValue={date => formatDate(date, t)}
        />
        {SOIL_TEST_PARAMETERS.map(parameter => (
          <ParameterInput key={parameter} parameter={parameter} />
        ))}
      </FormCard>
      {field.soilTest && (
        <RemoveSoilTestButton
          onRemove={() => storeSoilTest(null).then(navigation.goBack)}
        />
      )}
    </FormScreen>
  );
};
