import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {Icon, type IconName} from '@bhunadi/mobile/src/components/Icon';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {
  colors,
  radii,
  spacing,
  tones,
  TOUCH_TARGET_SIZE,
} from '@bhunadi/mobile/src/theme';

const BUTTON_COLORS = {
  primary: {background: colors.primary, foreground: colors.inverseText},
  secondary: {background: colors.primaryLight, foreground: colors.primaryDark},
  danger: {background: tones.danger.foreground, foreground: colors.inverseText},
  plain: {background: colors.surface, foreground: colors.primaryDark},
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
};

/** Replaces Paper's Button, which truncates its label to one line. */
export const Button = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
}: Props): ReactNode => {
  const {background, foreground} = isDisabled
    ? tones.neutral
    : BUTTON_COLORS[variant];

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      borderless
      style={[styles.button, {backgroundColor: background}]}>
      <View style={styles.content}>
        {isLoading && <ActivityIndicator color={foreground} />}
        {!isLoading && icon && (
          <Icon name={icon} size={22} color={foreground} />
        )}
        <Text variant="label" color={foreground} align="center">
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  button: {borderRadius: radii.md},
  content: {
    minHeight: TOUCH_TARGET_SIZE + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
