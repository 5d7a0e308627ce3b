import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors, FIXED_TEXT_MAX_SCALE, spacing} from '@bhunadi/mobile/src/theme';

export const BrandHeader = (): ReactNode => {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Row style={[styles.header, {paddingTop: insets.top + spacing.md}]}>
      <Image
        source={require('@bhunadi/mobile/assets/splash-icon.png')}
        style={styles.logo}
      />
      <Column fill>
        <Text
          role="heading"
          variant="value"
          color={colors.inverseText}
          maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}>
          {t('app.name')}
        </Text>
        <Text
          color={colors.primaryLight}
          maxFontSizeMultiplier={FIXED_TEXT_MAX_SCALE}>
          {t('app.tagline')}
        </Text>
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  header: {padding: spacing.md, backgroundColor: colors.primaryDark},
  logo: {width: 80, height: 80},
});
