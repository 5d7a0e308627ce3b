import type {Nutrient} from '@bhunadi/common/src/diagnosis';
import type {StateId} from '@bhunadi/common/src/states';

/** Percent of Soil Health Card samples (2023-25) rated low or deficient. The card omits Ca, Mg and Mo. */
type LowSamplePcts = Partial<Record<Nutrient, number>>;

/** An estimate starts at low where at least this share of samples is low. */
export const REGIONAL_SHORTAGE_MIN_PCT = 50;

export const INDIA_LOW_SAMPLE_PCTS: LowSamplePcts = {
  N: 64,
  P: 14,
  K: 14,
  S: 25,
  Zn: 35,
  Fe: 24,
  Mn: 13,
  Cu: 5,
  B: 44,
};

/** States with at least 100,000 samples. */
// prettier-ignore
export const STATE_LOW_SAMPLE_PCTS: Partial<Record<StateId, LowSamplePcts>> = {
  andhraPradesh: {N: 73, P: 16, K: 10, S: 15, Zn: 38, Fe: 30, Mn: 12, Cu: 6, B: 26},
  arunachalPradesh: {N: 12, P: 11, K: 20, S: 23, Zn: 9, Fe: 12, Mn: 17, Cu: 5, B: 23},
  assam: {N: 1, P: 10, K: 37, S: 6, Zn: 21, Fe: 1, Mn: 15, Cu: 5, B: 86},
  bihar: {N: 62, P: 3, K: 6, S: 22, Zn: 23, Fe: 7, Mn: 5, Cu: 2, B: 38},
  chhattisgarh: {N: 77, P: 24, K: 4, S: 37, Zn: 49, Fe: 10, Mn: 2, Cu: 3, B: 22},
  gujarat: {N: 81, P: 8, K: 5, S: 25, Zn: 39, Fe: 32, Mn: 8, Cu: 7, B: 52},
  haryana: {N: 91, P: 16, K: 25, S: 7, Zn: 23, Fe: 31, Mn: 23, Cu: 8, B: 67},
  jammuAndKashmir: {N: 25, P: 4, K: 7, S: 16, Zn: 24, Fe: 36, Mn: 21, Cu: 7, B: 22},
  jharkhand: {N: 48, P: 11, K: 15, S: 19, Zn: 17, Fe: 3, Mn: 5, Cu: 2, B: 34},
  karnataka: {N: 62, P: 7, K: 13, S: 31, Zn: 57, Fe: 52, Mn: 14, Cu: 5, B: 55},
  kerala: {N: 99, P: 10, K: 29, S: 48, Zn: 6, Fe: 2, Mn: 4, Cu: 1, B: 47},
  madhyaPradesh: {N: 69, P: 10, K: 4, S: 19, Zn: 45, Fe: 22, Mn: 8, Cu: 7, B: 26},
  maharashtra: {N: 86, P: 22, K: 4, S: 55, Zn: 52, Fe: 59, Mn: 12, Cu: 4, B: 44},
  nagaland: {N: 31, P: 31, K: 25, S: 43, Zn: 18, Fe: 26, Mn: 26, Cu: 11, B: 11},
  odisha: {N: 69, P: 26, K: 17, S: 36, Zn: 43, Fe: 13, Mn: 13, Cu: 11, B: 58},
  punjab: {N: 91, P: 33, K: 64, S: 14, Zn: 10, Fe: 18, Mn: 50, Cu: 1, B: 82},
  rajasthan: {N: 99, P: 4, K: 3, S: 7, Zn: 56, Fe: 50, Mn: 6, Cu: 3, B: 13},
  tamilNadu: {N: 99, P: 21, K: 11, S: 35, Zn: 42, Fe: 39, Mn: 28, Cu: 3, B: 45},
  telangana: {N: 80, P: 3, K: 14, S: 18, Zn: 44, Fe: 49, Mn: 25, Cu: 17, B: 36},
  uttarPradesh: {N: 98, P: 22, K: 10, S: 34, Zn: 33, Fe: 25, Mn: 10, Cu: 4, B: 32},
  uttarakhand: {N: 92, P: 17, K: 21, S: 22, Zn: 13, Fe: 12, Mn: 14, Cu: 4, B: 22},
  westBengal: {N: 38, P: 7, K: 14, S: 37, Zn: 24, Fe: 1, Mn: 11, Cu: 2, B: 60},
};
