import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {LANGUAGE_NAMES, type Language} from '@bhunadi/common/src/languages';
import {Icon} from '@bhunadi/mobile/src/components/Icon';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {TextInLanguage} from '@bhunadi/mobile/src/components/TextInLanguage';
import {colors, radii, spacing} from '@bhunadi/mobile/src/theme';

type Props = {language: Language; isSelected: boolean; onPress: () => void};

export const LanguageTile = ({
  language,
  isSelected,
  onPress,
}: Props): ReactNode => (
  <TouchableRipple
    role="radio"
    aria-checked={isSelected}
    onPress={onPress}
    borderless
    style={[styles.tile, isSelected && styles.selectedTile]}>
    <Row justify="center">
      {isSelected && (
        <Icon name="check-circle" size={20} color={colors.primary} />
      )}
      <TextInLanguage
        language={language}
        variant="title"
        color={isSelected ? colors.primaryDark : colors.text}>
        {LANGUAGE_NAMES[language]}
      </TextInLanguage>
    </Row>
  </TouchableRipple>
);

const styles = StyleSheet.create({
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryLight,
  },
});
