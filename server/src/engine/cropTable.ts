import type {CropId} from '@bhunadi/common/src/crops';

/** The default applies to an unknown crop and to any crop without an entry. */
export type CropTable<Value> = {default: Value} & Partial<
  Record<CropId, Value>
>;

export const getCropValue = <Value>(
  table: CropTable<Value>,
  cropId: CropId | null,
): Value => (cropId && table[cropId]) ?? table.default;
