import {listCropNames, resolveCropId} from '@bhunadi/common/src/cropNames';
import {normalizeSearchText} from '@bhunadi/common/src/searchText';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';

type SearchableField = Pick<Field, 'name' | 'clientName' | 'crop'>;

/** Normalization keeps this character, so a word cannot match across two values. */
const VALUE_SEPARATOR = '|';

const getSearchText = ({name, clientName, crop}: SearchableField): string => {
  const cropId = resolveCropId(crop);
  const cropNames = cropId ? listCropNames(cropId) : [crop];
  return normalizeSearchText(
    [name, clientName, ...cropNames].join(VALUE_SEPARATOR),
  );
};

/** Keeps the fields in which every word of `search` occurs in the name, the client or the crop. */
export const searchFields = <Item extends SearchableField>(
  fields: Item[],
  search: string,
): Item[] => {
  const words = search.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  if (words.length === 0) {
    return fields;
  }
  return fields.filter(field => {
    const searchText = getSearchText(field);
    return words.every(word => searchText.includes(word));
  });
};
