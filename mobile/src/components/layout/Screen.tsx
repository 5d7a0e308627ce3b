import {useNavigation} from '@react-navigation/native';
import type {ReactNode, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {KeyboardInsetView} from '@bhunadi/mobile/src/components/layout/KeyboardInsetView';
import {NoticeStrip} from '@bhunadi/mobile/src/components/layout/NoticeStrip';
import {TitleBar} from '@bhunadi/mobile/src/components/layout/TitleBar';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';
import {colors, spacing} from '@bhunadi/mobile/src/theme';

type Props = {
  children: ReactNode;
  title?: string;
  titleActions?: ReactNode;
  /** Replaces the title bar. */
  header?: ReactNode;
  /** Fixed between the content and the footer. */
  notice?: ReactNode;
  /** Holds the primary action. It stays above the keyboard. */
  footer?: ReactNode;
  /** `children` is a list that does its own scrolling. */
  hasList?: boolean;
  /** A tab has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  scrollRef?: Ref<ScrollView>;
};

export const Screen = ({
  children,
  title = '',
  titleActions,
  header,
  notice,
  footer,
  hasList = false,
  isTab = false,
  scrollRef,
}: Props): ReactNode => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  // The network is monitored only while an account is signed in.
  const isOffline = useAppSelector(
    state => state.account.profile !== null && state.analysisQueue.isOffline,
  );

  return (
    <KeyboardInsetView
      bottomInset={isTab ? 0 : insets.bottom}
      style={[
        styles.screen,
        {paddingLeft: insets.left, paddingRight: insets.right},
      ]}>
      {header ?? (
        <TitleBar
          title={title}
          actions={titleActions}
          onBack={isTab ? undefined : navigation.goBack}
        />
      )}
      {isOffline && (
        <NoticeStrip
          tone="neutral"
          icon="cloud-off-outline"
          message={t('general.offline')}
        />
      )}
      <View style={styles.body}>
        {hasList ? (
          children
        ) : (
          // When the keyboard shrinks it, Android's ScrollView keeps the focused input visible.
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}>
            {children}
          </ScrollView>
        )}
      </View>
      {notice}
      {footer && (
        <View style={[styles.footer, isTab && styles.tabFooter]}>{footer}</View>
      )}
    </KeyboardInsetView>
  );
};

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.surface},
  body: {flex: 1, backgroundColor: colors.background},
  scrollContent: {padding: spacing.md, gap: spacing.md},
  tabFooter: {backgroundColor: colors.background},
  footer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
