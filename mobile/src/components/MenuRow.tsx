import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {Icon, type IconName} from '@bhunadi/mobile/src/components/Icon';
import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors, spacing, tones} from '@bhunadi/mobile/src/theme';

type Props = {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  onPress?: () => void;
};

export const MenuRow = ({
  icon,
  label,
  description,
  isDestructive = false,
  onPress,
}: Props): ReactNode => {
  const content = (
    <Row gap="md" style={styles.item}>
      <Icon
        name={icon}
        color={isDestructive ? tones.danger.foreground : colors.primary}
      />
      <Column fill>
        <Text
          variant="label"
          color={isDestructive ? tones.danger.foreground : colors.text}>
          {label}
        </Text>
        {description !== undefined && (
          <Text color={colors.secondaryText}>{description}</Text>
        )}
      </Column>
      {onPress && <Icon name="chevron-right" />}
    </Row>
  );

  return onPress ? (
    <TouchableRipple role="button" onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  ) : (
    content
  );
};

const styles = StyleSheet.create({
  item: {padding: spacing.md, paddingRight: spacing.sm},
});
