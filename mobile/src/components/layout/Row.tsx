import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {spacing} from '@bhunadi/mobile/src/theme';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  align?: 'center' | 'flex-start' | 'stretch';
  justify?: 'flex-start' | 'center' | 'space-between';
  wrap?: boolean;
};

export const Row = ({
  gap = 'sm',
  align = 'center',
  justify = 'flex-start',
  wrap = false,
  style,
  ...props
}: Props): ReactNode => (
  <View
    style={[
      styles.row,
      {
        gap: spacing[gap],
        alignItems: align,
        justifyContent: justify,
        flexWrap: wrap ? 'wrap' : 'nowrap',
      },
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', maxWidth: '100%'},
});
