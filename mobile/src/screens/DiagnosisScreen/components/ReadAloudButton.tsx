import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {AnalysisResult} from '@bhunadi/common/src/api/analysisResult';
import {LANGUAGE_NAMES} from '@bhunadi/common/src/languages';
import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {Button} from '@bhunadi/mobile/src/components/Button';
import {useReadAloud} from '@bhunadi/mobile/src/screens/DiagnosisScreen/useReadAloud';

type Props = {diagnosis: AnalysisResult};

export const ReadAloudButton = ({diagnosis}: Props): ReactNode => {
  const {t} = useTranslation();
  const {language, summary, recommendedActions} = diagnosis;
  const {status, startReading, stopReading} = useReadAloud(
    [summary, ...recommendedActions, t('disclaimer.full', {lng: language})],
    language,
  );

  if (status === 'speaking') {
    return (
      <Button
        variant="secondary"
        icon="stop"
        label={t('diagnosis.stopReading')}
        onPress={stopReading}
      />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon="volume-high"
        label={t('diagnosis.readAloud')}
        onPress={startReading}
      />
      {status === 'voiceMissing' && (
        <Banner
          tone="warning"
          icon="volume-off"
          message={t('diagnosis.voiceMissing', {
            language: LANGUAGE_NAMES[language],
          })}
        />
      )}
    </>
  );
};
