import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@bhunadi/mobile/src/components/Button';
import {DeleteFieldDialog} from '@bhunadi/mobile/src/components/dialogs/DeleteFieldDialog';
import {PlaceholderScreen} from '@bhunadi/mobile/src/components/layout/PlaceholderScreen';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {TitleBarButton} from '@bhunadi/mobile/src/components/layout/TitleBarButton';
import {useDialog} from '@bhunadi/mobile/src/hooks/useDialog';
import {useGetFieldQuery} from '@bhunadi/mobile/src/model/field/fieldApi';
import type {ScreenProps} from '@bhunadi/mobile/src/navigation/routes';
import {FieldSections} from '@bhunadi/mobile/src/screens/FieldDetailScreen/components/FieldSections';

export const FieldDetailScreen = ({
  route,
  navigation,
}: ScreenProps<'FieldDetail'>): ReactNode => {
  const {fieldId} = route.params;
  const {t} = useTranslation();
  const deleteDialog = useDialog();
  const fieldQuery = useGetFieldQuery(fieldId);
  const field = fieldQuery.data;

  if (!field) {
    return (
      <PlaceholderScreen title={t('fieldDetail.title')} query={fieldQuery} />
    );
  }
  return (
    <Screen
      hasList
      title={t('fieldDetail.title')}
      titleActions={
        <>
          <TitleBarButton
            icon="pencil-outline"
            label={t('fieldForm.editTitle')}
            onPress={() => navigation.navigate('FieldForm', {fieldId})}
          />
          <TitleBarButton
            icon="delete-outline"
            label={t('fieldDetail.delete')}
            onPress={deleteDialog.open}
          />
        </>
      }
      footer={
        <Button
          icon="pulse"
          label={t('fieldDetail.takeReading')}
          onPress={() => navigation.navigate('DeviceConnect', {fieldId})}
        />
      }>
      <FieldSections field={field} />
      {deleteDialog.isOpen && (
        <DeleteFieldDialog
          field={field}
          onClose={deleteDialog.close}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
};
