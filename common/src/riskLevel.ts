export const RISK_LEVELS = ['low', 'moderate', 'high'] as const;
export type RiskLevel = (typeof RISK_LEVELS)[number];

export const MAX_LOW_SCORE = 33;
export const MAX_MODERATE_SCORE = 66;
export const MAX_SCORE = 100;

export const getRiskLevel = (score: number): RiskLevel => {
  if (score <= MAX_LOW_SCORE) {
    return 'low';
  }
  return score <= MAX_MODERATE_SCORE ? 'moderate' : 'high';
};
