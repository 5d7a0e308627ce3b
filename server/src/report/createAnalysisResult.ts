import type {AnalysisRequest} from '@bhunadi/common/src/api/analysisRequest';
import type {
  AnalysisResult,
  Climate,
  Weather,
} from '@bhunadi/common/src/api/analysisResult';
import {resolveCropId} from '@bhunadi/common/src/cropNames';
import {assessReading} from '@bhunadi/server/src/engine/assessReading';
import type {EngineInput} from '@bhunadi/server/src/engine/conditions';
import {MODEL_VERSION} from '@bhunadi/server/src/engine/modelVersion';
import {listFindings} from '@bhunadi/server/src/report/findings';
import {describeIrrigation} from '@bhunadi/server/src/report/irrigationText';
import {describeNutrient} from '@bhunadi/server/src/report/nutrientText';
import {
  createSummary,
  listRecommendedActions,
} from '@bhunadi/server/src/report/overviewText';
import {describeRisk} from '@bhunadi/server/src/report/riskText';
import {describeSalinity} from '@bhunadi/server/src/report/salinityText';
import {getRenderer} from '@bhunadi/server/src/report/sentences';

type AnalysisInput = {
  request: AnalysisRequest;
  weather: Weather | null;
  climate: Climate | null;
  createdAt: Date;
};

const createEngineInput = ({
  request: {reading, field},
  weather,
  climate,
  createdAt,
}: AnalysisInput): EngineInput => ({
  moisturePct: reading.moisturePct,
  ecDsM: reading.ecDsM,
  tempC: reading.tempC,
  capturedAt: new Date(reading.capturedAt),
  analysedAt: createdAt,
  cropId: resolveCropId(field.crop),
  soilType: field.soilType ?? null,
  stateId: field.stateId ?? null,
  soilTest: field.soilTest ?? null,
  weather,
  climate,
});

export const createAnalysisResult = (input: AnalysisInput): AnalysisResult => {
  const {request, weather, climate, createdAt} = input;
  const assessment = assessReading(createEngineInput(input));
  const {risks, nutrients, salinity, irrigation} = assessment;
  const findings = listFindings(assessment);
  const render = getRenderer(request.language);

  return {
    id: request.requestId,
    readingId: request.reading.id,
    language: request.language,
    createdAt: createdAt.toISOString(),
    modelVersion: MODEL_VERSION,
    summary: render(createSummary(assessment, findings)),
    recommendedActions: listRecommendedActions(assessment, findings).map(
      action => render([action]),
    ),
    weather,
    climate,
    irrigation: irrigation && {
      action: irrigation.action,
      depthMm: irrigation.depthMm,
      advice: render(describeIrrigation(irrigation, assessment)),
    },
    risks: risks.map(risk => ({
      disease: risk.disease,
      score: risk.score,
      level: risk.level,
      interpretation: render(describeRisk(risk, assessment)),
    })),
    nutrients: nutrients.map(row => ({
      nutrient: row.nutrient,
      status: row.status,
      dataSource: row.dataSource,
      advice: render(describeNutrient(row)),
    })),
    naClIndex: salinity.naClIndex,
    naClLevel: salinity.level,
    naClAdvice: render(describeSalinity(assessment)),
    eceDsM: salinity.eceDsM,
  };
};
