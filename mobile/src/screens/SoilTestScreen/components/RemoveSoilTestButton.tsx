import {useFormikContext} from 'formik';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '@bhunadi/mobile/src/components/dialogs/ConfirmDialog';
import {MenuCard} from '@bhunadi/mobile/src/components/MenuCard';
import {MenuRow} from '@bhunadi/mobile/src/components/MenuRow';
import {useDialog} from '@bhunadi/mobile/src/hooks/useDialog';

type Props = {onRemove: () => Promise<void>};

export const RemoveSoilTestButton = ({onRemove}: Props): ReactNode => {
  const {t} = useTranslation();
  const dialog = useDialog();
  const {resetForm} = useFormikContext();

  const discardEditsAndRemove = (): Promise<void> => {
    resetForm();
    return onRemove();
  };

  return (
    <MenuCard>
      <MenuRow
        icon="delete-outline"
        label={t('soilTest.remove')}
        isDestructive
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('soilTest.removeTitle')}
          message={t('soilTest.removeMessage')}
          confirmLabel={t('general.delete')}
          isDestructive
          onConfirm={discardEditsAndRemove}
          onClose={dialog.close}
        />
      )}
    </MenuCard>
  );
};
