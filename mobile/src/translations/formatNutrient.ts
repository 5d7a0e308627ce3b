import type {TFunction} from 'i18next';

import type {Nutrient} from '@bhunadi/common/src/diagnosis';

/** Includes the symbol, which is what fertiliser bags print. */
export const formatNutrient = (nutrient: Nutrient, t: TFunction): string =>
  `${t(`nutrients.names.${nutrient}`)} (${nutrient})`;
