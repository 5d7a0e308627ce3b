import type {SoilTest} from '@bhunadi/common/src/api/analysisRequest';
import type {Nutrient, NutrientStatus} from '@bhunadi/common/src/diagnosis';
import {SOIL_TEST_MAX_AGE_YEARS} from '@bhunadi/common/src/soilTest';
import {LAB_RATINGS} from '@bhunadi/server/src/engine/parameters/nutrients';

/** Returns null if soilTest has no value for the nutrient. */
export const rateLabValue = (
  nutrient: Nutrient,
  soilTest: SoilTest | null,
): NutrientStatus | null => {
  const rating = LAB_RATINGS[nutrient];
  const value = rating && soilTest?.[rating.parameter];
  if (!rating || typeof value !== 'number') {
    return null;
  }
  if (value < rating.min) {
    return rating.statusBelowMin;
  }
  return value > rating.max ? 'high' : 'adequate';
};

/** A test is current up to and including the anniversary of testDate that ends its maximum age. */
export const isSoilTestCurrent = (
  {testDate}: SoilTest,
  capturedAt: Date,
): boolean => {
  const expiresAt = new Date(testDate);
  expiresAt.setUTCFullYear(
    expiresAt.getUTCFullYear() + SOIL_TEST_MAX_AGE_YEARS,
  );
  expiresAt.setUTCDate(expiresAt.getUTCDate() + 1);
  return capturedAt.getTime() < expiresAt.getTime();
};
