import type {
  AnalysisResult,
  NutrientRow,
} from '@bhunadi/common/src/api/analysisResult';
import type {Disease, Nutrient} from '@bhunadi/common/src/diagnosis';

// The result schema guarantees exactly one row for each disease and nutrient, in any order.

export const getRiskScore = (
  {risks}: AnalysisResult,
  disease: Disease,
): number => {
  const [risk] = risks.filter(row => row.disease === disease);
  return risk.score;
};

export const getNutrientRow = (
  {nutrients}: AnalysisResult,
  nutrient: Nutrient,
): NutrientRow => {
  const [nutrientRow] = nutrients.filter(row => row.nutrient === nutrient);
  return nutrientRow;
};
