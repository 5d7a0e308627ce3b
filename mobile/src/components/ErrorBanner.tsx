import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@bhunadi/mobile/src/components/Banner';
import type {ErrorCode} from '@bhunadi/mobile/src/services/AppError';

type Props = {errorCode: ErrorCode | null; onRetry?: () => void};

export const ErrorBanner = ({errorCode, onRetry}: Props): ReactNode => {
  const {t} = useTranslation();
  return (
    errorCode && (
      <Banner
        tone="danger"
        icon="alert-circle"
        message={t(`errors.${errorCode}`)}
        action={onRetry && {label: t('general.retry'), onPress: onRetry}}
      />
    )
  );
};
