import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton as PaperIconButton} from 'react-native-paper';

import type {IconName} from '@bhunadi/mobile/src/components/Icon';
import {colors, TOUCH_TARGET_SIZE} from '@bhunadi/mobile/src/theme';

type Props = {icon: IconName; label: string; onPress: () => void};

export const TitleBarButton = ({icon, label, onPress}: Props): ReactNode => (
  <PaperIconButton
    icon={icon}
    iconColor={colors.inverseText}
    accessibilityLabel={label}
    onPress={onPress}
    style={styles.button}
  />
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    margin: 0,
  },
});
