import type {TFunction} from 'i18next';
import * as yup from 'yup';

import {
  AREA_MAX_ACRES,
  CLIENT_NAME_MAX_LENGTH,
  CROP_MAX_LENGTH,
  FIELD_NAME_MAX_LENGTH,
  LATITUDE_RANGE,
  LONGITUDE_RANGE,
  type Range,
} from '@bhunadi/common/src/limits';
import {SOIL_TYPES} from '@bhunadi/common/src/soilTypes';
import {STATE_IDS} from '@bhunadi/common/src/states';
import type {FieldInput} from '@bhunadi/mobile/src/model/field/Field';
import {
  createTypedNumberSchema,
  createTypedTextSchema,
  type TypedNumberSchema,
} from '@bhunadi/mobile/src/schemas/inputSchemas';
import {formatTypedNumber} from '@bhunadi/mobile/src/schemas/typedNumber';

export type FieldFormValues = Pick<
  FieldInput,
  'crop' | 'soilType' | 'stateId'
> &
  Record<'name' | 'clientName' | 'areaAcres' | 'lat' | 'lon', string>;

export const createFieldFormValues = (
  field: Partial<FieldInput>,
): FieldFormValues => ({
  name: field.name ?? '',
  clientName: field.clientName ?? '',
  crop: field.crop ?? null,
  soilType: field.soilType ?? null,
  stateId: field.stateId ?? null,
  areaAcres: formatTypedNumber(field.areaAcres),
  lat: formatTypedNumber(field.lat),
  lon: formatTypedNumber(field.lon),
});

const createCoordinateSchema = (
  range: Range,
  siblingName: 'lat' | 'lon',
  t: TFunction,
): TypedNumberSchema =>
  createTypedNumberSchema(t)
    .min(range.min, t('form.outOfRange', range))
    .max(range.max, t('form.outOfRange', range))
    .test(
      'pair',
      t('fieldForm.coordinateMissing'),
      (value, {parent}) => value !== null || parent[siblingName] === null,
    );

export const createFieldSchema = (t: TFunction): yup.Schema<FieldInput> => {
  const areaMessage = t('fieldForm.areaOutOfRange', {max: AREA_MAX_ACRES});
  return yup.object({
    name: createTypedTextSchema(FIELD_NAME_MAX_LENGTH, t).required(
      t('form.nameRequired'),
    ),
    clientName: createTypedTextSchema(CLIENT_NAME_MAX_LENGTH, t),
    crop: createTypedTextSchema(CROP_MAX_LENGTH, t),
    soilType: yup.string().oneOf(SOIL_TYPES).defined().nullable(),
    stateId: yup.string().oneOf(STATE_IDS).defined().nullable(),
    areaAcres: createTypedNumberSchema(t)
      .moreThan(0, areaMessage)
      .max(AREA_MAX_ACRES, areaMessage),
    lat: createCoordinateSchema(LATITUDE_RANGE, 'lon', t),
    lon: createCoordinateSchema(LONGITUDE_RANGE, 'lat', t),
  });
};
