import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {TitleBarButton} from '@bhunadi/mobile/src/components/layout/TitleBarButton';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors, spacing, TOUCH_TARGET_SIZE} from '@bhunadi/mobile/src/theme';

type Props = {title: string; onBack?: () => void; actions?: ReactNode};

export const TitleBar = ({title, onBack, actions}: Props): ReactNode => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.background, {paddingTop: insets.top}]}>
      <View style={styles.content}>
        {onBack && (
          <TitleBarButton
            icon="arrow-left"
            label={t('general.back')}
            onPress={onBack}
          />
        )}
        <Text
          role="heading"
          variant="title"
          color={colors.inverseText}
          style={[styles.title, !onBack && styles.rootTitle]}>
          {title}
        </Text>
        {actions}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  background: {backgroundColor: colors.primaryDark},
  content: {
    minHeight: TOUCH_TARGET_SIZE + spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  title: {flex: 1, paddingHorizontal: spacing.xs},
  rootTitle: {marginLeft: spacing.sm},
});
