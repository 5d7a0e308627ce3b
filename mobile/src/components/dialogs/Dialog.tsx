import type {ReactNode} from 'react';
import {Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors, radii, spacing} from '@bhunadi/mobile/src/theme';

type Props = {
  title: string;
  children: ReactNode;
  buttons: ReactNode;
  onClose: () => void;
};

/** A native modal: it closes on back and, unlike Paper's Dialog, confines TalkBack to its content. */
export const Dialog = ({
  title,
  children,
  buttons,
  onClose,
}: Props): ReactNode => {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}>
      <View
        style={[
          styles.backdrop,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.dialog}>
          <ScrollView
            persistentScrollbar
            contentContainerStyle={styles.content}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={styles.buttons}>{buttons}</View>
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.backdrop,
  },
  dialog: {
    flexShrink: 1,
    margin: spacing.md,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  content: {padding: spacing.lg, paddingBottom: spacing.sm, gap: spacing.sm},
  buttons: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
  },
});
