import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@bhunadi/mobile/src/components/Button';
import {ErrorBanner} from '@bhunadi/mobile/src/components/ErrorBanner';
import {useAsyncAction} from '@bhunadi/mobile/src/hooks/useAsyncAction';
import {useServices} from '@bhunadi/mobile/src/hooks/useServices';
import type {DiagnosisDetail} from '@bhunadi/mobile/src/model/diagnosis/Diagnosis';
import {formatSharedSummary} from '@bhunadi/mobile/src/model/diagnosis/sharedSummary';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';

type Props = {detail: DiagnosisDetail};

export const ShareButton = ({detail}: Props): ReactNode => {
  const {t} = useTranslation();
  const {shareSheet} = useServices();
  const senderName = useAppSelector(
    state => state.account.profile?.displayName ?? '',
  );
  const sharing = useAsyncAction(() =>
    shareSheet.shareText(formatSharedSummary(detail, senderName)),
  );

  return (
    <>
      <ErrorBanner errorCode={sharing.errorCode} />
      <Button
        icon="share-variant"
        label={t('diagnosis.share')}
        onPress={sharing.run}
      />
    </>
  );
};
