import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@bhunadi/mobile/src/components/Button';
import {Icon, type IconName} from '@bhunadi/mobile/src/components/Icon';
import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {LIVE_REGION_PROPS} from '@bhunadi/mobile/src/components/liveRegion';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {radii, spacing, tones, type Tone} from '@bhunadi/mobile/src/theme';

type Props = {
  tone: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: {label: string; onPress: () => void};
  children?: ReactNode;
};

export const Banner = ({
  tone,
  icon = 'information',
  title,
  message,
  action,
  children,
}: Props): ReactNode => {
  const {foreground, background} = tones[tone];

  return (
    <View
      {...LIVE_REGION_PROPS}
      style={[styles.banner, {backgroundColor: background}]}>
      <Row align="flex-start">
        <Icon name={icon} color={foreground} />
        <Column fill>
          {title !== undefined && (
            <Text variant="label" color={foreground}>
              {title}
            </Text>
          )}
          {message !== undefined && <Text color={foreground}>{message}</Text>}
        </Column>
      </Row>
      {children}
      {action && <Button variant="plain" {...action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {padding: spacing.md, gap: spacing.sm, borderRadius: radii.md},
});
