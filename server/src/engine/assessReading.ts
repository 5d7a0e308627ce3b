import {SOIL_TYPES} from '@bhunadi/common/src/soilTypes';
import {
  deriveConditions,
  type Conditions,
  type EngineInput,
} from '@bhunadi/server/src/engine/conditions';
import {
  assessRisks,
  type RiskAssessment,
} from '@bhunadi/server/src/engine/diseaseRisk';
import {
  planIrrigation,
  type IrrigationPlan,
} from '@bhunadi/server/src/engine/irrigation';
import {
  assessNutrients,
  type NutrientAssessment,
} from '@bhunadi/server/src/engine/nutrients';
import {
  ASSUMED_SOIL_TYPE,
  READING_MAX_AGE_HOURS,
  WETTING_RAIN_MIN_MM,
} from '@bhunadi/server/src/engine/parameters/water';
import {
  assessSalinity,
  type SalinityAssessment,
} from '@bhunadi/server/src/engine/salinity';
import {HOUR_MS} from '@bhunadi/server/src/time';

export type Assessment = {
  conditions: Conditions;
  isSoilTypeAssumed: boolean;
  isReadingStale: boolean;
  /** The soil is wet without rain to explain it, so it may drain unaided. */
  isRecentWateringSuspected: boolean;
  irrigation: IrrigationPlan | null;
  risks: RiskAssessment[];
  salinity: SalinityAssessment;
  nutrients: NutrientAssessment[];
};

const isStale = ({capturedAt, analysedAt}: EngineInput): boolean =>
  analysedAt.getTime() - capturedAt.getTime() > READING_MAX_AGE_HOURS * HOUR_MS;

const isWetWithoutRain = ({waterStatus, rain7dMm}: Conditions): boolean =>
  (waterStatus === 'wet' || waterStatus === 'waterlogged') &&
  (rain7dMm ?? 0) < WETTING_RAIN_MIN_MM;

/** Interprets the reading for each other soil type that the field could have. */
const deriveAlternatives = (input: EngineInput): Conditions[] =>
  input.soilType
    ? []
    : SOIL_TYPES.filter(soilType => soilType !== ASSUMED_SOIL_TYPE).map(
        soilType => deriveConditions(input, soilType),
      );

export const assessReading = (input: EngineInput): Assessment => {
  const conditions = deriveConditions(
    input,
    input.soilType ?? ASSUMED_SOIL_TYPE,
  );
  const alternatives = deriveAlternatives(input);
  const isReadingStale = isStale(input);
  const irrigation = isReadingStale
    ? null
    : planIrrigation(conditions, alternatives);
  const irrigationAction = irrigation && irrigation.action;
  return {
    conditions,
    isSoilTypeAssumed: input.soilType === null,
    isReadingStale,
    isRecentWateringSuspected: !isReadingStale && isWetWithoutRain(conditions),
    irrigation,
    risks: assessRisks(conditions, alternatives, irrigationAction),
    salinity: assessSalinity(conditions, alternatives, irrigationAction),
    nutrients: assessNutrients(input, conditions, alternatives),
  };
};
