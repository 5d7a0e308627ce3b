import type {TFunction} from 'i18next';
import * as yup from 'yup';

import type {SoilTest} from '@bhunadi/common/src/api/analysisRequest';
import {isInRange} from '@bhunadi/common/src/limits';
import {roundToDecimals} from '@bhunadi/common/src/rounding';
import {
  SOIL_TEST_PARAMETERS,
  SOIL_TEST_RANGES,
  type SoilTestParameter,
} from '@bhunadi/common/src/soilTest';
import {
  createTypedNumberSchema,
  type TypedNumberSchema,
} from '@bhunadi/mobile/src/schemas/inputSchemas';
import {formatTypedNumber} from '@bhunadi/mobile/src/schemas/typedNumber';

/** The mass of P2O5 and of K2O per unit mass of the element. */
const OXIDE_MASS_RATIOS: Partial<Record<SoilTestParameter, number>> = {
  phosphorusKgHa: 2.29,
  potassiumKgHa: 1.2,
};

type OxideFlags = Partial<Record<SoilTestParameter, boolean>>;

/** The values as printed on the card, where P and K can be oxides. */
type SoilCard = Record<SoilTestParameter, number | null> & {
  testDate: string;
  isOxide: OxideFlags;
};

type SoilCardFormValues = Record<SoilTestParameter, string> & {
  testDate: string | null;
  isOxide: OxideFlags;
};

const mapParameters = <Value>(
  getValue: (parameter: SoilTestParameter) => Value,
): Record<SoilTestParameter, Value> =>
  Object.fromEntries(
    SOIL_TEST_PARAMETERS.map(parameter => [parameter, getValue(parameter)]),
  ) as Record<SoilTestParameter, Value>;

const getMassRatio = (parameter: SoilTestParameter, card: SoilCard): number =>
  (card.isOxide[parameter] && OXIDE_MASS_RATIOS[parameter]) || 1;

const createParameterSchema = (
  parameter: SoilTestParameter,
  t: TFunction,
): TypedNumberSchema =>
  createTypedNumberSchema(t).test(
    'plausible',
    (value, {parent, createError}) => {
      const {min, max} = SOIL_TEST_RANGES[parameter];
      const range = {
        min,
        max: Math.round(max * getMassRatio(parameter, parent)),
      };
      return (
        value === null ||
        isInRange(value, range) ||
        createError({message: t('soilTest.implausible', range)})
      );
    },
  );

export const createSoilCardSchema = (t: TFunction): yup.Schema<SoilCard> =>
  yup
    .object({
      testDate: yup.string().required(t('soilTest.dateRequired')),
      isOxide: yup.object(),
      ...mapParameters(parameter => createParameterSchema(parameter, t)),
    })
    .test(
      'notEmpty',
      (card, {createError}) =>
        SOIL_TEST_PARAMETERS.some(parameter => card[parameter] !== null) ||
        createError({
          path: SOIL_TEST_PARAMETERS[0],
          message: t('soilTest.valueRequired'),
        }),
    );

export const createSoilCardFormValues = (
  soilTest: SoilTest | null,
): SoilCardFormValues => ({
  testDate: soilTest?.testDate ?? null,
  isOxide: {phosphorusKgHa: false, potassiumKgHa: false},
  ...mapParameters(parameter => formatTypedNumber(soilTest?.[parameter])),
});

export const convertToSoilTest = (card: SoilCard): SoilTest => ({
  testDate: card.testDate,
  ...mapParameters(parameter => {
    const value = card[parameter];
    return value === null
      ? null
      : roundToDecimals(value / getMassRatio(parameter, card), 3);
  }),
});
