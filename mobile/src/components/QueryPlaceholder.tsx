import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {EmptyState} from '@bhunadi/mobile/src/components/EmptyState';
import {ErrorBanner} from '@bhunadi/mobile/src/components/ErrorBanner';
import {getErrorCode} from '@bhunadi/mobile/src/services/AppError';
import {colors, spacing} from '@bhunadi/mobile/src/theme';

export type QueryState = {
  isSuccess: boolean;
  error?: unknown;
  refetch: () => unknown;
};

type Props = {query: QueryState; emptyState?: ReactNode};

/** Shown while a query has nothing to display: it is loading, has failed or found no record. */
export const QueryPlaceholder = ({query, emptyState}: Props): ReactNode => {
  const {t} = useTranslation();

  if (query.error) {
    return (
      <ErrorBanner
        errorCode={getErrorCode(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  if (query.isSuccess) {
    return (
      emptyState ?? (
        <EmptyState
          icon="delete-outline"
          message={t('general.recordDeleted')}
        />
      )
    );
  }
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      accessible
      // Unlike View, ActivityIndicator does not convert aria-label for Android.
      accessibilityLabel={t('general.loading')}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({
  spinner: {padding: spacing.lg},
});
