import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Icon, type IconName} from '@bhunadi/mobile/src/components/Icon';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {LIVE_REGION_PROPS} from '@bhunadi/mobile/src/components/liveRegion';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {
  FIXED_TEXT_MAX_SCALE,
  spacing,
  tones,
  type Tone,
} from '@bhunadi/mobile/src/theme';

type Props = {tone: Tone; icon: IconName; message: string};

/** A full-width notice outside the scrolling content. */
export const NoticeStrip = ({tone, icon, message}: Props): ReactNode => (
  <Row
    {...LIVE_REGION_PROPS}
    style={[styles.strip, {backgroundColor: tones[tone].background}]}>
    <Icon name={icon} size={20} color={tones[tone].foreground} />
    <Text
      variant="caption"
      color={tones[tone].foreground}
      maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}>
      {message}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  strip: {paddingHorizontal: spacing.md, paddingVertical: spacing.sm},
});
