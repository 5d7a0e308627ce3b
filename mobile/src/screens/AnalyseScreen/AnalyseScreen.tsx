import {skipToken} from '@reduxjs/toolkit/query/react';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ReadingStatusBadge} from '@bhunadi/mobile/src/components/badges/ReadingStatusBadge';
import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {Button} from '@bhunadi/mobile/src/components/Button';
import {ErrorBanner} from '@bhunadi/mobile/src/components/ErrorBanner';
import {PlaceholderScreen} from '@bhunadi/mobile/src/components/layout/PlaceholderScreen';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {AnalysisProgress} from '@bhunadi/mobile/src/components/reading/AnalysisProgress';
import {DeleteReadingButton} from '@bhunadi/mobile/src/components/reading/DeleteReadingButton';
import {MeasurementCard} from '@bhunadi/mobile/src/components/reading/MeasurementCard';
import {ReadingHeader} from '@bhunadi/mobile/src/components/reading/ReadingHeader';
import {useAnalysisRequest} from '@bhunadi/mobile/src/hooks/useAnalysisRequest';
import {useGetFieldQuery} from '@bhunadi/mobile/src/model/field/fieldApi';
import {useGetReadingQuery} from '@bhunadi/mobile/src/model/reading/readingApi';
import type {ScreenProps} from '@bhunadi/mobile/src/navigation/routes';

export const AnalyseScreen = ({
  route,
  navigation,
}: ScreenProps<'Analyse'>): ReactNode => {
  const {readingId} = route.params;
  const {t} = useTranslation();
  const analysisRequest = useAnalysisRequest(readingId);
  const readingQuery = useGetReadingQuery(readingId);
  const reading = readingQuery.data;
  const fieldQuery = useGetFieldQuery(reading?.fieldId ?? skipToken);
  const field = fieldQuery.data;
  const hasDiagnosis = Boolean(reading?.diagnosisId);

  useEffect(() => {
    if (hasDiagnosis) {
      navigation.replace('Diagnosis', {readingId});
    }
  }, [hasDiagnosis, navigation, readingId]);

  if (!reading || !field) {
    return (
      <PlaceholderScreen
        title={t('reading.title')}
        query={reading ? fieldQuery : readingQuery}
      />
    );
  }
  return (
    <Screen
      title={t('reading.title')}
      titleActions={<DeleteReadingButton readingId={readingId} />}
      footer={
        <>
          <Button
            variant="secondary"
            icon="plus"
            label={t('reading.takeAnother')}
            onPress={() =>
              navigation.replace('DeviceConnect', {fieldId: field.id})
            }
          />
          <Button
            icon="magnify"
            label={t(
              reading.errorMessage ? 'general.retry' : 'reading.analyse',
            )}
            isLoading={reading.status === 'sending'}
            isDisabled={reading.status === 'pending' && !reading.errorMessage}
            onPress={() => analysisRequest.run(reading.requestedLanguage)}
          />
        </>
      }>
      <ReadingHeader reading={reading} field={field} />
      {reading.status === 'saved' && (
        <Banner
          tone="success"
          icon="check-circle"
          message={t('reading.savedMessage')}
        />
      )}
      <AnalysisProgress reading={reading} />
      <ErrorBanner errorCode={analysisRequest.errorCode} />
      <MeasurementCard
        reading={reading}
        field={field}
        badge={<ReadingStatusBadge status={reading.status} />}
      />
    </Screen>
  );
};
