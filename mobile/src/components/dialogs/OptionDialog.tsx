import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@bhunadi/mobile/src/components/Button';
import {Dialog} from '@bhunadi/mobile/src/components/dialogs/Dialog';
import {
  OptionList,
  type OptionListProps,
} from '@bhunadi/mobile/src/components/inputs/OptionList';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors} from '@bhunadi/mobile/src/theme';

type Props<Value> = OptionListProps<Value> & {
  title: string;
  message?: string;
  onClose: () => void;
};

export const OptionDialog = <Value,>({
  title,
  message,
  onSelect,
  onClose,
  ...listProps
}: Props<Value>): ReactNode => {
  const {t} = useTranslation();

  const selectAndClose = (value: Value): void => {
    onClose();
    onSelect(value);
  };

  return (
    <Dialog
      title={title}
      onClose={onClose}
      buttons={
        <Button variant="plain" label={t('general.cancel')} onPress={onClose} />
      }>
      {message !== undefined && (
        <Text color={colors.secondaryText}>{message}</Text>
      )}
      <OptionList {...listProps} onSelect={selectAndClose} />
    </Dialog>
  );
};
