import {useField} from 'formik';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CLIENT_NAME_MAX_LENGTH} from '@bhunadi/common/src/limits';
import {matchesSearch} from '@bhunadi/common/src/searchText';
import {Chip} from '@bhunadi/mobile/src/components/Chip';
import {FormTextInput} from '@bhunadi/mobile/src/components/form/FormTextInput';
import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';

const MAX_SUGGESTION_COUNT = 3;

type Props = {clientNames: string[]};

export const ClientNameInput = ({clientNames}: Props): ReactNode => {
  const {t} = useTranslation();
  const isConsultant = useAppSelector(
    state => state.account.profile?.role === 'consultant',
  );
  const [{value}, {initialValue}, {setValue}] = useField<string>('clientName');

  if (!isConsultant && initialValue === '') {
    return null;
  }
  const suggestions = clientNames
    .filter(name => name !== value && matchesSearch([name], value))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <Column gap="sm">
      <FormTextInput
        name="clientName"
        label={t('field.clientName')}
        maxLength={CLIENT_NAME_MAX_LENGTH}
        autoCapitalize="words"
      />
      {suggestions.length > 0 && (
        <Row wrap>
          {suggestions.map(name => (
            <Chip key={name} label={name} onPress={() => setValue(name)} />
          ))}
        </Row>
      )}
    </Column>
  );
};
