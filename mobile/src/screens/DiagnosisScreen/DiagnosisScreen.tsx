import {skipToken} from '@reduxjs/toolkit/query/react';
import type {ReactNode} from 'react';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';

import type {Language} from '@bhunadi/common/src/languages';
import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {ErrorBanner} from '@bhunadi/mobile/src/components/ErrorBanner';
import {NoticeStrip} from '@bhunadi/mobile/src/components/layout/NoticeStrip';
import {PlaceholderScreen} from '@bhunadi/mobile/src/components/layout/PlaceholderScreen';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {AnalysisProgress} from '@bhunadi/mobile/src/components/reading/AnalysisProgress';
import {DeleteReadingButton} from '@bhunadi/mobile/src/components/reading/DeleteReadingButton';
import {MeasurementCard} from '@bhunadi/mobile/src/components/reading/MeasurementCard';
import {ReadingHeader} from '@bhunadi/mobile/src/components/reading/ReadingHeader';
import {useAnalysisRequest} from '@bhunadi/mobile/src/hooks/useAnalysisRequest';
import {useGetDiagnosisQuery} from '@bhunadi/mobile/src/model/diagnosis/diagnosisApi';
import {useGetReadingQuery} from '@bhunadi/mobile/src/model/reading/readingApi';
import type {ScreenProps} from '@bhunadi/mobile/src/navigation/routes';
import {DiagnosisMenu} from '@bhunadi/mobile/src/screens/DiagnosisScreen/components/DiagnosisMenu';
import {DiagnosisVersionsCard} from '@bhunadi/mobile/src/screens/DiagnosisScreen/components/DiagnosisVersionsCard';
import {IrrigationCard} from '@bhunadi/mobile/src/screens/DiagnosisScreen/components/IrrigationCard';
import {NutrientCard} from '@bhunadi/mobile/src/screens/DiagnosisScreen/components/NutrientCard';
import {RiskSection} from '@bhunadi/mobile/src/screens/DiagnosisScreen/components/RiskSection';
import {SalinityCard} from '@bhunadi/mobile/src/screens/DiagnosisScreen/components/SalinityCard';
import {ShareButton} from '@bhunadi/mobile/src/screens/DiagnosisScreen/components/ShareButton';
import {SummaryCard} from '@bhunadi/mobile/src/screens/DiagnosisScreen/components/SummaryCard';
import {WeatherCard} from '@bhunadi/mobile/src/screens/DiagnosisScreen/components/WeatherCard';

export const DiagnosisScreen = ({
  route,
  navigation,
}: ScreenProps<'Diagnosis'>): ReactNode => {
  const {readingId, diagnosisId} = route.params;
  const {t} = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const analysisRequest = useAnalysisRequest(readingId);
  const readingQuery = useGetReadingQuery(readingId);
  const reading = readingQuery.data;
  const detailQuery = useGetDiagnosisQuery(
    diagnosisId ?? reading?.diagnosisId ?? skipToken,
  );
  const detail = detailQuery.data;

  if (!reading || !detail) {
    return (
      <PlaceholderScreen
        title={t('diagnosis.title')}
        query={reading ? detailQuery : readingQuery}
      />
    );
  }
  const {diagnosis, field} = detail;

  const showDiagnosis = (id: string | undefined): void => {
    navigation.setParams({diagnosisId: id});
    scrollRef.current?.scrollTo({y: 0, animated: false});
  };
  const showNewestDiagnosis = (): void => showDiagnosis(undefined);
  const rerunAnalysis = (language?: Language | null): void => {
    showNewestDiagnosis();
    void analysisRequest.run(language);
  };

  return (
    <Screen
      title={t('diagnosis.title')}
      titleActions={<DeleteReadingButton readingId={readingId} />}
      notice={
        <NoticeStrip
          tone="warning"
          icon="information"
          message={t('disclaimer.short')}
        />
      }
      footer={<ShareButton detail={detail} />}
      scrollRef={scrollRef}>
      <ReadingHeader reading={reading} field={field} />
      <AnalysisProgress
        reading={reading}
        onRetry={() => rerunAnalysis(reading.requestedLanguage)}
      />
      <ErrorBanner errorCode={analysisRequest.errorCode} />
      {diagnosisId !== undefined && diagnosisId !== reading.diagnosisId && (
        <Banner
          tone="info"
          icon="history"
          message={t('diagnosis.earlierNotice')}
          action={{
            label: t('diagnosis.showNewest'),
            onPress: showNewestDiagnosis,
          }}
        />
      )}
      <SummaryCard diagnosis={diagnosis} onRerun={rerunAnalysis} />
      <MeasurementCard reading={reading} field={field} />
      <WeatherCard diagnosis={diagnosis} field={field} />
      <IrrigationCard diagnosis={diagnosis} />
      <RiskSection diagnosis={diagnosis} />
      <NutrientCard diagnosis={diagnosis} />
      <SalinityCard diagnosis={diagnosis} />
      <DiagnosisVersionsCard diagnosis={diagnosis} onSelect={showDiagnosis} />
      <DiagnosisMenu detail={detail} onRerun={rerunAnalysis} />
    </Screen>
  );
};
