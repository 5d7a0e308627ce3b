import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {ProgressBar} from '@bhunadi/mobile/src/components/ProgressBar';
import type {Reading} from '@bhunadi/mobile/src/model/reading/Reading';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';

type Props = {reading: Reading; onRetry?: () => void};

/** Explains the state of a reading's unfinished analysis request, if it has one. */
export const AnalysisProgress = ({reading, onRetry}: Props): ReactNode => {
  const {t} = useTranslation();
  const isOffline = useAppSelector(state => state.analysisQueue.isOffline);
  // Such a request waits only for the one in flight, not for the network.
  const isNextInQueue =
    reading.status === 'pending' && !reading.errorMessage && !isOffline;
  const errorProps = reading.errorMessage && {
    title: t(`errors.${reading.errorMessage}`),
    action: onRetry && {label: t('general.retry'), onPress: onRetry},
  };

  switch (isNextInQueue ? 'sending' : reading.status) {
    case 'sending':
      return (
        <Banner
          tone="info"
          icon="cloud-upload-outline"
          message={t('reading.sendingMessage')}>
          <ProgressBar tone="info" label={t('reading.statuses.sending')} />
        </Banner>
      );
    case 'pending':
      return (
        <Banner
          tone="warning"
          icon="clock-outline"
          message={t('reading.pendingMessage')}
          {...errorProps}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={t('reading.failedMessage')}
          {...errorProps}
        />
      );
    case 'saved':
    case 'analysed':
      return null;
  }
};
