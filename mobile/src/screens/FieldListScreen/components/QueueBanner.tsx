import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {ErrorBanner} from '@bhunadi/mobile/src/components/ErrorBanner';
import {useAsyncAction} from '@bhunadi/mobile/src/hooks/useAsyncAction';
import {retryAllAnalyses} from '@bhunadi/mobile/src/model/analysisQueue/queueActions';
import {useGetQueueCountsQuery} from '@bhunadi/mobile/src/model/reading/readingApi';
import {useAppDispatch} from '@bhunadi/mobile/src/store/hooks';

export const QueueBanner = (): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const retry = useAsyncAction(() => dispatch(retryAllAnalyses()));
  const {waitingCount = 0, failedCount = 0} =
    useGetQueueCountsQuery().data ?? {};
  const sentences = [
    failedCount > 0 && t('queue.failed', {count: failedCount}),
    waitingCount > 0 && t('queue.waiting', {count: waitingCount}),
  ].filter(Boolean);

  return (
    sentences.length > 0 && (
      <Banner
        tone={failedCount > 0 ? 'danger' : 'warning'}
        icon={failedCount > 0 ? 'alert-circle' : 'clock-outline'}
        message={sentences.join('\n')}
        action={{label: t('queue.retryAll'), onPress: retry.run}}>
        <ErrorBanner errorCode={retry.errorCode} />
      </Banner>
    )
  );
};
