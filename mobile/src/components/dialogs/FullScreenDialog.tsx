import type {ReactNode} from 'react';
import {Modal, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {KeyboardInsetView} from '@bhunadi/mobile/src/components/layout/KeyboardInsetView';
import {TitleBar} from '@bhunadi/mobile/src/components/layout/TitleBar';
import {colors} from '@bhunadi/mobile/src/theme';

type Props = {title: string; children: ReactNode; onClose: () => void};

export const FullScreenDialog = ({
  title,
  children,
  onClose,
}: Props): ReactNode => {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <KeyboardInsetView bottomInset={insets.bottom} style={styles.dialog}>
        <TitleBar title={title} onBack={onClose} />
        {children}
      </KeyboardInsetView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  dialog: {flex: 1, backgroundColor: colors.surface},
});
