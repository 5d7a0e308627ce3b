import {useField} from 'formik';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Nutrient} from '@bhunadi/common/src/diagnosis';
import type {SoilTestParameter} from '@bhunadi/common/src/soilTest';
import {FormTextInput} from '@bhunadi/mobile/src/components/form/FormTextInput';
import {ChipGroup} from '@bhunadi/mobile/src/components/inputs/ChipGroup';
import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors} from '@bhunadi/mobile/src/theme';
import {formatNutrient} from '@bhunadi/mobile/src/translations/formatNutrient';

type CardRow = {nutrient: Nutrient; unit: string; oxideFormula?: string};

// The card prints mg/kg as ppm.
const CARD_ROWS: Record<Exclude<SoilTestParameter, 'ph'>, CardRow> = {
  nitrogenKgHa: {nutrient: 'N', unit: 'kg/ha'},
  phosphorusKgHa: {nutrient: 'P', unit: 'kg/ha', oxideFormula: 'P₂O₅'},
  potassiumKgHa: {nutrient: 'K', unit: 'kg/ha', oxideFormula: 'K₂O'},
  sulfurMgKg: {nutrient: 'S', unit: 'ppm'},
  zincMgKg: {nutrient: 'Zn', unit: 'ppm'},
  boronMgKg: {nutrient: 'B', unit: 'ppm'},
  ironMgKg: {nutrient: 'Fe', unit: 'ppm'},
  manganeseMgKg: {nutrient: 'Mn', unit: 'ppm'},
  copperMgKg: {nutrient: 'Cu', unit: 'ppm'},
};

type Props = {parameter: SoilTestParameter};

export const ParameterInput = ({parameter}: Props): ReactNode => {
  const {t} = useTranslation();
  const [{value: isOxide}, , {setValue: setIsOxide}] = useField<boolean>(
    `isOxide.${parameter}`,
  );

  if (parameter === 'ph') {
    return (
      <FormTextInput name={parameter} label="pH" keyboardType="decimal-pad" />
    );
  }
  const {nutrient, unit, oxideFormula} = CARD_ROWS[parameter];

  return (
    <Column gap="sm">
      <FormTextInput
        name={parameter}
        label={`${formatNutrient(nutrient, t)}, ${unit}`}
        keyboardType="decimal-pad"
      />
      {oxideFormula !== undefined && (
        <Row wrap justify="space-between">
          <Text color={colors.secondaryText}>{t('soilTest.cardShows')}</Text>
          <ChipGroup
            options={[
              {value: false, label: nutrient},
              {value: true, label: oxideFormula},
            ]}
            selectedValue={isOxide}
            onSelect={value => setIsOxide(value)}
          />
        </Row>
      )}
    </Column>
  );
};
