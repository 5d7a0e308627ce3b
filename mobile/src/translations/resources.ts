import en from '@bhunadi/mobile/src/translations/en.json';

export const TRANSLATIONS = {en};
