import {resolveCropId, searchCropIds} from '@bhunadi/common/src/cropNames';
import {
  matchesSearch,
  normalizeSearchText,
} from '@bhunadi/common/src/searchText';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';

type SearchableField = Pick<Field, 'name' | 'clientName' | 'crop'>;

const createWordMatcher = (
  word: string,
): ((field: SearchableField) => boolean) => {
  const matchingCropIds = searchCropIds(word);
  return ({name, clientName, crop}) => {
    if (matchesSearch([name, clientName ?? '', crop ?? ''], word)) {
      return true;
    }
    const cropId = resolveCropId(crop);
    return cropId !== null && matchingCropIds.includes(cropId);
  };
};

/** Keeps the fields in which every word of `search` occurs in the name, the client or the crop. */
export const searchFields = <Item extends SearchableField>(
  fields: Item[],
  search: string,
): Item[] => {
  const words = search.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  const matchers = words.map(createWordMatcher);
  return fields.filter(field => matchers.every(isMatch => isMatch(field)));
};
