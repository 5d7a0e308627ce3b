import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import type {Language} from '@bhunadi/common/src/languages';
import {Icon} from '@bhunadi/mobile/src/components/Icon';
import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {TextInLanguage} from '@bhunadi/mobile/src/components/TextInLanguage';
import {colors, spacing, TOUCH_TARGET_SIZE} from '@bhunadi/mobile/src/theme';

type OptionText = {
  label: string;
  description?: string;
  labelLanguage?: Language;
};

export type Option<Value> = OptionText & {value: Value};

type Props = OptionText & {isSelected: boolean; onPress: () => void};

export const OptionRow = ({
  label,
  description,
  labelLanguage,
  isSelected,
  onPress,
}: Props): ReactNode => (
  <TouchableRipple role="radio" aria-checked={isSelected} onPress={onPress}>
    <Row gap="md" style={styles.row}>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        color={isSelected ? colors.primary : colors.outline}
      />
      <Column fill>
        {labelLanguage ? (
          <TextInLanguage variant="label" language={labelLanguage}>
            {label}
          </TextInLanguage>
        ) : (
          <Text variant="label">{label}</Text>
        )}
        {description !== undefined && (
          <Text color={colors.secondaryText}>{description}</Text>
        )}
      </Column>
    </Row>
  </TouchableRipple>
);

const styles = StyleSheet.create({
  row: {minHeight: TOUCH_TARGET_SIZE, paddingVertical: spacing.sm},
});
