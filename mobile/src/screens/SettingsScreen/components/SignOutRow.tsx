import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {ConfirmDialog} from '@bhunadi/mobile/src/components/dialogs/ConfirmDialog';
import {MenuRow} from '@bhunadi/mobile/src/components/MenuRow';
import {useDialog} from '@bhunadi/mobile/src/hooks/useDialog';
import {signOut} from '@bhunadi/mobile/src/model/account/accountActions';
import {useCountLocalOnlyReadingsQuery} from '@bhunadi/mobile/src/model/reading/readingApi';
import {useAppDispatch} from '@bhunadi/mobile/src/store/hooks';

export const SignOutRow = (): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const {data: localOnlyCount = 0} = useCountLocalOnlyReadingsQuery(undefined, {
    skip: !dialog.isOpen,
  });

  return (
    <>
      <MenuRow
        icon="logout"
        label={t('settings.signOut')}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('settings.signOut')}
          onConfirm={() => dispatch(signOut())}
          onClose={dialog.close}>
          {localOnlyCount > 0 && (
            <Banner
              tone="warning"
              icon="cellphone"
              message={t('settings.localOnly', {count: localOnlyCount})}
            />
          )}
        </ConfirmDialog>
      )}
    </>
  );
};
