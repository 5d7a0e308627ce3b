import {useFormikContext} from 'formik';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@bhunadi/mobile/src/components/Button';
import {ConfirmDialog} from '@bhunadi/mobile/src/components/dialogs/ConfirmDialog';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {
  selectCanCapture,
  selectCaptureWarning,
  selectSampleCount,
} from '@bhunadi/mobile/src/model/sensor/sampleSelectors';
import {CAPTURE_SAMPLE_COUNT} from '@bhunadi/mobile/src/model/sensor/sampleSlice';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';
import {colors} from '@bhunadi/mobile/src/theme';

export const CaptureButton = (): ReactNode => {
  const {t} = useTranslation();
  const {isSubmitting, submitForm} = useFormikContext();
  const canCapture = useAppSelector(selectCanCapture);
  const sampleCount = useAppSelector(selectSampleCount);
  const warning = useAppSelector(selectCaptureWarning);
  const [shownWarning, setShownWarning] = useState<typeof warning>(null);

  // The open dialog follows the samples, because those are what "Capture anyway" stores.
  const nextWarning = canCapture ? (warning ?? shownWarning) : null;
  if (shownWarning !== null && shownWarning !== nextWarning) {
    setShownWarning(nextWarning);
  }

  return (
    <>
      {!canCapture && (
        <Text color={colors.secondaryText} align="center">
          {t('capture.sampleProgress', {
            sampleCount,
            requiredCount: CAPTURE_SAMPLE_COUNT,
          })}
        </Text>
      )}
      <Button
        icon="check"
        label={t('capture.submit')}
        isDisabled={!canCapture}
        isLoading={isSubmitting}
        onPress={warning ? () => setShownWarning(warning) : submitForm}
      />
      {shownWarning && (
        <ConfirmDialog
          title={t(`capture.warningTitles.${shownWarning}`)}
          message={t(`capture.warningMessages.${shownWarning}`)}
          confirmLabel={t('capture.confirm')}
          onConfirm={submitForm}
          onClose={() => setShownWarning(null)}
        />
      )}
    </>
  );
};
