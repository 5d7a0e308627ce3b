import {useFormikContext} from 'formik';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {DiscardGuard} from '@bhunadi/mobile/src/components/dialogs/DiscardGuard';
import {selectHasSamples} from '@bhunadi/mobile/src/model/sensor/sampleSelectors';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';

type Props = {isCaptured: boolean};

export const CaptureDiscardGuard = ({isCaptured}: Props): ReactNode => {
  const {t} = useTranslation();
  const {dirty: hasNote} = useFormikContext();
  const hasSamples = useAppSelector(selectHasSamples);

  return (
    <DiscardGuard
      hasUnsavedData={(hasSamples || hasNote) && !isCaptured}
      message={t('discard.captureMessage')}
    />
  );
};
