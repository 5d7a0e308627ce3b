import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmDialog} from '@bhunadi/mobile/src/components/dialogs/ConfirmDialog';

type Props = {hasUnsavedData: boolean; message: string};

/** Asks for confirmation before any navigation action removes the screen. */
export const DiscardGuard = ({hasUnsavedData, message}: Props): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedData, ({data}) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmDialog
        title={t('discard.title')}
        message={message}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};
