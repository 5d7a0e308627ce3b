import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@bhunadi/mobile/src/components/Button';
import {Dialog} from '@bhunadi/mobile/src/components/dialogs/Dialog';
import {ErrorBanner} from '@bhunadi/mobile/src/components/ErrorBanner';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {useAsyncAction} from '@bhunadi/mobile/src/hooks/useAsyncAction';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  children?: ReactNode;
  /** The dialog closes when this succeeds, and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
};

export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  children,
  onConfirm,
  onClose,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const confirmation = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  const isRunning = confirmation.status === 'running';

  // Closing would not cancel `onConfirm`, and would hide its failure.
  const closeUnlessRunning = (): void => {
    if (!isRunning) {
      onClose();
    }
  };

  return (
    <Dialog
      title={title}
      onClose={closeUnlessRunning}
      buttons={
        <>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isRunning}
            onPress={confirmation.run}
          />
          <Button
            variant="plain"
            label={cancelLabel ?? t('general.cancel')}
            isDisabled={isRunning}
            onPress={onClose}
          />
        </>
      }>
      <Text>{message}</Text>
      {children}
      <ErrorBanner errorCode={confirmation.errorCode} />
    </Dialog>
  );
};
