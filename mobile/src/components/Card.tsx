import type {ReactNode} from 'react';
import {StyleSheet, View, type AccessibilityProps} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors, radii, spacing} from '@bhunadi/mobile/src/theme';

type Props = AccessibilityProps & {
  children: ReactNode;
  title?: string;
  /** Shown beside `title`. */
  badge?: ReactNode;
  onPress?: () => void;
};

export const Card = ({
  children,
  title,
  badge,
  onPress,
  ...accessibilityProps
}: Props): ReactNode => {
  const content = (
    <View style={styles.content}>
      {title !== undefined && (
        <Row wrap justify="space-between">
          <Text role="heading" variant="heading" color={colors.primary}>
            {title}
          </Text>
          {badge}
        </Row>
      )}
      {children}
    </View>
  );

  return onPress ? (
    <TouchableRipple
      role="button"
      {...accessibilityProps}
      onPress={onPress}
      borderless
      style={styles.card}>
      {content}
    </TouchableRipple>
  ) : (
    <View {...accessibilityProps} style={styles.card}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: {padding: spacing.md, gap: spacing.sm},
});
