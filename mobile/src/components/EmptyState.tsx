import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from '@bhunadi/mobile/src/components/Icon';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors, spacing} from '@bhunadi/mobile/src/theme';

const CIRCLE_SIZE = 96;

type Props = {icon: IconName; title?: string; message: string};

export const EmptyState = ({icon, title, message}: Props): ReactNode => (
  <View style={styles.container}>
    <View style={styles.circle}>
      <Icon name={icon} size={CIRCLE_SIZE / 2} color={colors.primary} />
    </View>
    {title !== undefined && (
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
    )}
    <Text color={colors.secondaryText} align="center">
      {message}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  container: {
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.md,
    gap: spacing.sm,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    marginVertical: spacing.sm,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryLight,
  },
});
