import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {Icon, type IconName} from '@bhunadi/mobile/src/components/Icon';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {radii, spacing, tones, type Tone} from '@bhunadi/mobile/src/theme';

export type BadgeAppearance = {tone: Tone; icon: IconName};

type Props = BadgeAppearance & {label: string};

export const Badge = ({tone, icon, label}: Props): ReactNode => (
  <Row
    gap="xs"
    style={[styles.badge, {backgroundColor: tones[tone].background}]}>
    <Icon name={icon} size={18} color={tones[tone].foreground} />
    <Text variant="smallLabel" color={tones[tone].foreground}>
      {label}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
});
