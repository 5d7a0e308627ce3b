import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Text} from '@bhunadi/mobile/src/components/Text';
import {spacing} from '@bhunadi/mobile/src/theme';

type Props = {children: string};

export const SectionHeading = ({children}: Props): ReactNode => (
  <Text role="heading" variant="heading" style={styles.heading}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  heading: {marginTop: spacing.sm},
});
