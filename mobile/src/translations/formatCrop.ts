import type {TFunction} from 'i18next';

import {isCropId} from '@bhunadi/common/src/crops';

/** Translates a crop id. Free text is returned unchanged. */
export const formatCrop = (crop: string, t: TFunction): string =>
  isCropId(crop) ? t(`${crop}.0`, {ns: 'cropNames'}) : crop;
