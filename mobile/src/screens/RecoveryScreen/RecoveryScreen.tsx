import type {ReactNode} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';

import {Button} from '@bhunadi/mobile/src/components/Button';
import {EmptyState} from '@bhunadi/mobile/src/components/EmptyState';
import {BrandHeader} from '@bhunadi/mobile/src/components/layout/BrandHeader';
import {colors, spacing} from '@bhunadi/mobile/src/theme';

export const RecoveryScreen = ({
  resetErrorBoundary,
}: FallbackProps): ReactNode => {
  const {t} = useTranslation();
  return (
    <View style={styles.screen}>
      <BrandHeader />
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('recovery.title')}
          message={t('recovery.message')}
        />
        <Button
          icon="refresh"
          label={t('recovery.restart')}
          onPress={resetErrorBoundary}
        />
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {padding: spacing.md},
});
