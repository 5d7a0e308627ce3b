import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii} from '@bhunadi/mobile/src/theme';

type Props = {children: ReactNode};

export const MenuCard = ({children}: Props): ReactNode => (
  <View style={styles.card}>{children}</View>
);

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
