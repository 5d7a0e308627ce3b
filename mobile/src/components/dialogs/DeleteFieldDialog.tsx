import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {DetailRow} from '@bhunadi/mobile/src/components/DetailRow';
import {ConfirmDialog} from '@bhunadi/mobile/src/components/dialogs/ConfirmDialog';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';
import {useDeleteFieldMutation} from '@bhunadi/mobile/src/model/field/fieldApi';
import {useCountFieldReadingsQuery} from '@bhunadi/mobile/src/model/reading/readingApi';

type Props = {field: Field; onClose: () => void; onDeleted?: () => void};

export const DeleteFieldDialog = ({
  field,
  onClose,
  onDeleted,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const {data: readingCount} = useCountFieldReadingsQuery(field.id);
  const [deleteField] = useDeleteFieldMutation();

  return (
    <ConfirmDialog
      title={t('fieldDetail.deleteTitle', {name: field.name})}
      message={t('fieldDetail.deleteMessage')}
      confirmLabel={t('general.delete')}
      isDestructive
      onConfirm={() => deleteField(field.id).unwrap().then(onDeleted)}
      onClose={onClose}>
      {readingCount !== undefined && (
        <DetailRow
          label={t('fieldDetail.readings')}
          value={String(readingCount)}
        />
      )}
    </ConfirmDialog>
  );
};
