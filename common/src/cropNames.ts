import bn from '@bhunadi/common/src/cropNames/bn.json';
import en from '@bhunadi/common/src/cropNames/en.json';
import gu from '@bhunadi/common/src/cropNames/gu.json';
import hi from '@bhunadi/common/src/cropNames/hi.json';
import kn from '@bhunadi/common/src/cropNames/kn.json';
import mr from '@bhunadi/common/src/cropNames/mr.json';
import pa from '@bhunadi/common/src/cropNames/pa.json';
import ta from '@bhunadi/common/src/cropNames/ta.json';
import te from '@bhunadi/common/src/cropNames/te.json';
import {CROP_IDS, isCropId, type CropId} from '@bhunadi/common/src/crops';
import {normalizeSearchText} from '@bhunadi/common/src/searchText';

/** The first name of each crop is displayed; the others are accepted as input. */
export const CROP_NAMES = {en, hi, mr, gu, ta, te, kn, bn, pa};

const listCropNames = (cropId: CropId): string[] =>
  Object.values(CROP_NAMES).flatMap(names => names[cropId]);

const cropIdsByName = new Map(
  CROP_IDS.flatMap(cropId =>
    [cropId, ...listCropNames(cropId)].map(
      name => [normalizeSearchText(name), cropId] as const,
    ),
  ),
);

/** Resolves a crop id, or a crop name in any supported language. Returns null for other text. */
export const resolveCropId = (
  crop: string | null | undefined,
): CropId | null =>
  isCropId(crop)
    ? crop
    : (cropIdsByName.get(normalizeSearchText(crop ?? '')) ?? null);

/** Lists the crops that have `search` in one of their names, in the order of CROP_IDS. */
export const searchCropIds = (search: string): CropId[] => {
  const normalizedSearch = normalizeSearchText(search);
  const matches = [...cropIdsByName].filter(([name]) =>
    name.includes(normalizedSearch),
  );
  return [...new Set(matches.map(([, cropId]) => cropId))];
};
