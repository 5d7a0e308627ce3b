import type {ReactNode} from 'react';
import {StyleSheet, type AccessibilityProps} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {Icon, type IconName} from '@bhunadi/mobile/src/components/Icon';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {
  colors,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '@bhunadi/mobile/src/theme';

type Props = AccessibilityProps & {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
};

export const Chip = ({
  label,
  onPress,
  icon,
  isSelected = false,
  ...accessibilityProps
}: Props): ReactNode => {
  const color = isSelected ? colors.inverseText : colors.text;

  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      {...accessibilityProps}
      onPress={onPress}
      borderless
      style={[styles.chip, isSelected && styles.selectedChip]}>
      <Row>
        {icon && <Icon name={icon} size={20} color={color} />}
        <Text variant="smallLabel" color={color}>
          {label}
        </Text>
      </Row>
    </TouchableRipple>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm + spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: {borderColor: colors.primary, backgroundColor: colors.primary},
});
