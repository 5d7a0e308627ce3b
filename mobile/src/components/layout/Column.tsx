import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {spacing} from '@bhunadi/mobile/src/theme';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  /** Takes the free space of the parent. */
  fill?: boolean;
};

export const Column = ({
  gap,
  fill = false,
  style,
  ...props
}: Props): ReactNode => (
  <View
    style={[gap && {gap: spacing[gap]}, fill && styles.fill, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  fill: {flex: 1},
});
