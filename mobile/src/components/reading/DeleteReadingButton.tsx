import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '@bhunadi/mobile/src/components/dialogs/ConfirmDialog';
import {TitleBarButton} from '@bhunadi/mobile/src/components/layout/TitleBarButton';
import {useDialog} from '@bhunadi/mobile/src/hooks/useDialog';
import {useDeleteReadingMutation} from '@bhunadi/mobile/src/model/reading/readingApi';

type Props = {readingId: string};

/** A title bar action that deletes the reading and leaves its screen. */
export const DeleteReadingButton = ({readingId}: Props): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dialog = useDialog();
  const [deleteReading] = useDeleteReadingMutation();

  return (
    <>
      <TitleBarButton
        icon="delete-outline"
        label={t('reading.delete')}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('reading.deleteTitle')}
          message={t('reading.deleteMessage')}
          confirmLabel={t('general.delete')}
          isDestructive
          onConfirm={() =>
            deleteReading(readingId).unwrap().then(navigation.goBack)
          }
          onClose={dialog.close}
        />
      )}
    </>
  );
};
