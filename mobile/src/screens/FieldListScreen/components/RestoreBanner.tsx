import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {ProgressBar} from '@bhunadi/mobile/src/components/ProgressBar';
import {resumeRestore} from '@bhunadi/mobile/src/model/restore/restoreActions';
import {useAppDispatch, useAppSelector} from '@bhunadi/mobile/src/store/hooks';

export const RestoreBanner = (): ReactNode => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {status, restoredCount, totalCount} = useAppSelector(
    state => state.restore,
  );

  if (status === 'idle') {
    return null;
  }
  if (status === 'interrupted') {
    return (
      <Banner
        tone="warning"
        icon="cloud-download-outline"
        message={t('restore.interrupted')}
        action={{
          label: t('general.retry'),
          onPress: () => dispatch(resumeRestore()),
        }}
      />
    );
  }
  const message = totalCount
    ? t('restore.progress', {restoredCount, totalCount})
    : t('restore.starting');
  return (
    <Banner tone="info" icon="cloud-download-outline" message={message}>
      <ProgressBar
        tone="info"
        label={message}
        fraction={totalCount ? restoredCount / totalCount : undefined}
      />
    </Banner>
  );
};
