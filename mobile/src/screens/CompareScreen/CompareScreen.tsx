import {skipToken} from '@reduxjs/toolkit/query/react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {EmptyState} from '@bhunadi/mobile/src/components/EmptyState';
import {PlaceholderScreen} from '@bhunadi/mobile/src/components/layout/PlaceholderScreen';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {
  findComparisonId,
  orderDiagnoses,
} from '@bhunadi/mobile/src/model/diagnosis/compareDiagnoses';
import {
  useGetDiagnosisQuery,
  useListFieldDiagnosesInfiniteQuery,
} from '@bhunadi/mobile/src/model/diagnosis/diagnosisApi';
import type {ScreenProps} from '@bhunadi/mobile/src/navigation/routes';
import {ColumnPair} from '@bhunadi/mobile/src/screens/CompareScreen/components/ColumnPair';
import {DiagnosisSelector} from '@bhunadi/mobile/src/screens/CompareScreen/components/DiagnosisSelector';
import {MeasurementComparison} from '@bhunadi/mobile/src/screens/CompareScreen/components/MeasurementComparison';
import {NutrientComparison} from '@bhunadi/mobile/src/screens/CompareScreen/components/NutrientComparison';
import {RiskComparison} from '@bhunadi/mobile/src/screens/CompareScreen/components/RiskComparison';

export const CompareScreen = ({route}: ScreenProps<'Compare'>): ReactNode => {
  const {t} = useTranslation();
  const title = t('compare.title');
  const [chosenIds, setChosenIds] = useState([route.params.diagnosisId]);
  const listQuery = useListFieldDiagnosesInfiniteQuery(route.params.fieldId);
  const summaries = listQuery.data?.pages.flatMap(page => page.items) ?? [];
  const firstId = chosenIds[0] ?? summaries[0]?.id;
  const secondId = chosenIds[1] ?? findComparisonId(summaries, firstId);
  const firstQuery = useGetDiagnosisQuery(firstId ?? skipToken);
  const secondQuery = useGetDiagnosisQuery(secondId ?? skipToken);

  if (secondId === undefined) {
    return (
      <PlaceholderScreen
        title={title}
        query={listQuery}
        emptyState={
          <EmptyState
            icon="compare-horizontal"
            title={t('compare.needsTwo')}
            message={t('compare.needsTwoHint')}
          />
        }
      />
    );
  }
  if (!firstQuery.data || !secondQuery.data) {
    return (
      <PlaceholderScreen
        title={title}
        query={firstQuery.data ? secondQuery : firstQuery}
      />
    );
  }
  const pair = orderDiagnoses(firstQuery.data, secondQuery.data);
  const {earlier, later} = pair;

  return (
    <Screen title={title}>
      <ColumnPair
        earlier={
          <DiagnosisSelector
            label={t('compare.earlier')}
            detail={earlier}
            onSelect={id => setChosenIds([id, later.diagnosis.id])}
          />
        }
        later={
          <DiagnosisSelector
            label={t('compare.later')}
            detail={later}
            onSelect={id => setChosenIds([earlier.diagnosis.id, id])}
          />
        }
      />
      {earlier.diagnosis.modelVersion !== later.diagnosis.modelVersion && (
        <Banner tone="info" message={t('compare.modelChanged')} />
      )}
      <MeasurementComparison {...pair} />
      <RiskComparison {...pair} />
      <NutrientComparison {...pair} />
    </Screen>
  );
};
