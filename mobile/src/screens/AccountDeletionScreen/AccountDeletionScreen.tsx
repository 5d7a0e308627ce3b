import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {Button} from '@bhunadi/mobile/src/components/Button';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {ConfirmDialog} from '@bhunadi/mobile/src/components/dialogs/ConfirmDialog';
import {IconText} from '@bhunadi/mobile/src/components/IconText';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {useDialog} from '@bhunadi/mobile/src/hooks/useDialog';
import {deleteAccount} from '@bhunadi/mobile/src/model/account/accountActions';
import {useAppDispatch, useAppSelector} from '@bhunadi/mobile/src/store/hooks';
import {colors} from '@bhunadi/mobile/src/theme';

export const AccountDeletionScreen = (): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const dialog = useDialog();
  const email = useAppSelector(state => state.account.profile?.email);

  return (
    <Screen
      title={t('accountDeletion.title')}
      footer={
        <Button
          variant="danger"
          icon="delete-forever-outline"
          label={t('accountDeletion.title')}
          onPress={dialog.open}
        />
      }>
      <Card title={t('accountDeletion.heading')}>
        <IconText icon="account-outline">
          {t('accountDeletion.account', {email})}
        </IconText>
        <IconText icon="cloud-outline">{t('accountDeletion.server')}</IconText>
        <IconText icon="cellphone">{t('accountDeletion.phones')}</IconText>
      </Card>
      <Banner
        tone="info"
        icon="file-export-outline"
        message={t('accountDeletion.exportHint')}
      />
      <Text color={colors.secondaryText}>{t('accountDeletion.kept')}</Text>
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('accountDeletion.confirmTitle')}
          message={t('accountDeletion.confirmMessage')}
          confirmLabel={t('general.delete')}
          isDestructive
          onConfirm={() => dispatch(deleteAccount())}
          onClose={dialog.close}
        />
      )}
    </Screen>
  );
};
