import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {ProgressBar as PaperProgressBar} from 'react-native-paper';

import {colors, tones, type Tone} from '@bhunadi/mobile/src/theme';

const BAR_HEIGHT = 10;

type Props = {
  tone: Tone;
  label: string;
  /** From 0 to 1. Without it the bar is indeterminate. */
  fraction?: number;
};

export const ProgressBar = ({tone, label, fraction}: Props): ReactNode => (
  <View style={styles.container}>
    <PaperProgressBar
      aria-label={label}
      indeterminate={fraction === undefined}
      progress={fraction}
      color={tones[tone].fill}
      style={styles.track}
    />
  </View>
);

const styles = StyleSheet.create({
  container: {height: BAR_HEIGHT},
  track: {
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.border,
  },
});
