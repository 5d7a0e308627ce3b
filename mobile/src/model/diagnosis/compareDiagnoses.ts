import type {
  AnalysisResult,
  NutrientRow,
} from '@bhunadi/common/src/api/analysisResult';
import {NUTRIENTS} from '@bhunadi/common/src/diagnosis';
import type {
  DiagnosisDetail,
  DiagnosisSummary,
} from '@bhunadi/mobile/src/model/diagnosis/Diagnosis';
import {getNutrientRow} from '@bhunadi/mobile/src/model/diagnosis/diagnosisRows';

export type DiagnosisPair = {earlier: DiagnosisDetail; later: DiagnosisDetail};

/** Orders by capture time, and two diagnoses of one reading by analysis time. */
export const orderDiagnoses = (
  first: DiagnosisDetail,
  second: DiagnosisDetail,
): DiagnosisPair => {
  const differenceMs =
    Date.parse(second.reading.capturedAt) -
      Date.parse(first.reading.capturedAt) ||
    Date.parse(second.diagnosis.createdAt) -
      Date.parse(first.diagnosis.createdAt);
  return differenceMs >= 0
    ? {earlier: first, later: second}
    : {earlier: second, later: first};
};

/**
 * Chooses what to compare `diagnosisId` with: the previous reading's newest diagnosis,
 * or else any other one. `summaries` is ordered newest first.
 */
export const findComparisonId = (
  summaries: DiagnosisSummary[],
  diagnosisId: string | undefined,
): string | undefined => {
  const index = summaries.findIndex(({id}) => id === diagnosisId);
  const previous = summaries
    .slice(index + 1)
    .find(({readingId}) => readingId !== summaries[index]?.readingId);
  return (previous ?? summaries.find(({id}) => id !== diagnosisId))?.id;
};

export const listNutrientChanges = (
  earlier: AnalysisResult,
  later: AnalysisResult,
): {earlierRow: NutrientRow; laterRow: NutrientRow}[] =>
  NUTRIENTS.map(nutrient => ({
    earlierRow: getNutrientRow(earlier, nutrient),
    laterRow: getNutrientRow(later, nutrient),
  })).filter(({earlierRow, laterRow}) => earlierRow.status !== laterRow.status);
