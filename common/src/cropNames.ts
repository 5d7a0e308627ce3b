import en from '@bhunadi/common/src/cropNames/en.json';
import {CROP_IDS, type CropId} from '@bhunadi/common/src/crops';
import {normalizeSearchText} from '@bhunadi/common/src/searchText';

/** The first name of each crop is displayed; the others are accepted as input. */
export const CROP_NAMES = {en};

export const listCropNames = (cropId: CropId): string[] =>
  Object.values(CROP_NAMES).flatMap(names => names[cropId]);

const cropIdsByName = new Map(
  CROP_IDS.flatMap(cropId =>
    [cropId, ...listCropNames(cropId)].map(
      name => [normalizeSearchText(name), cropId] as const,
    ),
  ),
);

/** Resolves a crop id, or a crop name in any supported language. Returns null for other text. */
export const resolveCropId = (crop: string | null | undefined): CropId | null =>
  cropIdsByName.get(normalizeSearchText(crop ?? '')) ?? null;
